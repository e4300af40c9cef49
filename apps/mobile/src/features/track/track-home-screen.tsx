import { STUDY_COUNTS, examsOf, reviewQueue } from '@certprep/core';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { useFormat } from '@/i18n/format';
import { collections, saveSettings, useCollection } from '@/store';
import { Badge, Button, ListRow, Notice, Screen, Section, Segmented, Text } from '@/ui';
import { DownloadButton } from '../catalog/download-button';
import { ReadinessRing } from '../readiness/readiness-ring';
import { useAction } from '../shell/use-action';
import { useOverdueMock } from '../exam/use-overdue-mock';
import { useStartRun } from '../study/use-start-run';
import { withTrack } from './track-gate';
import { trackPath } from './track-path';
import type { OpenTrack } from './use-open-track';

function TrackHome(open: OpenTrack) {
  const { t } = useTranslation(['catalog', 'exam', 'readiness', 'study']);
  const format = useFormat();
  const { entry, track, exam, access, hasPack, questions, progress, today, streak } = open;
  const starter = useStartRun(open);
  const action = useAction();
  useOverdueMock();
  const run = useCollection(collections.run(track.id))?.run;
  const due = reviewQueue(questions, progress.cards, today);
  const exams = examsOf(track);
  const go = (page: string) => () => router.push(trackPath(track.id, page));

  const running = open.mocks.find(({ state }) => state === 'inProgress');

  function nextStep() {
    if (access !== 'unlocked')
      return <Button icon={Lock} label={t('home.unlock')} onPress={() => router.push('/unlock')} />;
    if (!hasPack) return <DownloadButton entry={entry} />;
    if (running) return <Button label={t('exam:resume')} onPress={go(`exam/${running.id}`)} />;
    if (isResumable) return <Button label={t('home.resume')} onPress={go('session')} />;
    if (due.length > 0)
      return (
        <Button label={t('study:review.start', { count: due.length })} onPress={() => starter.start(due, 'review')} />
      );
    return (
      <Button label={t('home.quickStudy', { count: STUDY_COUNTS[0] })} onPress={() => starter.study(STUDY_COUNTS[0])} />
    );
  }
  const isResumable =
    run !== undefined && questions.some(({ id }) => run.questionIds.includes(id) && !run.passedIds.includes(id));

  const hero = (
    <ReadinessRing readiness={open.readiness}>
      <Badge tone="route" text={exam.examCode} />
      <Badge tone="onBand" icon={Layers} text={t('home.due', { count: due.length })} />
      <Badge
        tone={streak.studiedToday ? 'memory' : 'onBand'}
        icon={Flame}
        text={t('home.streak', { count: streak.count })}
      />
    </ReadinessRing>
  );
  const lockedHelp =
    access === 'expired' ? t('home.expiredHelp') : t('home.lockedHelp', { count: entry.questionCount });
  return (
    <Screen title={format.text(track.title)} back="/" hero={hero} footer={nextStep()}>
      {starter.failure ?? action.failure}
      {exams.length > 1 && (
        <Segmented
          label={t('home.exam')}
          options={exams.map(({ examCode }) => ({ value: examCode, label: examCode }))}
          value={exam.examCode}
          onChange={(code) => action.run(() => saveSettings({ followedExams: { [track.id]: code } }))}
        />
      )}
      {hasPack ? (
        <View>
          <ListRow icon={BookOpen} title={t('home.study')} detail={t('home.studyHelp')} onPress={go('study')} />
          <ListRow
            icon={Layers}
            title={t('home.review')}
            detail={t('home.due', { count: due.length })}
            onPress={go('review')}
          />
          <ListRow
            icon={Timer}
            title={t('exam:title')}
            detail={t('home.mockHelp', {
              questions: exam.mockConfig.questionCount,
              minutes: exam.mockConfig.durationMin,
            })}
            onPress={go('mock')}
          />
          <ListRow
            icon={ChartColumn}
            title={t('readiness:title')}
            detail={t('home.readinessHelp')}
            onPress={go('readiness')}
          />
        </View>
      ) : (
        <Section title={t('home.preview')}>
          <Text color="muted">{t('home.previewHelp')}</Text>
          {isResumable ? (
            <Button kind="secondary" label={t('home.resume')} onPress={go('session')} />
          ) : (
            <Button
              kind="secondary"
              label={t('home.tryPreviews', { count: questions.length })}
              onPress={() => starter.start(questions, 'study')}
            />
          )}
          <Notice tone="neutral" message={access === 'unlocked' ? t('home.downloadHelp') : lockedHelp} />
        </Section>
      )}
    </Screen>
  );
}

export const TrackHomeScreen = withTrack(TrackHome);
