import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { answerByWriting, renderTask } from '../playPractice';
import { advanceTime, pressControl } from '../renderApp';

async function writeReversal() {
  const app = await renderTask('hear_write', 47);
  await answerByWriting('74');
  return app;
}

function getDigitLeft(digit: number) {
  const element = screen.getByTestId(`moving-digit-${digit}`);
  return (
    StyleSheet.flatten(element.props.style).left + getAnimatedStyle(element).transform[0].translateX
  );
}

describe('acceptance check 5: Reversal correction', () => {
  it('offers no retry', async () => {
    await writeReversal();

    expect(screen.getByText('Zahlendreher')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Prüfen' })).toBeNull();
  });

  it('moves each digit into the box of the other', async () => {
    await writeReversal();
    const [tensLeft, unitsLeft] = [getDigitLeft(7), getDigitLeft(4)];
    expect(tensLeft).toBeLessThan(unitsLeft);

    await advanceTime(2500);

    expect(getDigitLeft(4)).toBeCloseTo(tensLeft);
    expect(getDigitLeft(7)).toBeCloseTo(unitsLeft);
  });

  it('plays the split word, the cards and the whole word', async () => {
    const { speaker } = await writeReversal();

    expect(speaker.playbacks.at(-1)).toBe(
      'Die Ziffern tauschen die Plätze. sieben und vierzig vierzig und sieben siebenundvierzig',
    );
  });

  it('continues with the contrast task 47/74', async () => {
    await writeReversal();

    await pressControl('Weiter');

    expect(screen.getByLabelText('siebenundvierzig')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ziffern 4, 7' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ziffern 7, 4' })).toBeOnTheScreen();
  });
});
