import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` on mount and after each `restart`. */
export function useCountdown(durationSeconds) {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + durationSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  // The clock is read on each tick because timers pause while the user is in their mail app.
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function restart() {
    setDeadlineMs(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restart };
}
