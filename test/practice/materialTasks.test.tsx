import { screen } from '@testing-library/react-native';

import {
  answerWithButtons,
  answerWithMaterial,
  readStoredTasks,
  renderTask,
} from '../playPractice';

describe('identify_material', () => {
  it('does not speak the number before the check', async () => {
    const { speaker } = await renderTask('identify_material', 63);

    expect(speaker.playbacks.at(-1)).toBe('Welche Zahl liegt hier?');
  });

  it('takes no more digits than there are boxes', async () => {
    const app = await renderTask('identify_material', 63);

    await answerWithButtons(['6', '3', '1']);

    expect(await readStoredTasks(app)).toMatchObject([{ answer: '63' }]);
  });

  it('takes an added zero at level 3', async () => {
    const app = await renderTask('identify_material', 63, { helpMode: 3 });

    await answerWithButtons(['6', '0', '3']);

    expect(await readStoredTasks(app)).toMatchObject([{ errorType: 'zero_misplaced' }]);
  });

  it('removes the last digit on backspace', async () => {
    const app = await renderTask('identify_material', 63);

    await answerWithButtons(['6', '4', 'Letzte Ziffer löschen', '3']);

    expect(await readStoredTasks(app)).toMatchObject([{ answer: '63' }]);
  });
});

describe('build_material', () => {
  it('corrects four cubes for 40 as a reversal', async () => {
    await renderTask('build_material', 40);

    await answerWithMaterial(4);

    expect(screen.getByLabelText('Aus 04 wird 40')).toBeOnTheScreen();
  });

  it('takes a reversal above the range', async () => {
    await renderTask('build_material', 13, { range: 20 });

    await answerWithMaterial(31);

    expect(screen.getByLabelText('Aus 31 wird 13')).toBeOnTheScreen();
  });
});
