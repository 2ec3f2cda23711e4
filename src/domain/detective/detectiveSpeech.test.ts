import { createDetectiveTask } from '../../../test/practiceFixtures';
import type { DetectiveTask } from '../practice/task';
import { createFeedbackSpeech } from './detectiveSpeech';

function transcribeFeedback(fields: Partial<DetectiveTask>): string {
  return createFeedbackSpeech(createDetectiveTask(fields))
    .map(({ text, pauseAfterMs }) => (pauseAfterMs > 0 ? `${text} ` : text))
    .join('')
    .trim();
}

describe('createFeedbackSpeech', () => {
  it('says both numbers and the trap', () => {
    expect(transcribeFeedback({ number: 40, wordNumber: 14, correct: true })).toBe(
      'Falle entdeckt! Die Zahl heißt: vierzig Das Wort war aber: vierzehn Zehn oder zig? Das klingt fast gleich.',
    );
  });

  it('names a missed trap too', () => {
    expect(transcribeFeedback({ number: 47, wordNumber: 74, correct: false })).toMatch(
      /^Das war eine Falle\..*Zahlendreher!/,
    );
  });

  it('says the number of a rejected match once', () => {
    expect(transcribeFeedback({ number: 47, wordNumber: 47, correct: false })).toBe(
      'Doch, das passt. Die Zahl heißt: siebenundvierzig',
    );
  });
});
