import { subDays } from 'date-fns/subDays';

import { MAX_NUMBER } from '../src/domain/numbers/numberRange';
import type { KeyValueStore } from '../src/services/keyValueStore';
import { createProfileCatalog } from '../src/storage/profileCatalog';
import { seedProfiles, type ProfileSeed } from './seedProfiles';
import { LEARNERS } from './simulatedLearners';
import { simulateHistory, type HistoryOptions } from './simulateHistory';

interface DemoChild extends Partial<HistoryOptions> {
  name: string;
  idleDayCount?: number;
}

const DEMO_CHILDREN: readonly DemoChild[] = [
  { name: 'Mia', learner: LEARNERS.reversesInDictation, sessionCount: 48, errorRates: [1, 0.2] },
  { name: 'Ben', learner: LEARNERS.confusesTeenTy, idleDayCount: 1 },
  { name: 'Elif', learner: LEARNERS.addsZeros, range: 1000 },
  { name: 'Noah', learner: LEARNERS.writesUnitsFirst, idleDayCount: 3 },
  { name: 'Lina', learner: LEARNERS.guesses, idleDayCount: 16 },
  {
    name: 'Maximiliane-Wilhelma',
    learner: LEARNERS.reversesEverywhere,
    range: MAX_NUMBER,
    errorRates: [0.7, 0.3],
  },
  {
    name: 'Jonas',
    learner: LEARNERS.flawless,
    range: 20,
    directions: ['build_material'],
    sessionCount: 4,
  },
  { name: 'Sofia', learner: LEARNERS.reversesWords, sessionCount: 1, idleDayCount: 2 },
  { name: 'Emil' },
];

/** One child for each state of the Review. Each call with the same `now` gives the same tasks. */
export function createDemoClass(now: Date): ProfileSeed[] {
  return DEMO_CHILDREN.map(({ name, learner, idleDayCount = 0, ...options }, index) => ({
    name,
    range: options.range ?? 100,
    tasks:
      learner &&
      simulateHistory({
        learner,
        sessionCount: 24,
        dayCount: 56,
        endDate: subDays(now, idleDayCount),
        seed: index + 1,
        ...options,
      }),
  }));
}

/** Adds the children that `keyValueStore` lacks, so that a reload does not double the class. */
export async function seedDemoClass(keyValueStore: KeyValueStore): Promise<void> {
  const catalog = createProfileCatalog(keyValueStore);
  await catalog.load();
  const names = catalog.listRepositories().map((repository) => repository.getProfile().name);
  const missingChildren = createDemoClass(new Date()).filter(({ name }) => !names.includes(name));
  await seedProfiles(keyValueStore, missingChildren);
}
