import { useSelector } from 'react-redux';

import { useServices } from '../contexts/services.js';
import { useText } from '../contexts/text.js';

/** Why the microphone cannot be had and what to do about it, or null. */
export function useMicrophoneProblem() {
  const { t } = useText();
  const { looper, permission } = useServices();
  const reason = useSelector((state) => state.status.microphone);
  if (reason === 'on' || reason === 'off') return null;

  const problem = {
    isDenied: reason === 'denied',
    title: t(`microphone.${reason}`),
    body: t(`microphone.${reason}Body`),
    action: t('common.retry'),
    onAction: () => looper.acquireMicrophone(),
  };
  if (!problem.isDenied) return problem;
  // A page cannot open the browser's settings.
  return permission.openSettings
    ? { ...problem, action: t('microphone.openSettings'), onAction: () => permission.openSettings() }
    : { ...problem, body: t('microphone.deniedInBrowserBody') };
}
