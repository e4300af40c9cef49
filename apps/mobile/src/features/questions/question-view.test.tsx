import { keyAnswer } from '@certprep/core';
import { aQuestion } from '@certprep/core/testing';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '@/ui';
import { QuestionScreen } from './question-screen';

function Harness({ question, language = 'en', given }) {
  const [answer, onChange] = useState(given);
  const [isRevealed, setRevealed] = useState(false);
  const footer = <Button label="Submit" onPress={() => setRevealed(true)} />;
  return (
    <QuestionScreen
      title="1"
      footer={footer}
      onLanguage={() => {}}
      view={{ question, answer, language, runId: 'run', isRevealed, onChange }}
    />
  );
}

const press = (id) => fireEvent.press(screen.getByTestId(id));
const submit = () => fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

async function giveKey(question) {
  const key = keyAnswer(question);
  const prefix = { single: 'option', multi: 'option', order: 'step', hotspot: 'region' }[question.kind];
  if (prefix) for (const id of key) await press(`${prefix}-${id}`);
  else
    for (const [id, value] of Object.entries(key)) {
      if (question.kind === 'fillin') await fireEvent.changeText(screen.getByTestId(`blank-${id}`), value);
      else for (const part of [`item-${id}`, `target-${value}`]) await press(part);
    }
}

test.each(['single', 'multi', 'match', 'categorize', 'order', 'fillin', 'hotspot'])(
  'a %s question can be answered by taps',
  async (kind) => {
    const question = aQuestion(kind);
    await render(<Harness question={question} />);
    await giveKey(question);
    expect(screen.queryByTestId('hook')).toBeNull();
    await submit();
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  },
);

test('acceptance check 8: four of five steps in place score 80% and count as correct', async () => {
  const correct = ['a', 'b', 'c', 'd', 'e'];
  const steps = correct.map((id) => ({ id, text: { en: id }, why: { en: id } }));
  await render(<Harness question={{ ...aQuestion('order'), payload: { steps, correct } }} />);
  for (const id of correct.slice(0, 4)) await press(`step-${id}`);
  await submit();
  expect(screen.getByText(/^Score: 80%/)).toBeOnTheScreen();
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('acceptance check 10: a hook with no French shows in English with the EN tag', async () => {
  const question = { ...aQuestion('single'), hook: { en: 'Send a runner' } };
  await render(<Harness question={question} language="fr" given={keyAnswer(question)} />);
  await submit();
  expect(screen.getByTestId('hook')).toHaveTextContent(/Send a runner\s+EN/);
});
