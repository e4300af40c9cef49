import { type Question, itemsOfExam, selectStudy } from '@certprep/core';
import { router } from 'expo-router';
import { type Run, beginRun } from '@/store';
import { useAction } from '../shell/use-action';
import { trackPath } from '../track/track-path';
import type { OpenTrack } from '../track/use-open-track';

export function useStartRun({ track, exam, questions, progress, today }: OpenTrack) {
  const action = useAction();
  const start = (picked: Question[], mode: Run['mode']) =>
    action.run(async () => {
      await beginRun(
        track.id,
        picked.map(({ id }) => id),
        mode,
      );
      router.push(trackPath(track.id, 'session'));
    });
  const study = (count: number, domainIds?: string[]) =>
    start(
      selectStudy({ questions: itemsOfExam(questions, exam), progress, today, count, domainIds, random: Math.random }),
      'study',
    );
  return { start, study, failure: action.failure };
}
