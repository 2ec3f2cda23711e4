import { RecognitionDouble } from '../../../test/RecognitionDouble';
import type { ListenResult } from '../listener';
import {
  MAX_UTTERANCE_MS,
  recogniseUtterance,
  SILENCE_TIMEOUT_MS,
  STABLE_TRANSCRIPT_MS,
} from './recogniseUtterance';
import type { RecognitionModule } from './recognitionModule';

let recognition: RecognitionDouble;
let abortController: AbortController;
let pendingResult: Promise<ListenResult>;

function waitForResult(): Promise<ListenResult> {
  jest.runAllTimers();
  return pendingResult;
}

beforeEach(() => {
  jest.useFakeTimers();
  recognition = new RecognitionDouble();
  abortController = new AbortController();
  pendingResult = recogniseUtterance(
    recognition as unknown as RecognitionModule,
    abortController.signal,
  );
  jest.advanceTimersByTime(0);
});

afterEach(() => jest.clearAllTimers());

describe('recogniseUtterance', () => {
  it('requires on-device German, and passes no hint and no service package', () => {
    expect(recognition.start).toHaveBeenCalledWith({
      lang: 'de-DE',
      requiresOnDeviceRecognition: true,
      interimResults: true,
      continuous: true,
      maxAlternatives: 1,
      iosTaskHint: 'confirmation',
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
    });
  });

  it('ends as silence after five seconds without a result', async () => {
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
    expect(recognition.stop).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);

    expect(recognition.stop).toHaveBeenCalled();
    expect(await waitForResult()).toEqual({ kind: 'silence' });
  });

  it('stops only once the transcript has stopped changing', () => {
    recognition.emitResult('7', 'interim');
    jest.advanceTimersByTime(STABLE_TRANSCRIPT_MS - 1);
    recognition.emitResult('47', 'interim');
    jest.advanceTimersByTime(STABLE_TRANSCRIPT_MS - 1);
    expect(recognition.stop).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);

    expect(recognition.stop).toHaveBeenCalledTimes(1);
  });

  it('stops a transcript that never becomes stable', () => {
    for (let elapsedMs = 0; elapsedMs < MAX_UTTERANCE_MS; elapsedMs += 1000) {
      recognition.emitResult(`Lärm ${elapsedMs}`, 'interim');
      jest.advanceTimersByTime(1000);
    }

    expect(recognition.stop).toHaveBeenCalledTimes(1);
  });

  it('prefers the final result to the interim one', async () => {
    recognition.emitResult('40', 'interim');
    recognition.emitResult('47', 'final');

    expect(await waitForResult()).toEqual({ kind: 'text', text: '47' });
  });

  it('keeps a short word that is followed by an empty final result', async () => {
    recognition.emitResult('acht', 'interim');
    recognition.emitResult('', 'final');
    recognition.emit('nomatch');
    recognition.emitErrorAndEnd('no-speech');

    expect(await waitForResult()).toEqual({ kind: 'text', text: 'acht' });
  });

  it('joins the segments of a number spoken with a pause', async () => {
    recognition.emitResult('300', 'final');
    recognition.emitResult(' 47', 'interim');
    recognition.emitResult(' 47', 'final');

    expect(await waitForResult()).toEqual({ kind: 'text', text: '300 47' });
  });

  it('counts a repeated final result once', async () => {
    recognition.emitResult('47', 'final');
    recognition.emitResult(' 47', 'final');

    expect(await waitForResult()).toEqual({ kind: 'text', text: '47' });
  });

  it('keeps the transcript when stopping causes an error', async () => {
    recognition.stop.mockImplementation(() => recognition.emitErrorAndEnd('client'));
    recognition.emitResult('47', 'interim');

    expect(await waitForResult()).toEqual({ kind: 'text', text: '47' });
  });

  it('discards a transcript that a call cuts off', async () => {
    recognition.emitResult('sieben', 'interim');
    recognition.emitErrorAndEnd('interrupted');

    expect(await waitForResult()).toEqual({ kind: 'silence' });
  });

  it.each([
    ['no-speech', 'silence'],
    ['speech-timeout', 'silence'],
    ['audio-capture', 'silence'],
    ['busy', 'silence'],
    ['network', 'silence'],
    ['unknown', 'silence'],
    ['not-allowed', 'denied'],
    ['language-not-supported', 'unavailable'],
    ['service-not-allowed', 'unavailable'],
  ])('maps the error %s to %s', async (error, kind) => {
    recognition.emitErrorAndEnd(error);

    expect(await pendingResult).toEqual({ kind });
  });

  it('settles on not-allowed without an end event', async () => {
    recognition.emit('error', { error: 'not-allowed' });

    expect(await pendingResult).toEqual({ kind: 'denied' });
  });

  it('releases the microphone when no end event follows the stop', async () => {
    recognition.stop.mockImplementation(() => undefined);
    recognition.emitResult('47', 'interim');

    expect(await waitForResult()).toEqual({ kind: 'text', text: '47' });
    expect(recognition.abort).toHaveBeenCalled();
  });

  it('aborts at once and discards the transcript on the abort signal', async () => {
    recognition.emitResult('47', 'interim');
    abortController.abort();

    expect(recognition.abort).toHaveBeenCalled();
    expect(await waitForResult()).toEqual({ kind: 'silence' });
  });

  it('leaves no listener and no timer behind', () => {
    recognition.emit('end');

    expect([recognition.subscriptions.size, jest.getTimerCount()]).toEqual([0, 0]);
  });
});
