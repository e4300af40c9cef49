import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useDevice } from '@/store';
import { useClock } from '../shell/use-clock';
import { trackPath } from '../track/track-path';

/** Opens a mock whose time ran out while the learner was away. Its screen scores it and shows Results. */
export function useOverdueMock(): void {
  const { runningMock } = useDevice();
  const now = useClock();
  const isFocused = useIsFocused();
  // Once only, so that a failure to score it cannot trap the learner.
  const opened = useRef<string>(undefined);
  useEffect(() => {
    if (!isFocused || !runningMock || opened.current === runningMock.id || Date.parse(runningMock.endsAt) > now) return;
    opened.current = runningMock.id;
    router.push(trackPath(runningMock.trackId, `exam/${runningMock.id}`));
  }, [isFocused, runningMock, now]);
}
