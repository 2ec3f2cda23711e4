import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { RepeatItem } from '../domain/practice/repeatItems';
import type { Session, Task } from '../domain/practice/task';
import type { Profile } from '../domain/profiles/profile';
import {
  addSeenGesture,
  type GestureName,
  type ProfileStats,
} from '../domain/profiles/profileStats';
import type { KeyValueStore } from '../services/keyValueStore';
import { createProfileCatalog, type ProfileDraft } from '../storage/profileCatalog';
import type { ProfileRepository } from '../storage/profileRepository';
import type { ReadResult } from '../storage/recordLog';

/** An action changes the state at once, and its writes follow. No action rejects. */
export interface ProfileState {
  isLoaded: boolean;
  /** In the order of creation. */
  profiles: Profile[];
  activeProfileId: string | null;
  /** Has an entry for each profile that was selected, and for all after `loadAllStats`. */
  statsByProfileId: Record<string, ProfileStats>;
  /** Has an entry for each profile that was selected. */
  repeatItemsByProfileId: Record<string, RepeatItem[]>;
  /** Whether a write has failed and awaits a retry. */
  hasPendingWrites: boolean;

  loadProfiles(): Promise<void>;
  /** The profile becomes active once its stats and repeat items are loaded; null applies at once. */
  selectProfile(profileId: string | null): Promise<void>;
  loadAllStats(): Promise<void>;
  addProfiles(drafts: readonly ProfileDraft[]): Profile[];
  updateProfile(profileId: string, changes: Partial<ProfileDraft>): void;
  deleteProfile(profileId: string): void;
  /** `updateRepeatItems` must be pure: it runs again if the stored items are read later. */
  recordTask(
    task: Task,
    session: Session,
    updateRepeatItems?: (items: RepeatItem[]) => RepeatItem[],
  ): void;
  markGestureSeen(gesture: GestureName): void;
  /** Passes each task from `since` on to `onPage` once, unsaved ones too. Pages have no order. */
  readTasks(profileId: string, onPage: (tasks: Task[]) => void, since?: Date): Promise<ReadResult>;
  /** Resolves when every write so far has succeeded or failed. */
  retryPendingWrites(): Promise<void>;
}

export type ProfileStore = StoreApi<ProfileState>;

/** Returns `previous` if it has the same entries, so that its subscribers do not render. */
function reuseIfEqual<T>(previous: T, next: T): T {
  return shallow(previous, next) ? previous : next;
}

export function createProfileStore(keyValueStore: KeyValueStore): ProfileStore {
  const catalog = createProfileCatalog(keyValueStore);
  const idsWithStats = new Set<string>();
  const idsWithRepeatItems = new Set<string>();
  let requestedProfileId: string | null = null;

  function collectByProfileId<T>(
    profileIds: ReadonlySet<string>,
    getValue: (repository: ProfileRepository) => T,
  ): Record<string, T> {
    return Object.fromEntries(
      [...profileIds].flatMap((profileId) => {
        const repository = catalog.findRepository(profileId);
        return repository ? [[profileId, getValue(repository)]] : [];
      }),
    );
  }

  return createStore<ProfileState>()((set, get) => {
    /** Copies the catalog's values into the state, together with `changes`. */
    function publishState(changes: Partial<ProfileState> = {}): void {
      const state = { ...get(), ...changes };
      const profiles = catalog.listRepositories().map((repository) => repository.getProfile());
      const stats = collectByProfileId(idsWithStats, (repository) => repository.getStats());
      const repeatItems = collectByProfileId(idsWithRepeatItems, (repository) =>
        repository.getRepeatItems(),
      );
      const nextState = {
        ...state,
        profiles: reuseIfEqual(state.profiles, profiles),
        activeProfileId: profiles.find(({ id }) => id === state.activeProfileId)?.id ?? null,
        statsByProfileId: reuseIfEqual(state.statsByProfileId, stats),
        repeatItemsByProfileId: reuseIfEqual(state.repeatItemsByProfileId, repeatItems),
      };
      set(reuseIfEqual(get(), nextState));
    }

    async function saveChanges(): Promise<void> {
      const isSaved = await catalog.save();
      // The save may also have read a value that was unreadable before.
      publishState({ hasPendingWrites: !isSaved });
    }

    function commitChanges(): void {
      publishState();
      void saveChanges();
    }

    return {
      isLoaded: false,
      profiles: [],
      activeProfileId: null,
      statsByProfileId: {},
      repeatItemsByProfileId: {},
      hasPendingWrites: false,

      async loadProfiles() {
        await catalog.load();
        publishState({ isLoaded: true });
        // Stores a rebuilt index and finishes an interrupted deletion.
        void saveChanges();
      },

      async selectProfile(profileId) {
        requestedProfileId = profileId;
        const repository = profileId !== null && catalog.findRepository(profileId);
        if (repository) {
          await Promise.all([
            repository.loadProfile(),
            repository.loadStats(),
            repository.loadRepeatItems(),
          ]);
          idsWithStats.add(profileId);
          idsWithRepeatItems.add(profileId);
        }
        if (requestedProfileId === profileId) publishState({ activeProfileId: profileId });
      },

      async loadAllStats() {
        await Promise.all(
          catalog.listRepositories().map(async (repository) => {
            await repository.loadStats();
            idsWithStats.add(repository.getProfile().id);
          }),
        );
        publishState();
      },

      addProfiles(drafts) {
        const profiles = drafts.map((draft) => catalog.addProfile(draft).getProfile());
        // A new profile has no stored stats to wait for.
        for (const { id } of profiles) idsWithStats.add(id);
        commitChanges();
        return profiles;
      },

      updateProfile(profileId, changes) {
        catalog.findRepository(profileId)?.updateProfile(changes);
        commitChanges();
      },

      deleteProfile(profileId) {
        catalog.deleteProfile(profileId);
        commitChanges();
      },

      recordTask(task, session, updateRepeatItems) {
        const repository = catalog.findRepository(task.profileId);
        repository?.addTasks([task], [session]);
        if (updateRepeatItems) repository?.updateRepeatItems(updateRepeatItems);
        commitChanges();
      },

      markGestureSeen(gesture) {
        const { activeProfileId } = get();
        if (activeProfileId === null) return;
        const repository = catalog.findRepository(activeProfileId);
        repository?.updateStats((stats) => addSeenGesture(stats, gesture));
        commitChanges();
      },

      async readTasks(profileId, onPage, since) {
        const repository = catalog.findRepository(profileId);
        return repository ? repository.readTasks(onPage, since) : { isComplete: true };
      },

      retryPendingWrites: saveChanges,
    };
  });
}
