import { createId } from './createId';

export const INDEX_KEY = 'profiles';

const KEY_KINDS = ['profile', 'tasks', 'sessions', 'repeat', 'stats'] as const;
type KeyKind = (typeof KEY_KINDS)[number];

const PROFILE_KEY_PATTERN = new RegExp(`^(?:backup:)?(?:${KEY_KINDS.join('|')}):([^:]+)`);

export function formatKey(kind: KeyKind, profileId: string): string {
  return `${kind}:${profileId}`;
}

export function formatPageKey(headKey: string, firstRecordId: string): string {
  return `${headKey}:${firstRecordId}`;
}

export function filterPageKeys(keys: readonly string[], headKey: string): string[] {
  const prefix = formatPageKey(headKey, '');
  return keys.filter((key) => key.startsWith(prefix));
}

/** A new key each time, so that a second backup of `key` keeps the first. */
export function createBackupKey(key: string): string {
  return `backup:${key}:${createId()}`;
}

/** The profile that owns `key`, pages and backups included; null for any other key. */
export function parseProfileId(key: string): string | null {
  return PROFILE_KEY_PATTERN.exec(key)?.[1] ?? null;
}
