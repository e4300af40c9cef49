import { type MockSession, type Question, isAnswered } from '@certprep/core';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from '@/i18n';
import { Button, Notice, Sheet } from '@/ui';
import { type GridCell, ItemGrid } from './item-grid';

interface Props {
  mock: MockSession;
  questions: Question[];
  current: number;
  onPick: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

/** Jumps between items. It is also the only way to submit, so the warning is always seen first. */
export function NavigatorSheet({ mock, questions, current, onPick, onSubmit, onClose }: Props) {
  const { t } = useTranslation('exam');
  const answered = questions.map((question) => isAnswered(question, mock.answers[question.id]));
  const count = answered.filter((has) => !has).length;
  const cells = questions.map(({ id }, index): GridCell => {
    const label = t(answered[index] ? 'answered' : 'unanswered');
    if (mock.flags.includes(id)) return { label: `${label}, ${t('flagged')}`, tone: 'caution', icon: Flag };
    return answered[index] ? { label, tone: 'info', icon: Check } : { label, tone: 'neutral' };
  });
  const footer = (
    <>
      <Notice
        tone={count > 0 ? 'caution' : 'info'}
        message={count > 0 ? t('unansweredWarning', { count }) : t('allAnswered')}
      />
      <Button kind={count > 0 ? 'secondary' : 'primary'} label={t('submit')} onPress={onSubmit} />
    </>
  );
  return (
    <Sheet title={t('navigator')} onClose={onClose} footer={footer}>
      <ItemGrid cells={cells} current={current} onPick={onPick} />
    </Sheet>
  );
}
