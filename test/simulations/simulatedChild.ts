import assert from 'node:assert/strict';

import { seedProfiles, type ProfileSeed } from '../../dev/seedProfiles';
import { findReversedDigits } from '../../src/domain/numbers/reversal';
import type { PracticeOptions } from '../../src/domain/practice/practiceOptions';
import type { PracticePrompt } from '../../src/domain/practice/practiceSession';
import { SESSION_TASK_COUNT, type PracticeTask } from '../../src/domain/practice/task';
import { createSeededRandom } from '../../src/domain/random';
import { createProfileStore } from '../../src/stores/profileStore';
import { createSessionStore } from '../../src/stores/sessionStore';
import { createMemoryStore, type MemoryStore } from '../createMemoryStore';

/** Gives a simulated child's answer to a prompt. */
export type AnswerStrategy = (prompt: PracticePrompt) => string;

export const answerCorrectly: AnswerStrategy = ({ number }) => String(number);
export const answerWrongly: AnswerStrategy = ({ number }) => `${number}9`;
export const reverseDigits: AnswerStrategy = ({ number }) =>
  findReversedDigits(number) ?? String(number);

/** Opens the app's own stores on `keyValueStore`, with its first profile active. */
async function openStores(keyValueStore: MemoryStore, seed: number) {
  const profileStore = createProfileStore(keyValueStore);
  await profileStore.getState().loadProfiles();
  const [profile] = profileStore.getState().profiles;
  assert.ok(profile, 'keyValueStore holds no profile');
  const { id: profileId, range, directions, mixDirections, helpMode } = profile;
  const profileOptions = { range, directions, mixDirections, helpMode };
  await profileStore.getState().selectProfile(profileId);
  const sessionStore = createSessionStore({ profileStore, random: createSeededRandom(seed) });

  function getPractice() {
    const { practice } = sessionStore.getState();
    assert.ok(practice, 'no practice session has started');
    return practice;
  }

  function getStats() {
    const stats = profileStore.getState().statsByProfileId[profileId];
    assert.ok(stats, `no stats for profileId ${profileId}`);
    return stats;
  }

  function answerTask(learner: AnswerStrategy): void {
    const { submitAnswer, continueSession, chooseContrast } = sessionStore.getState();
    const { prompt } = getPractice();
    submitAnswer({ answer: learner(prompt) });
    if (getPractice().step.kind === 'correction') {
      continueSession();
      chooseContrast(String(prompt.number));
    }
    continueSession();
  }

  /** Plays a session and returns its tasks. A lower `taskCount` leaves it early. */
  function playSession(
    learner: AnswerStrategy,
    optionFields: Partial<PracticeOptions> = {},
    taskCount = SESSION_TASK_COUNT,
  ): PracticeTask[] {
    sessionStore.getState().startPractice({ ...profileOptions, ...optionFields });
    for (let index = 0; index < taskCount; index++) answerTask(learner);
    return getPractice().tasks;
  }

  return {
    keyValueStore,
    profileStore,
    sessionStore,
    profile,
    playSession,
    playSessions: (sessionCount: number, learner: AnswerStrategy) =>
      Array.from({ length: sessionCount }, () => playSession(learner)),
    getStats,
    getRepeatItems: () => profileStore.getState().repeatItemsByProfileId[profileId],
  };
}

export type SimulatedChild = Awaited<ReturnType<typeof openStores>>;

export async function createChild(
  seedFields: Partial<ProfileSeed> = {},
  seed = 1,
): Promise<SimulatedChild> {
  const keyValueStore = createMemoryStore();
  await seedProfiles(keyValueStore, [{ name: 'Mia', ...seedFields }]);
  return openStores(keyValueStore, seed);
}

/** Keeps only what has been written to storage. */
export async function restartApp(child: SimulatedChild): Promise<SimulatedChild> {
  await child.profileStore.getState().retryPendingWrites();
  return openStores(createMemoryStore(child.keyValueStore.dumpEntries()), 2);
}
