import { type Question, scoreAnswer } from '@certprep/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from '@/i18n';
import type { Run } from '@/store';
import { Button, Column, Notice, Screen, Section, Text } from '@/ui';
import { AnswerGrid, AnswerReview } from '../questions/answer-review';
import { trackPath } from '../track/track-path';
import type { OpenTrack } from '../track/use-open-track';

export function SessionSummary({
  open: { track, access },
  run,
  questions,
}: {
  open: OpenTrack;
  run: Run;
  questions: Question[];
}) {
  const { t } = useTranslation(['study', 'exam']);
  const [reviewed, setReviewed] = useState<number>();
  const answered = { questions, answers: run.answers };
  if (reviewed !== undefined)
    return (
      <AnswerReview
        {...answered}
        track={track}
        runId={run.id}
        firstIndex={reviewed}
        onClose={() => setReviewed(undefined)}
      />
    );

  const correct = questions.filter((question) => scoreAnswer(question, run.answers[question.id]).correct).length;
  const hero = (
    <Column gap="xs">
      <Text variant="figure" color="onBand">
        {t('summary.score', { correct, total: questions.length })}
      </Text>
      <Text color="onBandMuted">{t('summary.correct')}</Text>
    </Column>
  );
  return (
    <Screen
      title={t('summary.title')}
      hero={hero}
      footer={<Button label={t('summary.done')} onPress={() => router.dismissTo(trackPath(track.id))} />}
    >
      <Section title={t('exam:items')}>
        <AnswerGrid {...answered} onPick={setReviewed} />
      </Section>
      <Notice message={t(access === 'unlocked' ? 'summary.comeBack' : 'summary.more')} />
    </Screen>
  );
}
