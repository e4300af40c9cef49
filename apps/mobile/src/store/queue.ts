import { toStamp } from '@certprep/core';
import { nanoid } from 'nanoid';
import { type QueueItem, collections } from './collections';
import { type Transaction, list } from './database';

/** A record's newer version replaces its older one in the queue, under a new id. */
export function enqueue(transaction: Transaction, entity: QueueItem['entity'], recordId: string, payload: object) {
  const item: QueueItem = {
    id: nanoid(),
    entity,
    recordId,
    op: 'upsert',
    payload,
    createdAt: toStamp(Date.now()),
    tries: 0,
  };
  transaction.set(collections.queue, `${entity}:${recordId}`, item);
}

export const countUnsyncedAnswers = async () =>
  Object.values(await list(collections.queue)).filter((item) => item?.entity === 'attempt').length;
