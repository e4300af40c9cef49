import { useRef, useState } from 'react';
import { useTranslation } from '@/i18n';
import { Failure } from '@/store';
import { Notice } from '@/ui';

export function useFailureMessage(error: unknown): string | undefined {
  const { t } = useTranslation('account');
  if (error === undefined) return undefined;
  const messages: Partial<Record<string, string>> = t('failures', { returnObjects: true });
  return (error instanceof Failure && messages[error.code]) || messages.unknown;
}

/** Runs a save or a request and keeps its failure to show. A second tap is ignored unless tasks may be `overlapping`. */
export function useAction({ overlapping = false } = {}) {
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const isRunning = useRef(false);
  const message = useFailureMessage(error);

  function run(task: () => Promise<unknown>): void {
    if (isRunning.current && !overlapping) return;
    isRunning.current = true;
    setBusy(true);
    setError(undefined);
    void task()
      .catch(setError)
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  }
  return { run, isBusy, error, message, failure: message ? <Notice tone="wrong" message={message} /> : undefined };
}
