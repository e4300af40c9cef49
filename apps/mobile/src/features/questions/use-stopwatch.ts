import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function createStopwatch() {
  let banked = 0;
  let runningSince: number | undefined;
  const setRunning = (isRunning: boolean) => {
    const now = performance.now();
    banked += now - (runningSince ?? now);
    runningSince = isRunning ? now : undefined;
  };
  const lap = () => {
    setRunning(runningSince !== undefined);
    const seconds = banked / 1000;
    banked = 0;
    return seconds;
  };
  return { setRunning, lap };
}

/** Gives a function that returns the foreground seconds since it was last called. */
export function useStopwatch(): () => number {
  const [{ setRunning, lap }] = useState(createStopwatch);
  useEffect(() => {
    setRunning(true);
    const subscription = AppState.addEventListener('change', (state) => setRunning(state === 'active'));
    return () => subscription.remove();
  }, [setRunning]);
  return lap;
}
