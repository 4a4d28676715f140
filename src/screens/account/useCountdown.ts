import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, so time spent in the mail app counts too. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restart: () => void } {
  const [now, setNow] = useState(Date.now);
  const [startTime, setStartTime] = useState(now);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor(Math.max(0, now - startTime) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}
