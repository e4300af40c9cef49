import { READINESS_MIN_ATTEMPTS, READY_EACH_DOMAIN, READY_OVERALL, scorePercent } from '@certprep/core';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { useFormat } from '@/i18n/format';
import { Bar, ListRow, Screen, Section, Split, Text } from '@/ui';
import { MockHistory } from '../exam/mock-history';
import { useStartRun } from '../study/use-start-run';
import { withTrack } from '../track/track-gate';
import { trackPath } from '../track/track-path';
import type { OpenTrack } from '../track/use-open-track';
import { Chart } from './chart';
import { ReadinessRing } from './readiness-ring';

const CHARTED_MOCKS = 8;

function Readiness(open: OpenTrack) {
  const { t } = useTranslation('readiness');
  const format = useFormat();
  const { track, exam, readiness } = open;
  const starter = useStartRun(open);
  const scores = open.mocks
    .filter(({ state }) => state !== 'inProgress')
    .slice(-CHARTED_MOCKS)
    .map(({ score }) => scorePercent(score));

  const domains = (
    <Section title={t('byDomain')}>
      {readiness.overall !== null && (
        <Chart
          form="bars"
          target={READY_EACH_DOMAIN}
          values={readiness.domains.map(({ value }) => value ?? 0)}
          labels={readiness.domains.map((_, index) => `${index + 1}`)}
        />
      )}
      <Text variant="small" color="muted">
        {t('tapToStudy')}
      </Text>
      <View>
        {readiness.domains.map(({ domainId, value, attempts }, index) => (
          <ListRow
            key={domainId}
            testID={`domain-${domainId}`}

            title={`${index + 1}. ${open.domainName(domainId)}`}
            detail={value === null ? t('needs', { count: READINESS_MIN_ATTEMPTS - attempts }) : format.percent(value)}
            onPress={() => starter.study(10, [domainId])}
          >
            {value !== null && <Bar share={value / 100} color={value < READY_EACH_DOMAIN ? 'caution' : 'accent'} />}
          </ListRow>
        ))}
      </View>
    </Section>
  );
  const history = (
    <Section title={t('history')}>
      {scores.length > 0 ? (
        <Chart form="line" target={exam.mockConfig.passPercent} values={scores} labels={scores.map(format.percent)} />
      ) : (
        <Text color="muted">{t('noMocks')}</Text>
      )}
      <MockHistory {...open} />
    </Section>
  );
  const hero = (
    <ReadinessRing readiness={readiness}>
      <Text color="onBand">
        {t('rule', { overall: format.percent(READY_OVERALL), domain: format.percent(READY_EACH_DOMAIN) })}
      </Text>
    </ReadinessRing>
  );
  return (
    <Screen wide title={t('title')} subtitle={format.text(exam.title)} back={trackPath(track.id)} hero={hero}>
      {starter.failure}
      <Split first={domains} second={history} />
      <Text variant="small" color="muted">
        {t('caveat')}
      </Text>
    </Screen>
  );
}

export const ReadinessScreen = withTrack(Readiness);
