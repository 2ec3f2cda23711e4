import { screen } from '@testing-library/react-native';

import { colours, getPlaceColours } from '../../src/theme/theme';
import { renderTask, solveDictations } from '../playPractice';
import { layOutPad } from '../writeDigits';

describe('acceptance check 7: Help withdrawal', () => {
  it('keeps the place colours for four correct answers in a row', async () => {
    const { speaker } = await renderTask('hear_write', 47, { helpMode: 'auto' });

    await solveDictations(speaker, 4);
    layOutPad();

    expect(screen.getByTestId('place-box-E')).toHaveStyle({ borderColor: getPlaceColours(0).text });
  });

  it('removes them after the fifth', async () => {
    const { speaker } = await renderTask('hear_write', 47, { helpMode: 'auto' });

    await solveDictations(speaker, 5);
    layOutPad();

    expect(screen.getByTestId('place-box-E')).toHaveStyle({ borderColor: colours.text });
  });
});
