import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, to the minute and afresh on each return to the app: enough to follow the day and expiries. */
export function useClock(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, 60_000);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
