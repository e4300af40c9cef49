import type { Readiness } from '@certprep/core';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { useFormat } from '@/i18n/format';
import { Column, Ring, Row, Text } from '@/ui';

/** The overall readiness in the band, with `children` beside it. */
export function ReadinessRing({
  readiness: { overall, isReady },
  children,
}: {
  readiness: Readiness;
  children: ReactNode;
}) {
  const { t } = useTranslation('readiness');
  const format = useFormat();
  return (
    <Row gap="lg">
      <Ring share={(overall ?? 0) / 100}>
        {overall !== null && (
          <Text variant="title" color="onBand" maxFontSizeMultiplier={1.2}>
            {format.percent(overall)}
          </Text>
        )}
        <Text variant="badge" color="onBandMuted" centered maxFontSizeMultiplier={1.2}>
          {t(overall === null ? 'notEnoughData' : isReady ? 'ready' : 'title')}
        </Text>
      </Ring>
      <Column gap="sm" grow style={{ alignItems: 'flex-start' }}>
        {children}
      </Column>
    </Row>
  );
}
