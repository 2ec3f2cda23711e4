import type { Stroke } from '../domain/ink/stroke';

export interface DigitReading {
  digit: number;
  confidence: number;
  isMirrored: boolean;
}

export interface DigitRecognizer {
  /** Returns the top two readings of one digit's strokes, or none where the ink is no digit. */
  recognizeDigit(strokes: Stroke[]): DigitReading[];
}
