import type { DigitReading, DigitRecognizer } from '../src/services/digitRecognizer';

/**
 * Returns `readings` in turn, whatever the ink, and then repeats the last one. The pad asks once per
 * stroke, so a digit of two strokes takes two entries.
 */
export function createScriptedRecognizer(readings: DigitReading[][]): DigitRecognizer {
  let callCount = 0;
  return {
    recognizeDigit: () => {
      const index = Math.min(callCount, readings.length - 1);
      callCount += 1;
      return readings[index] ?? [];
    },
  };
}
