import { screen } from '@testing-library/react-native';

import { createRecordingSpeaker } from '../test/createRecordingSpeaker';
import { pressControl, renderApp } from '../test/renderApp';

/** Opens Home while a service that it reads during rendering throws. */
async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const speaker = createRecordingSpeaker();
  await renderApp({ profiles: [{ name: 'Mia' }], services: { speaker } });
  const getAudibility = jest.spyOn(speaker, 'getAudibility').mockImplementation(() => {
    throw new Error('speaker is broken');
  });
  await pressControl('Mia');
  getAudibility.mockRestore();
}

it('shows a friendly screen when rendering throws', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Hoppla!')).toBeOnTheScreen();
});

it('leads from that screen back to the picker', async () => {
  await renderCrashedApp();

  await pressControl('Zurück zum Start');

  expect(screen.getByText('Wer übt heute?')).toBeOnTheScreen();
});
