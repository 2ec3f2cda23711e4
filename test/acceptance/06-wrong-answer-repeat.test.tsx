import { answerWithMaterial, getShownNumber, renderTask } from '../playPractice';
import { pressControl } from '../renderApp';

describe('acceptance check 6: Wrong-answer repeat', () => {
  it('shows 63 again in build_material within the next three tasks', async () => {
    await renderTask('build_material', 63);
    await answerWithMaterial(52);

    const nextTargets = [];
    while (nextTargets.length < 3) {
      await pressControl('Weiter');
      nextTargets.push(getShownNumber());
      await answerWithMaterial(getShownNumber());
    }

    expect(nextTargets).toContain(63);
  });
});
