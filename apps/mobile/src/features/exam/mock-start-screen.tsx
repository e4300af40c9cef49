import { outlineMock } from '@certprep/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from '@/i18n';
import { useFormat } from '@/i18n/format';
import { startMock } from '@/store';
import { Button, Column, Notice, Row, Screen, Section, SwitchRow, Text } from '@/ui';
import { useAction } from '../shell/use-action';
import { withTrack } from '../track/track-gate';
import { trackPath } from '../track/track-path';
import type { OpenTrack } from '../track/use-open-track';
import { MockHistory } from './mock-history';

function MockStart(open: OpenTrack) {
  const { t } = useTranslation('exam');
  const format = useFormat();
  const { track, exam, questions, progress, mocks } = open;
  const [isFinalCheck, setFinalCheck] = useState(false);
  const action = useAction();
  const request = { track, exam, questions, progress, isFinalCheck };
  const outline = outlineMock(request);
  const running = mocks.find(({ state }) => state === 'inProgress');
  const sit = () =>
    action.run(async () =>
      router.replace(trackPath(track.id, `exam/${running?.id ?? (await startMock({ ...request, pastMocks: mocks }))}`)),
    );

  const figures = [
    [`${outline.questionCount}`, t('questions')],
    [`${outline.durationMin}`, t('minutes')],
    [format.percent(outline.passPercent), t('target')],
  ];
  const hero = (
    <Row wrap gap="xl">
      {figures.map(([figure, name]) => (
        <Column key={name} style={{ gap: 0 }}>
          <Text variant="figure" color="onBand">
            {figure}
          </Text>
          <Text color="onBandMuted">{name}</Text>
        </Column>
      ))}
    </Row>
  );
  return (
    <Screen
      title={t('title')}
      subtitle={format.text(exam.title)}
      back={trackPath(track.id)}
      hero={hero}
      footer={
        <Button
          label={t(running ? 'resume' : 'start')}
          busy={action.isBusy}
          disabled={!running && outline.questionCount === 0}
          onPress={sit}
        />
      }
    >
      {action.failure}
      {outline.isShortened && (
        <Notice tone="caution" message={t(outline.questionCount > 0 ? 'shortened' : 'unavailable')} />
      )}
      <Column>
        <Text>{t('conditions')}</Text>
        <Text color="muted">{t('estimate')}</Text>
        {!running && (
          <SwitchRow
            title={t('finalCheck')}
            detail={t('finalCheckHelp')}
            checked={isFinalCheck}
            onChange={setFinalCheck}
          />
        )}
      </Column>
      {mocks.some(({ state }) => state !== 'inProgress') && (
        <Section title={t('history')}>
          <MockHistory {...open} />
        </Section>
      )}
    </Screen>
  );
}

export const MockStartScreen = withTrack(MockStart, { needsPack: true });
