import { fireEvent, screen } from '@testing-library/react-native';

import {
  countVisibleGhosts,
  dragPiece,
  getNumberCard,
  layOutViews,
  longPressColumn,
  OFF_BOARD,
  ON_BOARD,
  pressLabel,
  renderExplore,
  startDrag,
  typeDigits,
} from '../../../test/explore';
import { openProfile, passAdultGate } from '../../../test/passAdultGate';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { formatNumberWord } from '../../domain/numbers/numberWord';
import { PLACE_VALUE_LABELS } from '../../domain/numbers/placeValue';
import { createSeededRandom, drawElement, drawInteger } from '../../domain/random';

const OPERATION_COUNT = 60;

async function lowerRangeTo20(): Promise<void> {
  await pressControl('Erwachsene', 'tab');
  await passAdultGate();
  await openProfile('Mia');
  await pressControl('Einstellungen', 'radio');
  await pressControl('20', 'radio');
  await pressControl('Zurück');
  await pressControl('Zurück');
  await layOutViews();
}

function listNumbersInLabel(view: { props: Record<string, unknown> }): number[] {
  const label = String(view.props['aria-label'] ?? view.props.accessibilityLabel);
  return (label.replaceAll('\u202F', '').match(/\d+/g) ?? []).map(Number);
}

function getBoardValue(): number {
  return PLACE_VALUE_LABELS.reduce((sum, label, placeValue) => {
    const column = screen.queryByTestId(`column-${label}`);
    const [count = 0] = column ? listNumbersInLabel(column) : [];
    return sum + count * 10 ** placeValue;
  }, 0);
}

function getCardsValue(): number {
  const stack = screen.getByLabelText(/^Karten? .* (anhören|auseinanderziehen)$/);
  return listNumbersInLabel(stack).reduce((sum, cardValue) => sum + cardValue);
}

test('lowering the range leaves no number above it', async () => {
  await renderExplore();
  typeDigits('47');

  await lowerRangeTo20();

  expect(getNumberCard().digits).toBe('0');
});

test('changing the range during a drag leaves no piece behind', async () => {
  await renderExplore();
  typeDigits('47');
  const drag = await startDrag('supply-Z');

  await lowerRangeTo20();
  await drag.releaseAt(ON_BOARD);

  expect([getNumberCard().digits, getBoardValue(), countVisibleGhosts('Z')]).toEqual(['0', 0, 0]);
});

test('the next child starts at 0', async () => {
  await renderApp({ profiles: [{ name: 'Mia' }, { name: 'Ben', range: 20 }] });
  await pressControl('Mia');
  await layOutViews();
  for (let count = 0; count < 3; count++) await pressLabel('Zehnerstange dazulegen');
  expect(getNumberCard().digits).toBe('30');

  await pressControl('Mia, Kind wechseln');
  await pressControl('Ben');

  expect(getNumberCard().digits).toBe('0');
});

test('after seeded random input on the screen all panels agree, within the range', async () => {
  const random = createSeededRandom(1);
  const drawLabel = () => drawElement(random, ['E', 'Z']);
  const operations = [
    async () => typeDigits(String(drawInteger(random, 0, 9))),
    () => pressLabel('Ziffer weg'),
    async () => fireEvent.press(drawElement(random, screen.getAllByRole('checkbox'))),
    () => dragPiece(`supply-${drawLabel()}`, ON_BOARD),
    () => dragPiece(`column-${drawLabel()}`, OFF_BOARD),
    () => longPressColumn('Z'),
  ];
  await renderExplore();
  const values = new Set<number>();

  for (let step = 0; step < OPERATION_COUNT; step++) {
    await drawElement(random, operations)();
    await advanceTime(drawElement(random, [0, 0, 300]));

    const { digits, word } = getNumberCard();
    const value = Number(digits);
    expect([word, getBoardValue(), getCardsValue()]).toEqual([
      formatNumberWord(value),
      value,
      value,
    ]);
    values.add(value);
  }

  expect(Math.max(...values)).toBeLessThanOrEqual(100);
  expect(values.size).toBeGreaterThan(10);
});
