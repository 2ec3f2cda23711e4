import * as v from 'valibot';

import type { RepeatItem } from '../domain/practice/repeatItems';
import type { Task } from '../domain/practice/task';
import { AVATAR_COLOURS, DEFAULT_SETTINGS, type Profile } from '../domain/profiles/profile';
import { createProfileStats, type ProfileStats } from '../domain/profiles/profileStats';
import {
  idSchema,
  profileSchema,
  repeatItemSchema,
  statsSchema,
  taskSchema,
  timestampSchema,
} from './schemas';
import { salvageFields, salvageItems, type ValueFormat } from './valueFormat';

/** Keeps a profile with an unreadable name on the picker, so that an adult can rename it. */
export const FALLBACK_PROFILE_NAME = 'Ohne Namen';

interface ProfileIndex {
  profileIds: string[];
  /** Profiles whose keys are still to be removed. */
  deletedProfileIds: string[];
}

interface StatsValue {
  stats: ProfileStats;
  /** Tasks that `stats` counts and that may not have reached the task log. */
  journal: Task[];
}

/** The head or one page of a record log. */
interface LogPage<R> {
  records: R[];
}

interface LogHead<R> extends LogPage<R> {
  /** The latest timestamp in each page, by key. A page without an entry is always read. */
  pageEndTimes: Record<string, string>;
}

export const indexFormat: ValueFormat<ProfileIndex> = {
  schema: v.object({ profileIds: v.array(idSchema), deletedProfileIds: v.array(idSchema) }),
  salvage: ({ profileIds, deletedProfileIds }) => ({
    profileIds: salvageItems(idSchema, profileIds),
    deletedProfileIds: salvageItems(idSchema, deletedProfileIds),
  }),
};

export const statsFormat: ValueFormat<StatsValue> = {
  schema: v.object({ stats: statsSchema, journal: v.array(taskSchema) }),
  salvage: ({ stats, journal }) => ({
    stats: salvageFields(statsSchema, stats, createProfileStats()),
    journal: salvageItems(taskSchema, journal),
  }),
};

export const repeatFormat: ValueFormat<{ items: RepeatItem[] }> = {
  schema: v.object({ items: v.array(repeatItemSchema) }),
  salvage: ({ items }) => ({ items: salvageItems(repeatItemSchema, items) }),
};

export function createProfileFormat(profileId: string): ValueFormat<Profile> {
  // Another id would direct this profile's changes to another child's keys.
  const schema = v.object({ ...profileSchema.entries, id: v.literal(profileId) });
  return {
    schema,
    salvage: (fields) =>
      salvageFields<Profile>(schema, fields, {
        id: profileId,
        name: FALLBACK_PROFILE_NAME,
        colour: AVATAR_COLOURS[0],
        ...DEFAULT_SETTINGS,
        createdAt: new Date().toISOString(),
      }),
  };
}

export function createPageFormat<R>(recordSchema: v.GenericSchema<R>): ValueFormat<LogPage<R>> {
  return {
    schema: v.object({ records: v.array(recordSchema) }),
    salvage: ({ records }) => ({ records: salvageItems(recordSchema, records) }),
  };
}

export function createHeadFormat<R>(recordSchema: v.GenericSchema<R>): ValueFormat<LogHead<R>> {
  const endTimesSchema = v.record(v.string(), timestampSchema);
  return {
    schema: v.object({ records: v.array(recordSchema), pageEndTimes: endTimesSchema }),
    salvage: ({ records, pageEndTimes }) => ({
      records: salvageItems(recordSchema, records),
      pageEndTimes: v.is(endTimesSchema, pageEndTimes) ? pageEndTimes : {},
    }),
  };
}
