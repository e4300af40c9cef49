import type {
  Attempt,
  Card,
  Catalog,
  Day,
  Entitlement,
  Language,
  MockSession,
  Pack,
  Question,
  QuestionSummary,
  RecentAttempt,
  Report,
  Settings,
} from '@certprep/core';

export const STORAGE_FORMAT_VERSION = 1;

/** A named group of records, which loads as one. `Records` maps its ids to their values. */
export type Collection<Records> = string & { records?: Records };
const named = <Records>(name: string) => name as Collection<Records>;
type Keyed<Value> = Record<string, Value>;

export interface DeviceRecords {
  formatVersion: number;
  hasOnboarded: boolean;
  settings: Settings;
  theme: 'system' | 'light' | 'dark';
  serverUrl: string;
  catalog: Catalog;
  account: { userId: string; email: string; hasLapsed?: boolean };
  /** A sign-out that the server has yet to hear of. */
  owesSignOut: boolean;
  entitlements: Entitlement[];
  /** The mock started last, while it runs, so that a launch can notice its end without loading its track. */
  runningMock: Pick<MockSession, 'id' | 'trackId' | 'endsAt'>;
  /** The installed pack's version, by track id. */
  packVersions: Partial<Keyed<number>>;
}

/** A run of questions, in study or review. */
export interface Run {
  id: string;
  mode: 'study' | 'review';
  questionIds: string[];
  answers: Keyed<unknown>;
  submittedIds: string[];
  /** Those that the learner has moved on from. */
  passedIds: string[];
  language?: Language;
}

export interface QueueItem {
  id: string;
  entity: 'attempt' | 'card' | 'mockSession' | 'settings' | 'report';
  recordId: string;
  op: 'upsert';
  payload: object;
  createdAt: string;
  tries: number;
}

/** The storage format. Only `device` loads at start; `attempts`, `queue` and `reports` never load to study. */
export const collections = {
  device: named<DeviceRecords>('device'),
  /** By month, so that an answer rewrites little. */
  studyDays: named<Keyed<Day[]>>('days'),
  attempts: named<Keyed<Attempt>>('attempts'),
  queue: named<Keyed<QueueItem>>('queue'),
  reports: named<Keyed<Report>>('reports'),
  pack: (trackId: string) => named<{ pack: Pack }>(`pack:${trackId}`),
  run: (trackId: string) => named<{ run: Run }>(`run:${trackId}`),
  cards: (trackId: string) => named<Keyed<Card>>(`cards:${trackId}`),
  summaries: (trackId: string) => named<Keyed<QuestionSummary>>(`summaries:${trackId}`),
  /** By domain id. */
  recent: (trackId: string) => named<Keyed<RecentAttempt[]>>(`recent:${trackId}`),
  mocks: (trackId: string) => named<Keyed<MockSession>>(`mocks:${trackId}`),
  /** A mock's questions as they were when it began, and where the learner is in it. */
  sitting: (mockId: string) => named<{ questions: Question[]; index: number; language: Language }>(`sitting:${mockId}`),
};
