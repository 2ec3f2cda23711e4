/** A piece moves to its position. */
export const MOVE_MS = 260;
/** Ten pieces slide together, or fall apart. */
export const REGROUP_MS = 420;
/** Between the starts of two of those ten. */
export const STAGGER_MS = 18;
/** Until the last of the ten has arrived. */
export const MERGE_MS = REGROUP_MS + 9 * STAGGER_MS;
export const FADE_MS = 140;
