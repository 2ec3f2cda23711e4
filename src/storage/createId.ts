import { nanoid } from 'nanoid/non-secure';

/** 72 random bits. Every record holds several ids, so their length decides the size of a write. */
const ID_LENGTH = 12;

/** An id for a profile, session or task. It has no colon, so it can be part of a key. */
export function createId(): string {
  return nanoid(ID_LENGTH);
}
