import {
  type Attempt,
  type Question,
  type Report,
  addToRecent,
  addToSummary,
  createAttempt,
  localDay,
  nextCard,
  scoreAnswer,
  toStamp,
} from '@certprep/core';
import { nanoid } from 'nanoid';
import { type Run, collections } from './collections';
import { type Transaction, transact } from './database';
import { enqueue } from './queue';

/** Saves an attempt with all that follows from it. No record that it touches grows with the history. */
export async function recordAttempt(transaction: Transaction, { id, trackId, domainId }: Question, attempt: Attempt) {
  const [cards, summaries, recent] = [
    collections.cards(trackId),
    collections.summaries(trackId),
    collections.recent(trackId),
  ];
  const month = attempt.localDate.slice(0, 7);
  const [card, summary, latest, days = []] = await Promise.all([
    transaction.get(cards, id),
    transaction.get(summaries, id),
    transaction.get(recent, domainId),
    transaction.get(collections.studyDays, month),
  ]);
  const moved = nextCard(card, attempt);
  transaction.set(collections.attempts, attempt.id, attempt);
  transaction.set(cards, id, moved);
  transaction.set(summaries, id, addToSummary(summary, attempt));
  transaction.set(recent, domainId, addToRecent(latest, attempt));
  if (!days.includes(attempt.localDate)) transaction.set(collections.studyDays, month, [...days, attempt.localDate]);
  enqueue(transaction, 'attempt', attempt.id, attempt);
  enqueue(transaction, 'card', id, moved);
}

export const beginRun = (trackId: string, questionIds: string[], mode: Run['mode']) =>
  transact((transaction) =>
    transaction.set(collections.run(trackId), 'run', {
      id: nanoid(),
      mode,
      questionIds,
      answers: {},
      submittedIds: [],
      passedIds: [],
    }),
  );

export const changeRun = (trackId: string, change: (run: Run) => Partial<Run>) =>
  transact(async (transaction) => {
    const run = await transaction.get(collections.run(trackId), 'run');
    if (run) transaction.set(collections.run(trackId), 'run', { ...run, ...change(run) });
  });

/** A second submit, from a double tap or another tab, changes nothing. */
export const submitAnswer = (question: Question, seconds: number) =>
  transact(async (transaction) => {
    const run = await transaction.get(collections.run(question.trackId), 'run');
    if (!run?.questionIds.includes(question.id) || run.submittedIds.includes(question.id)) return;
    const now = Date.now();
    const outcome = scoreAnswer(question, run.answers[question.id]);
    const attempt = createAttempt({
      id: nanoid(),
      questionId: question.id,
      mode: run.mode,
      outcome,
      now,
      today: localDay(now, 'system'),
      seconds,
    });
    await recordAttempt(transaction, question, attempt);
    transaction.set(collections.run(question.trackId), 'run', {
      ...run,
      submittedIds: [...run.submittedIds, question.id],
    });
  });

export const saveReport = (fields: Omit<Report, 'id' | 'createdAt'>) =>
  transact((transaction) => {
    const report = { ...fields, id: nanoid(), createdAt: toStamp(Date.now()) };
    transaction.set(collections.reports, report.id, report);
    enqueue(transaction, 'report', report.id, report);
  });
