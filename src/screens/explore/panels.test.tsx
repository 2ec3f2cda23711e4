import { act, fireEvent, screen } from '@testing-library/react-native';

import { createScriptedRecognizer } from '../../../dev/createScriptedRecognizer';
import { createSimulatedListener } from '../../../dev/listener/createSimulatedListener';
import { createRecordingSpeaker } from '../../../test/createRecordingSpeaker';
import {
  getNumberCard,
  layOutViews,
  PHONE,
  pressLabel,
  renderExplore,
  SMALL_PHONE,
  typeDigits,
} from '../../../test/explore';
import { advanceTime, pressControl } from '../../../test/renderApp';
import { writeDigits } from '../../../test/writeDigits';
import { EXPLORE_SENTENCES } from '../../domain/speech/sentences/exploreSentences';
import { INPUT_SENTENCES } from '../../domain/speech/sentences/inputSentences';
import type { ListenResult } from '../../services/listener';

const WRITING_TIMEOUT_MS = 2000;

async function renderWithSpeaker(options: Parameters<typeof renderExplore>[0] = {}) {
  const speaker = createRecordingSpeaker();
  await renderExplore({ ...options, services: { speaker, ...options.services } });
  return speaker.playbacks;
}

describe('number card', () => {
  test.each([
    { label: 'Hören', expected: 'siebenundvierzig' },
    { label: 'In Teilen', expected: 'sieben und vierzig' },
    { label: 'vierzig', expected: 'vierzig' },
  ])('"$label" speaks "$expected"', async ({ label, expected }) => {
    const playbacks = await renderWithSpeaker();
    typeDigits('47');

    await pressLabel(label);

    expect(playbacks.at(-1)).toBe(expected);
  });

  test('"sieben" lights its word piece and the cubes, not the rods', async () => {
    await renderExplore();
    typeDigits('47');

    await pressControl('In Teilen');

    expect(screen.getByTestId('lit-word-segment')).toHaveTextContent('sieben');
    expect(screen.getByTestId('lit-material-E')).toBeOnTheScreen();
    expect(screen.queryByTestId('lit-material-Z')).toBeNull();
  });

  test('a tab speaks the instruction of its panel', async () => {
    const playbacks = await renderWithSpeaker({ windowSize: PHONE });

    await pressLabel('Karten');

    expect(playbacks).toEqual([EXPLORE_SENTENCES.buildNumber, EXPLORE_SENTENCES.chooseCards]);
  });
});

describe('digit pad', () => {
  test('the range maximum can be typed', async () => {
    await renderExplore({ range: 1_000_000 });

    typeDigits('1000000');

    expect(getNumberCard()).toEqual({ digits: '1000000', word: 'eine Million' });
  });

  test('a digit beyond the range is refused, with the limit shown and spoken', async () => {
    const playbacks = await renderWithSpeaker();

    typeDigits('473');

    expect(getNumberCard().digits).toBe('47');
    expect(screen.getByText(EXPLORE_SENTENCES.limit100)).toBeOnTheScreen();
    expect(playbacks.at(-1)).toBe(EXPLORE_SENTENCES.limit100);
  });

  test('"Ziffer weg" deletes the last digit', async () => {
    await renderExplore();
    typeDigits('47');

    await pressLabel('Ziffer weg');

    expect(getNumberCard().digits).toBe('4');
  });
});

describe('cards', () => {
  test('40 and 7 show 47', async () => {
    await renderExplore();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Karte 40' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Karte 7' }));

    expect(getNumberCard().digits).toBe('47');
  });

  test('a tap takes the stack apart and speaks its cards', async () => {
    const playbacks = await renderWithSpeaker();
    typeDigits('47');

    await pressLabel('Karten 40 und 7 auseinanderziehen');

    expect(screen.getByLabelText('Karten 40 und 7 übereinanderlegen')).toBeOnTheScreen();
    expect(playbacks.at(-1)).toBe('vierzig und sieben');
  });
});

describe('writing pad', () => {
  test('the recognised number becomes the number', async () => {
    await renderExplore();

    await writeDigits('47');

    expect(getNumberCard().digits).toBe('47');
  });

  test('a change from another panel wipes the ink', async () => {
    await renderExplore();
    await writeDigits('47');
    expect(screen.getByLabelText('Schreibfeld Zehner: 4')).toBeOnTheScreen();

    await pressLabel('Einerwürfel dazulegen');

    expect(screen.queryByLabelText('Schreibfeld Zehner: 4')).toBeNull();
    expect(getNumberCard().digits).toBe('48');
  });

  test('a number beyond the range shows the limit', async () => {
    await renderExplore({ range: 20 });

    await writeDigits('31');
    await advanceTime(WRITING_TIMEOUT_MS);

    expect(screen.getByText(EXPLORE_SENTENCES.limit20)).toBeOnTheScreen();
    expect(Number(getNumberCard().digits)).toBeLessThanOrEqual(20);
  });

  test('unreadable ink asks to write again', async () => {
    await renderExplore({ services: { digitRecognizer: createScriptedRecognizer([[]]) } });

    await writeDigits(' 0');
    await advanceTime(WRITING_TIMEOUT_MS);

    expect(screen.getByText(INPUT_SENTENCES.writeAgain)).toBeOnTheScreen();
  });

  test('an unsure digit is not questioned over another tab', async () => {
    const readings = [0, 6].map((digit) => ({ digit, confidence: 0.45, isMirrored: false }));
    await renderExplore({ services: { digitRecognizer: createScriptedRecognizer([readings]) } });
    await writeDigits(' 0');

    await pressControl('Üben', 'tab');
    await advanceTime(WRITING_TIMEOUT_MS);

    expect(screen.queryByText(INPUT_SENTENCES.whichDigit, { hidden: true })).toBeNull();
  });

  test('an unsure digit becomes the one that the child chooses', async () => {
    const readings = [0, 6].map((digit) => ({ digit, confidence: 0.45, isMirrored: false }));
    await renderExplore({ services: { digitRecognizer: createScriptedRecognizer([readings]) } });
    await writeDigits(' 0');
    await advanceTime(WRITING_TIMEOUT_MS);
    await advanceTime(WRITING_TIMEOUT_MS);

    await pressControl('Ziffer 6');

    expect(getNumberCard().digits).toBe('6');
  });
});

describe('microphone', () => {
  async function speakIntoMicrophone(result: ListenResult) {
    const listener = createSimulatedListener('available');
    const playbacks = await renderWithSpeaker({ services: { listener } });
    typeDigits('5');
    await pressLabel('Zahl sagen');
    await act(async () => listener.finishAttempt(result));
    return playbacks;
  }

  test('the spoken number becomes the number', async () => {
    await speakIntoMicrophone({ kind: 'text', text: 'siebenundvierzig' });

    expect(getNumberCard().digits).toBe('47');
  });

  test.each<{ result: ListenResult; expected: string }>([
    { result: { kind: 'silence' }, expected: INPUT_SENTENCES.heardNothing },
    { result: { kind: 'text', text: 'Waschmaschine' }, expected: INPUT_SENTENCES.heardNoNumber },
    { result: { kind: 'text', text: '347' }, expected: EXPLORE_SENTENCES.limit100 },
    { result: { kind: 'denied' }, expected: EXPLORE_SENTENCES.microphoneOff },
  ])('$result keeps the number and says "$expected"', async ({ result, expected }) => {
    const playbacks = await speakIntoMicrophone(result);

    expect(getNumberCard().digits).toBe('5');
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(playbacks.at(-1)).toBe(expected);
  });

  test.each([
    { micEnabled: false, availability: 'available' },
    { micEnabled: true, availability: 'denied' },
    { micEnabled: true, availability: 'unavailable' },
  ] as const)('there is no button with %o', async ({ micEnabled, availability }) => {
    const listener = createSimulatedListener(availability);
    await renderExplore({ micEnabled, services: { listener } });

    expect(screen.queryByLabelText('Zahl sagen')).toBeNull();
  });
});

describe('Umkehrzahl', () => {
  async function renderComparison(digits: string) {
    await renderExplore();
    await pressLabel('Umkehrzahl');
    typeDigits(digits);
    await layOutViews();
  }

  test('it follows a change', async () => {
    await renderComparison('47');

    await pressLabel('Einerwürfel dazulegen');

    expect(screen.getByLabelText('Zahlenstrahl von 0 bis 100 mit 48 und 84')).toBeOnTheScreen();
  });

  test('40 gives 04, which is "vier"', async () => {
    await renderComparison('40');

    expect(screen.getByLabelText('04')).toBeOnTheScreen();
    expect(screen.getByLabelText('vier')).toBeOnTheScreen();
  });

  test.each([
    { digits: '7', expected: EXPLORE_SENTENCES.singleDigit },
    { digits: '44', expected: EXPLORE_SENTENCES.equalDigits },
  ])('a sentence says why $digits has none', async ({ digits, expected }) => {
    await renderComparison(digits);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('on a short screen it replaces the panel', async () => {
    await renderExplore({ windowSize: SMALL_PHONE });

    await pressLabel('Umkehrzahl');

    expect(screen.getByLabelText(/^Zahlenstrahl/)).toBeOnTheScreen();
    expect(screen.queryByTestId('material-board')).toBeNull();
  });
});
