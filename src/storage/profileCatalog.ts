import { DEFAULT_SETTINGS, type Profile, type ProfileSettings } from '../domain/profiles/profile';
import type { KeyValueStore } from '../services/keyValueStore';
import { createId } from './createId';
import { indexFormat } from './formats';
import { INDEX_KEY, parseProfileId } from './keys';
import { createProfileRepository, type ProfileRepository } from './profileRepository';
import { runWrites } from './runWrites';
import { createStoredValue } from './storedValue';

export type ProfileDraft = Pick<Profile, 'name' | 'colour'> & Partial<ProfileSettings>;

/** All profiles of the device. Changes apply in memory at once; `save` writes them. */
export interface ProfileCatalog {
  /** Reads the index and each profile's settings. Never rejects. */
  load(): Promise<void>;
  /** In the order of creation. */
  listRepositories(): ProfileRepository[];
  findRepository(profileId: string): ProfileRepository | undefined;
  addProfile(draft: ProfileDraft): ProfileRepository;
  deleteProfile(profileId: string): void;
  /** Runs after all earlier saves. Resolves to whether every write succeeded. */
  save(): Promise<boolean>;
}

function excludeIds(ids: readonly string[], excludedIds: readonly string[]): string[] {
  return ids.filter((id) => !excludedIds.includes(id));
}

export function createProfileCatalog(keyValueStore: KeyValueStore): ProfileCatalog {
  const index = createStoredValue(keyValueStore, INDEX_KEY, indexFormat);
  const repositories = new Map<string, ProfileRepository>();
  let lastSave = Promise.resolve(true);

  function listProfileIds(): string[] {
    return index.getValue().profileIds;
  }

  function openRepository(profileId: string): ProfileRepository {
    const repository =
      repositories.get(profileId) ?? createProfileRepository(keyValueStore, profileId);
    repositories.set(profileId, repository);
    return repository;
  }

  function findRepository(profileId: string): ProfileRepository | undefined {
    return listProfileIds().includes(profileId) ? repositories.get(profileId) : undefined;
  }

  function listRepositories(): ProfileRepository[] {
    return listProfileIds().flatMap((profileId) => repositories.get(profileId) ?? []);
  }

  function addToIndex(newIds: readonly string[]): void {
    index.update(({ profileIds, deletedProfileIds }) => ({
      profileIds: [...profileIds, ...excludeIds(newIds, [...profileIds, ...deletedProfileIds])],
      deletedProfileIds,
    }));
  }

  /**
   * The keys decide which profiles exist; the index adds their order and the deletion marks. That
   * rebuilds a malformed index, and completes or drops a creation that was interrupted.
   */
  function reconcileIndex(keys: readonly string[]): void {
    const storedIds = [...new Set(keys.map(parseProfileId))].filter((id) => id !== null);
    const { profileIds, deletedProfileIds } = index.getValue();
    const unlistedIds = excludeIds(storedIds, [...profileIds, ...deletedProfileIds]);
    if (unlistedIds.length > 0) addToIndex(unlistedIds);

    const staleIds = excludeIds(profileIds, [...storedIds, ...repositories.keys()]);
    if (staleIds.length > 0) {
      index.update((value) => ({ ...value, profileIds: excludeIds(value.profileIds, staleIds) }));
    }
  }

  async function load(): Promise<void> {
    const [keys] = await Promise.all([keyValueStore.getAllKeys().catch(() => null), index.load()]);
    if (keys) reconcileIndex(keys);
    await Promise.all(listProfileIds().map((id) => openRepository(id).loadProfile()));
  }

  function addProfile(draft: ProfileDraft): ProfileRepository {
    const profileId = createId();
    const repository = openRepository(profileId);
    repository.updateProfile({
      ...DEFAULT_SETTINGS,
      ...draft,
      createdAt: new Date().toISOString(),
    });
    addToIndex([profileId]);
    return repository;
  }

  function deleteProfile(profileId: string): void {
    // Its unsaved changes go with the repository, so no retry brings the profile back.
    if (!repositories.delete(profileId)) return;
    index.update(({ profileIds, deletedProfileIds }) => ({
      profileIds: excludeIds(profileIds, [profileId]),
      deletedProfileIds: [...deletedProfileIds, profileId],
    }));
  }

  async function saveIndexAndDeletions(): Promise<void> {
    // Taken before the write, so that no key goes before the mark of its profile is stored.
    const markedIds = index.getValue().deletedProfileIds;
    await index.save();
    if (markedIds.length === 0) return;

    for (const key of await keyValueStore.getAllKeys()) {
      const profileId = parseProfileId(key);
      if (profileId !== null && markedIds.includes(profileId)) await keyValueStore.removeItem(key);
    }
    index.update((value) => ({
      ...value,
      deletedProfileIds: excludeIds(value.deletedProfileIds, markedIds),
    }));
    await index.save();
  }

  function writeChanges(): Promise<void> {
    // Deletions go first, since they free space for the other writes.
    return runWrites([saveIndexAndDeletions, ...listRepositories().map(({ save }) => save)]);
  }

  function save(): Promise<boolean> {
    lastSave = lastSave.then(writeChanges).then(
      () => true,
      () => false,
    );
    return lastSave;
  }

  return { load, listRepositories, findRepository, addProfile, deleteProfile, save };
}
