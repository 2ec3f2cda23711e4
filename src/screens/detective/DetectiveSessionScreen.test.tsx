import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/renderApp';
import { renderDetectivePair } from '../../../test/renderDetective';

describe('a Detective question', () => {
  it('speaks the instruction and the word, but not the number', async () => {
    const { speaker } = await renderDetectivePair(40, 14);

    expect(speaker.playbacks.at(-1)).toMatch(/^Passen Zahl und Wort\? .* Kreuz\. vierzehn$/);
  });

  it('repeats the word on request', async () => {
    const { speaker } = await renderDetectivePair(40, 14);

    await pressControl('Wort anhören');

    expect(speaker.playbacks.at(-1)).toBe('vierzehn');
  });
});

describe('the Detective feedback', () => {
  it('names a missed trap', async () => {
    await renderDetectivePair(47, 74);

    await pressControl('passt');

    expect(screen.getByText('Das war eine Falle.')).toBeOnTheScreen();
    expect(screen.getByText('Zahlendreher:')).toBeOnTheScreen();
  });

  it.each(['passt', 'passt nicht'])('shows both numbers of a trap after "%s"', async (label) => {
    await renderDetectivePair(47, 74);

    await pressControl(label);

    expect(screen.getByRole('button', { name: '47 anhören' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '74 anhören' })).toBeOnTheScreen();
  });

  it('says that a rejected match does match', async () => {
    await renderDetectivePair(47, 47);

    await pressControl('passt nicht');

    expect(screen.getByText('Doch, das passt.')).toBeOnTheScreen();
  });
});
