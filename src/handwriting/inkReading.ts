import type { Stroke } from '../domain/ink/stroke';
import { MAX_ANSWER_DIGIT_COUNT } from '../domain/numbers/digitString';
import type { DigitReading } from '../services/digitRecognizer';

export const MIN_CONFIDENCE = 0.6;

/** The ink of one box, or of one digit on the free line. */
export interface InkGroup {
  strokes: Stroke[];
  /** Best first; empty where the ink is no digit. */
  readings: DigitReading[];
}

export interface WrittenDigit {
  digit: number;
  isMirrored: boolean;
  strokes: Stroke[];
}

export type InkReading =
  | { status: 'empty' }
  /** `strokes` is all the ink that is no digit. */
  | { status: 'unreadable'; strokes: Stroke[] }
  /** `strokes` is the leftmost digit in doubt, and `candidates` are its top two readings. */
  | { status: 'unsure'; strokes: Stroke[]; candidates: DigitReading[] }
  | { status: 'read'; answer: string; digits: WrittenDigit[] };

/** The best reading of `group`, or null where it is below `MIN_CONFIDENCE` or there is none. */
export function getConfidentReading({ readings: [best] }: InkGroup): DigitReading | null {
  return best !== undefined && best.confidence >= MIN_CONFIDENCE ? best : null;
}

/** Combines `groups`, which are ordered from left to right, into one result. */
export function createInkReading(groups: readonly InkGroup[]): InkReading {
  if (groups.length === 0) return { status: 'empty' };

  const unreadableGroups =
    groups.length > MAX_ANSWER_DIGIT_COUNT
      ? groups
      : groups.filter(({ readings }) => readings.length === 0);
  if (unreadableGroups.length > 0) {
    return { status: 'unreadable', strokes: unreadableGroups.flatMap(({ strokes }) => strokes) };
  }

  const digits: WrittenDigit[] = [];
  for (const group of groups) {
    const reading = getConfidentReading(group);
    if (reading === null) {
      return { status: 'unsure', strokes: group.strokes, candidates: group.readings };
    }
    digits.push({ digit: reading.digit, isMirrored: reading.isMirrored, strokes: group.strokes });
  }
  return { status: 'read', answer: digits.map(({ digit }) => digit).join(''), digits };
}
