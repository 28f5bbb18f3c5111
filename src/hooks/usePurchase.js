import { useRef, useState } from 'react';

/** Runs a buy or a restore. `cancel` only stops waiting: a payment that goes through still unlocks. */
export function usePurchase(onOutcome) {
  const [isWaiting, setIsWaiting] = useState(false);
  const awaited = useRef(null);

  function cancel() {
    awaited.current = null;
    setIsWaiting(false);
  }

  async function run(action) {
    const attempt = (awaited.current = action());
    setIsWaiting(true);
    const outcome = await attempt;
    if (awaited.current !== attempt) return;
    cancel();
    onOutcome(outcome);
  }

  return { isWaiting, run, cancel };
}
