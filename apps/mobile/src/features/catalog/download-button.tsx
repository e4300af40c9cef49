import type { CatalogEntry } from '@certprep/core';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from '@/i18n';
import { useFormat } from '@/i18n/format';
import { downloadPack, useDownloads } from '@/store';
import { Bar, Button, Column, Notice } from '@/ui';
import { useFailureMessage } from '../shell/use-action';

export function DownloadButton({ entry, kind }: { entry: CatalogEntry; kind?: 'secondary' }) {
  const { t } = useTranslation('catalog');
  const format = useFormat();
  const { share, error } = useDownloads((downloads) => downloads[entry.trackId]) ?? {};
  const message = useFailureMessage(error);
  const isBusy = share !== undefined;
  return (
    <Column gap="sm">
      {message && <Notice tone="wrong" message={message} />}
      {isBusy && <Bar share={share} />}
      <Button
        kind={kind}
        icon={Download}
        busy={isBusy}
        label={isBusy ? t('downloading') : t('download', { size: format.bytes(entry.sizeBytes) })}
        onPress={() => void downloadPack(entry)}
      />
    </Column>
  );
}
