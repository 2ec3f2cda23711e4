import type { StrokePoint } from '../../domain/ink/stroke';

/** A finger, stylus or palm that is on the pad. These functions mutate, since they run per move. */
export interface Contact {
  id: number;
  points: StrokePoint[];
  /** The largest distance from the first point so far. */
  reach: number;
  /** True once another contact finished a stroke while this one was down. */
  isResting: boolean;
}

interface ContactTouch {
  id: number;
  x: number;
  y: number;
}

export const MAX_STROKE_POINT_COUNT = 1200;
// In layout points.
const MIN_POINT_DISTANCE = 1.5;
const MIN_STROKE_REACH = 5;

export function startContact(contacts: Contact[], { id, x, y }: ContactTouch, t: number): void {
  'worklet';
  contacts.push({ id, points: [{ x, y, t }], reach: 0, isResting: false });
}

export function moveContact(contacts: Contact[], { id, x, y }: ContactTouch, t: number): void {
  'worklet';
  const contact = contacts.find((candidate) => candidate.id === id);
  const first = contact?.points[0];
  const last = contact?.points[contact.points.length - 1];
  if (!contact || !first || !last || contact.points.length >= MAX_STROKE_POINT_COUNT) return;
  if (Math.hypot(x - last.x, y - last.y) < MIN_POINT_DISTANCE) return;
  contact.points.push({ x, y, t });
  contact.reach = Math.max(contact.reach, Math.hypot(x - first.x, y - first.y));
}

/** Only one contact writes: the one that has moved farthest. A palm that lands first does not. */
export function findWritingContact(contacts: readonly Contact[]): Contact | undefined {
  'worklet';
  let writer: Contact | undefined;
  for (const contact of contacts) {
    if (!contact.isResting && contact.reach >= (writer?.reach ?? 0)) writer = contact;
  }
  return writer;
}

export function removeContact(contacts: Contact[], id: number): void {
  'worklet';
  const index = contacts.findIndex((contact) => contact.id === id);
  if (index >= 0) contacts.splice(index, 1);
}

/** Returns the points of the stroke that the contact `id` wrote; null for a tap or a palm. */
export function endContact(contacts: Contact[], id: number): StrokePoint[] | null {
  'worklet';
  const writer = findWritingContact(contacts);
  removeContact(contacts, id);
  if (writer?.id !== id || writer.reach < MIN_STROKE_REACH) return null;
  for (const contact of contacts) contact.isResting = true;
  return writer.points;
}
