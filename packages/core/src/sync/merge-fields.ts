import type { Mark, Settings } from './records.ts';
import { stampAfter, stampTime } from './stamps.ts';

// Settings and marks merge by field. Both functions take the account's copy first: it keeps a field unless the other
// copy stamped it later. So an unstamped value, such as an onboarding default, only fills a gap.

type Stamps = Record<string, string>;
type Fields = Map<string, unknown>;

const SETTINGS_FIELDS = ['language', 'reminderTime', 'streakCount', 'lastStudyDate'];
const SETTINGS_MAPS = ['examDates', 'followedExams'] as const;
const MARK_FIELDS = ['bookmarked', 'note'];

export type SettingsChange = Omit<Settings, 'changedAt'>;
export type MarkChange = Pick<Mark, 'bookmarked' | 'note'>;

/** `reminderOn` is each device's own, so it always comes from `device`. */
export function mergeSettings(account: Settings, device: Settings): Settings {
  const { fields, changedAt } = mergeFields(
    { fields: settingsFields(account), changedAt: account.changedAt },
    { fields: settingsFields(device), changedAt: device.changedAt },
  );
  const merged: Settings = { ...picked(fields, SETTINGS_FIELDS), changedAt };
  for (const map of SETTINGS_MAPS) {
    const entries = [...fields].filter(([path]) => path.startsWith(`${map}.`));
    const values = Object.fromEntries(entries.map(([path, value]) => [path.slice(map.length + 1), value]));
    if (entries.length > 0) Object.assign(merged, { [map]: values });
  }
  return device.reminderOn === undefined ? merged : { ...merged, reminderOn: device.reminderOn };
}

export function mergeMarks(account: Mark, device: Mark): Mark {
  const { fields, changedAt } = mergeFields(
    { fields: fieldsOf(account, MARK_FIELDS), changedAt: account.changedAt },
    { fields: fieldsOf(device, MARK_FIELDS), changedAt: device.changedAt },
  );
  const [revealedAt] = [account.revealedAt, device.revealedAt]
    .filter((stamp) => stamp !== undefined)
    .sort((a, b) => stampTime(a) - stampTime(b));
  return {
    questionId: account.questionId,
    ...picked(fields, MARK_FIELDS),
    ...(revealedAt && { revealedAt }),
    changedAt,
  };
}

/** Applies and stamps a learner's own choice. A map such as `examDates` changes only in the keys given. */
export function changeSettings(settings: Settings, change: SettingsChange, now: number): Settings {
  const changedAt = stampsFor(settingsFields(change), settings.changedAt, now);
  return mergeSettings(settings, { ...change, reminderOn: change.reminderOn ?? settings.reminderOn, changedAt });
}

export function changeMark(mark: Mark, change: MarkChange, now: number): Mark {
  const changedAt = stampsFor(fieldsOf(change, MARK_FIELDS), mark.changedAt, now);
  return mergeMarks(mark, { ...change, questionId: mark.questionId, changedAt });
}

interface Copy {
  fields: Fields;
  changedAt: Stamps | undefined;
}

function mergeFields(account: Copy, device: Copy): { fields: Fields; changedAt: Stamps } {
  const fields: Fields = new Map();
  const changedAt: Stamps = {};
  for (const path of new Set([...account.fields.keys(), ...device.fields.keys()])) {
    const isLater = stampTime(device.changedAt?.[path]) > stampTime(account.changedAt?.[path]);
    const winner = device.fields.has(path) && (isLater || !account.fields.has(path)) ? device : account;
    const stamp = winner.changedAt?.[path];
    fields.set(path, winner.fields.get(path));
    if (stamp) changedAt[path] = stamp;
  }
  return { fields, changedAt };
}

const fieldsOf = (record: object, names: string[]): Fields =>
  new Map(Object.entries(record).filter(([name, value]) => names.includes(name) && value !== undefined));

const picked = (fields: Fields, names: string[]): object =>
  Object.fromEntries([...fields].filter(([name]) => names.includes(name)));

function settingsFields(settings: Settings): Fields {
  const fields = fieldsOf(settings, SETTINGS_FIELDS);
  for (const map of SETTINGS_MAPS) {
    for (const [key, value] of Object.entries(settings[map] ?? {})) fields.set(`${map}.${key}`, value);
  }
  return fields;
}

const stampsFor = (fields: Fields, previous: Stamps | undefined, now: number): Stamps =>
  Object.fromEntries([...fields.keys()].map((path) => [path, stampAfter(now, previous?.[path])]));
