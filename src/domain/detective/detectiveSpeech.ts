import type { DetectiveTask } from '../practice/task';
import { DETECTIVE_SENTENCES } from '../speech/sentences/detectiveSentences';
import {
  createNumberSpeech,
  createSentenceSpeech,
  type SpeechSegment,
} from '../speech/speechSegment';
import { findTrapType, type TrapType } from './trap';

interface TrapText {
  name: string;
  /** `name` in a spelling that the voice can read. */
  spokenName: string;
  hint: string;
}

export const TRAP_TEXTS: Record<TrapType, TrapText> = {
  reversal: {
    name: 'Zahlendreher',
    spokenName: DETECTIVE_SENTENCES.reversalName,
    hint: DETECTIVE_SENTENCES.reversalHint,
  },
  teen_ty: {
    name: '-zehn oder -zig',
    spokenName: DETECTIVE_SENTENCES.teenTyName,
    hint: DETECTIVE_SENTENCES.teenTyHint,
  },
  zero_misplaced: {
    name: 'Null verrutscht',
    spokenName: DETECTIVE_SENTENCES.zeroName,
    hint: DETECTIVE_SENTENCES.zeroHint,
  },
};

export function createTrapSpeech(trapType: TrapType): SpeechSegment[] {
  const { spokenName, hint } = TRAP_TEXTS[trapType];
  return [spokenName, hint].flatMap(createSentenceSpeech);
}

export function getFeedbackTitle({ number, wordNumber, correct }: DetectiveTask): string {
  if (number === wordNumber) {
    return correct ? DETECTIVE_SENTENCES.matchFound : DETECTIVE_SENTENCES.matchMissed;
  }
  return correct ? DETECTIVE_SENTENCES.trapFound : DETECTIVE_SENTENCES.trapMissed;
}

/** The verdict and the number and, for a trap, the other number and the trap's name. */
export function createFeedbackSpeech(task: DetectiveTask): SpeechSegment[] {
  const trapType = findTrapType(task);
  const numberSpeech = [
    ...[getFeedbackTitle(task), DETECTIVE_SENTENCES.numberIs].flatMap(createSentenceSpeech),
    ...createNumberSpeech(task.number, 'whole'),
  ];
  if (trapType === null) return numberSpeech;
  return [
    ...numberSpeech,
    ...createSentenceSpeech(DETECTIVE_SENTENCES.wordIs),
    ...createNumberSpeech(task.wordNumber, 'whole'),
    ...createTrapSpeech(trapType),
  ];
}
