import { useEffect, useEffectEvent, useState } from 'react';

/** Reads a moving value every `everyMs` while `subject` is set. A new subject starts from `idle`. */
export function usePolled(subject, everyMs, read, idle) {
  const [reading, setReading] = useState(null);
  const poll = useEffectEvent(() => {
    const value = read();
    if (reading?.subject !== subject || reading.value !== value) setReading({ subject, value });
  });

  useEffect(() => {
    if (!subject) return undefined;
    const [first, rest] = [setTimeout(poll, 0), setInterval(poll, everyMs)];
    return () => {
      clearTimeout(first);
      clearInterval(rest);
    };
  }, [subject, everyMs]);

  return subject && reading?.subject === subject ? reading.value : idle;
}
