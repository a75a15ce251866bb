import { useEffect, useState } from 'react';
import { SECOND } from '@/domain/values/duration';

/** Counts whole seconds down by the clock, so time spent in another app counts too. */
export function useCountdown(seconds: number) {
  const [startedAt, setStartedAt] = useState(() => Date.now());
  const [now, setNow] = useState(startedAt);
  const left = Math.max(0, seconds - Math.max(0, Math.floor((now - startedAt) / SECOND)));
  const running = left > 0;

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [running]);

  return { left, restart: () => setStartedAt(Date.now()) };
}
