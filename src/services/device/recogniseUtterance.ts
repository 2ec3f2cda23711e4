import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
  ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';

import type { ListenResult } from '../listener';
import { RECOGNITION_LOCALE, type RecognitionModule } from './recognitionModule';

export const SILENCE_TIMEOUT_MS = 5000;
/** Long enough for a child's pause inside a long number. */
export const STABLE_TRANSCRIPT_MS = 1800;
/** Classroom noise can keep a transcript changing. */
export const MAX_UTTERANCE_MS = 20_000;
const END_EVENT_TIMEOUT_MS = 2000;

// Without `continuous`, each platform picks its own silence timeout, and Android beeps.
const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: RECOGNITION_LOCALE,
  requiresOnDeviceRecognition: true,
  interimResults: true,
  continuous: true,
  maxAlternatives: 1,
  iosTaskHint: 'confirmation',
  androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
};

const UNAVAILABLE_ERRORS: ExpoSpeechRecognitionErrorCode[] = [
  'language-not-supported',
  'service-not-allowed',
];
const SILENCE_ERRORS: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];

/** Runs the native recogniser once, and resolves when it has released the microphone. */
export function recogniseUtterance(
  recognition: RecognitionModule,
  signal: AbortSignal,
): Promise<ListenResult> {
  return new Promise((resolve) => {
    const finalTexts: string[] = [];
    let interimText = '';
    let overridingResult: ListenResult | null = null;
    let isEnding = false;
    let phaseTimer = setTimeout(stopRecognition, SILENCE_TIMEOUT_MS);
    const utteranceTimer = setTimeout(stopRecognition, MAX_UTTERANCE_MS);

    const getTranscript = (): string => [...finalTexts, interimText].join(' ').trim();

    function restartPhaseTimer(onTimeout: () => void, delayMs: number): void {
      if (isEnding) return;
      clearTimeout(phaseTimer);
      phaseTimer = setTimeout(onTimeout, delayMs);
    }

    function settleResult(): void {
      clearTimeout(phaseTimer);
      clearTimeout(utteranceTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', abortRecognition);
      const text = getTranscript();
      resolve(overridingResult ?? (text === '' ? { kind: 'silence' } : { kind: 'text', text }));
    }

    function expectEndEvent(): void {
      restartPhaseTimer(() => {
        settleResult();
        recognition.abort();
      }, END_EVENT_TIMEOUT_MS);
      isEnding = true;
    }

    function stopRecognition(): void {
      if (isEnding) return;
      expectEndEvent();
      recognition.stop();
    }

    function abortRecognition(): void {
      overridingResult = { kind: 'silence' };
      expectEndEvent();
      recognition.abort();
    }

    // A final result closes a segment, and the next one starts empty. A short word can come as an
    // interim result followed by an empty final one.
    function handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
      const text = results[0]?.transcript.trim() ?? '';
      const isRepeatedFinal = isFinal && interimText === '' && text === finalTexts.at(-1);
      if (text === '' || isRepeatedFinal) return;

      const previousTranscript = getTranscript();
      if (isFinal) finalTexts.push(text);
      interimText = isFinal ? '' : text;
      if (getTranscript() !== previousTranscript) {
        restartPhaseTimer(stopRecognition, STABLE_TRANSCRIPT_MS);
      }
    }

    function handleError(error: ExpoSpeechRecognitionErrorCode): void {
      if (error === 'not-allowed') {
        // iOS may send no 'end' after this error.
        overridingResult = { kind: 'denied' };
        settleResult();
        return;
      }
      if (UNAVAILABLE_ERRORS.includes(error)) {
        overridingResult = { kind: 'unavailable' };
      } else if (!isEnding && !SILENCE_ERRORS.includes(error)) {
        // The utterance was cut off, so "sieben" may be the start of "siebenundvierzig".
        overridingResult = { kind: 'silence' };
      }
      expectEndEvent();
    }

    const subscriptions = [
      recognition.addListener('start', () =>
        restartPhaseTimer(stopRecognition, SILENCE_TIMEOUT_MS),
      ),
      recognition.addListener('result', handleResult),
      recognition.addListener('error', ({ error }) => handleError(error)),
      recognition.addListener('end', settleResult),
    ];
    signal.addEventListener('abort', abortRecognition);

    try {
      recognition.start(RECOGNITION_OPTIONS);
    } catch {
      overridingResult = { kind: 'unavailable' };
      settleResult();
    }
  });
}
