import * as v from 'valibot';

import { MAX_NUMBER, NUMBER_RANGES } from '../domain/numbers/numberRange';
import { DIRECTIONS } from '../domain/practice/direction';
import { NUMBER_CLASSES } from '../domain/practice/numberClass';
import { REPEAT_POSITIONS, type RepeatItem } from '../domain/practice/repeatItems';
import {
  ERROR_TYPES,
  HELP_LEVELS,
  HELP_MODES,
  type Session,
  type Task,
} from '../domain/practice/task';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE, type Profile } from '../domain/profiles/profile';
import { GESTURE_NAMES, type ProfileStats } from '../domain/profiles/profileStats';
import { PATTERNS } from '../domain/review/pattern';

export const idSchema = v.string();
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const numberSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_NUMBER));
const directionSchema = v.picklist(DIRECTIONS);
const helpLevelSchema = v.picklist(HELP_LEVELS);
const ratioSchema = v.object({ count: countSchema, base: countSchema });

export const profileSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  colour: v.pipe(v.string(), v.hexColor()),
  range: v.picklist(NUMBER_RANGES),
  directions: v.pipe(v.array(directionSchema), v.nonEmpty()),
  mixDirections: v.boolean(),
  helpMode: v.picklist(HELP_MODES),
  speechRate: v.pipe(v.number(), v.minValue(MIN_SPEECH_RATE), v.maxValue(MAX_SPEECH_RATE)),
  micEnabled: v.boolean(),
  createdAt: timestampSchema,
}) satisfies v.GenericSchema<Profile>;

const taskEntries = {
  id: idSchema,
  profileId: idSchema,
  sessionId: idSchema,
  number: numberSchema,
  correct: v.boolean(),
  errorType: v.picklist(ERROR_TYPES),
  // Any number: a clock that is set back during a task must not cost the record.
  durationMs: v.number(),
  at: timestampSchema,
};

export const taskSchema: v.GenericSchema<Task> = v.variant('direction', [
  v.object({
    ...taskEntries,
    direction: directionSchema,
    helpLevel: helpLevelSchema,
    isHelpAutomatic: v.boolean(),
    answer: v.string(),
    unitsWrittenFirst: v.nullable(v.boolean()),
    unitsBeforeTens: v.nullable(v.boolean()),
  }),
  v.object({
    ...taskEntries,
    direction: v.null(),
    wordNumber: numberSchema,
    answer: v.picklist(['match', 'mismatch']),
  }),
]);

export const sessionSchema: v.GenericSchema<Session> = v.object({
  id: idSchema,
  profileId: idSchema,
  mode: v.picklist(['practice', 'detective']),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  taskIds: v.array(idSchema),
});

export const repeatItemSchema: v.GenericSchema<RepeatItem> = v.object({
  profileId: idSchema,
  number: numberSchema,
  direction: directionSchema,
  dueAfterTasks: v.nullable(v.picklist(REPEAT_POSITIONS)),
});

export const statsSchema = v.object({
  classStats: v.object(
    v.entriesFromList(NUMBER_CLASSES, v.object({ attempts: countSchema, errors: countSchema })),
  ),
  helpStates: v.object(
    v.entriesFromList(DIRECTIONS, v.object({ level: helpLevelSchema, streak: countSchema })),
  ),
  totals: v.object({
    correct: ratioSchema,
    patterns: v.object(v.entriesFromList(PATTERNS, ratioSchema)),
  }),
  today: v.object({ date: v.nullable(v.pipe(v.string(), v.isoDate())), count: countSchema }),
  lastPracticeAt: v.nullable(timestampSchema),
  seenGestures: v.array(v.picklist(GESTURE_NAMES)),
}) satisfies v.GenericSchema<ProfileStats>;
