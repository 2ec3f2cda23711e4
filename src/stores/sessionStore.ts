import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  continueDetectiveSession,
  judgeDetectivePair,
  startDetectiveSession,
  type DetectiveSessionState,
  type Judgement,
} from '../domain/detective/detectiveSession';
import { drawRound } from '../domain/detective/drawRound';
import type { PracticeOptions } from '../domain/practice/practiceOptions';
import {
  reducePracticeSession,
  startPracticeSession,
  type PracticeAction,
  type PracticeAnswer,
  type PracticeContext,
  type PracticeSessionState,
} from '../domain/practice/practiceSession';
import { addTaskToRepeatItems } from '../domain/practice/repeatItems';
import { createSession, type EventStamp } from '../domain/practice/sessionRecord';
import type { Profile } from '../domain/profiles/profile';
import { createProfileStats } from '../domain/profiles/profileStats';
import { createSeededRandom, drawSeed, type RandomSource } from '../domain/random';
import { createId } from '../storage/createId';
import type { ProfileStore } from './profileStore';

/** A session belongs to the profile that is active at its start, and stays until the next start. */
export interface SessionState {
  practice: PracticeSessionState | null;
  detective: DetectiveSessionState | null;
  startPractice: (options: PracticeOptions) => void;
  /** Starts another session with the options of the last one. */
  restartPractice: () => void;
  submitAnswer: (answer: PracticeAnswer) => void;
  chooseContrast: (digits: string) => void;
  continueSession: () => void;
  /** Replaces a read_aloud task unscored, and drops that direction from the session. */
  replaceTask: () => void;
  startDetective: () => void;
  judgePair: (judgement: Judgement) => void;
  continueDetective: () => void;
}

export type SessionStore = StoreApi<SessionState>;

interface SessionStoreDependencies {
  profileStore: ProfileStore;
  random: RandomSource;
}

function createStamp(): EventStamp {
  return { id: createId(), at: new Date().toISOString() };
}

export function createSessionStore({
  profileStore,
  random,
}: SessionStoreDependencies): SessionStore {
  function getActiveProfile(): Profile {
    const { profiles, activeProfileId } = profileStore.getState();
    const profile = profiles.find(({ id }) => id === activeProfileId);
    if (!profile) throw new Error(`no profile for activeProfileId ${activeProfileId}`);
    return profile;
  }

  function createPracticeContext(profileId: string): PracticeContext {
    const { statsByProfileId, repeatItemsByProfileId } = profileStore.getState();
    const { classStats, helpStates } = statsByProfileId[profileId] ?? createProfileStats();
    const repeatItems = repeatItemsByProfileId[profileId] ?? [];
    return { classStats, helpStates, repeatItems, random, stamp: createStamp() };
  }

  return createStore<SessionState>((set, get) => {
    function dispatchPracticeAction(action: PracticeAction): void {
      const previous = get().practice;
      if (!previous) return;
      const context = createPracticeContext(previous.session.profileId);
      const practice = reducePracticeSession(previous, action, context);
      set({ practice });

      const newTask = practice.tasks[previous.tasks.length];
      if (!newTask) return;
      // Storage may apply the update again after a failed read, so it needs a seed of its own.
      const seed = drawSeed(random);
      profileStore
        .getState()
        .recordTask(newTask, practice.session, (items) =>
          addTaskToRepeatItems(items, newTask, practice, createSeededRandom(seed)),
        );
    }

    return {
      practice: null,
      detective: null,

      startPractice: (options) => {
        const { id } = getActiveProfile();
        const session = createSession(id, 'practice', createStamp());
        set({ practice: startPracticeSession(session, options, createPracticeContext(id)) });
      },
      restartPractice: () => {
        const { practice, startPractice } = get();
        if (practice?.step.kind === 'end') startPractice(practice.options);
      },
      submitAnswer: (answer) => dispatchPracticeAction({ type: 'submit_answer', ...answer }),
      chooseContrast: (digits) => dispatchPracticeAction({ type: 'choose_contrast', digits }),
      continueSession: () => dispatchPracticeAction({ type: 'continue' }),
      replaceTask: () => dispatchPracticeAction({ type: 'replace_task' }),

      startDetective: () => {
        const { id, range } = getActiveProfile();
        const session = createSession(id, 'detective', createStamp());
        set({ detective: startDetectiveSession(session, drawRound(random, range)) });
      },
      judgePair: (judgement) => {
        const previous = get().detective;
        if (!previous) return;
        const detective = judgeDetectivePair(previous, judgement, createStamp());
        if (detective === previous || detective.step.kind !== 'feedback') return;
        set({ detective });
        profileStore.getState().recordTask(detective.step.task, detective.session);
      },
      continueDetective: () => {
        const { detective } = get();
        if (!detective) return;
        set({ detective: continueDetectiveSession(detective, new Date().toISOString()) });
      },
    };
  });
}
