import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from '@/i18n';
import { Loading, Screen } from '@/ui';
import { NotFoundScreen } from '../shell/not-found-screen';
import { trackPath } from './track-path';
import { type OpenTrack, useOpenTrack } from './use-open-track';

/** Makes a route of a screen that needs its track. `needsPack` sends a learner without the full pack to Track Home. */
export function withTrack(TrackScreen: ComponentType<OpenTrack>, { needsPack = false } = {}) {
  return function TrackRoute() {
    const { t } = useTranslation();
    const { trackId } = useLocalSearchParams<{ trackId: string }>();
    const open = useOpenTrack(trackId);
    if (open === 'missing') return <NotFoundScreen />;
    if (open === 'loading')
      return (
        <Screen title={t('loading')} back="/">
          <Loading />
        </Screen>
      );
    if (needsPack && !open.hasPack) return <Redirect href={trackPath(trackId)} />;
    return <TrackScreen {...open} />;
  };
}
