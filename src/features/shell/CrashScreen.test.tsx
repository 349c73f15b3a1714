import { act, screen } from '@testing-library/react-native';

import { receiveFixes } from '@test/fixtures/recording';
import { buildDayPoints } from '@test/fixtures/sync';
import { pressButton } from '@test/pressButton';
import { renderApp } from '@test/renderApp';

const POINTS = buildDayPoints();

afterEach(() => jest.restoreAllMocks());

/** A change of language renders the layout, which then reads the failing device service. */
async function crashDuringRecording() {
  const app = await renderApp('/');
  await pressButton('Record');
  await screen.findByRole('button', { name: 'Pause' });
  jest.spyOn(console, 'error').mockImplementation();
  const failingMethod = jest
    .spyOn(app.services.device, 'getLanguageTags')
    .mockImplementation(() => {
      throw new Error('Render failed');
    });
  await act(() => app.appState.settingsStore.setState({ language: 'de' }));
  await screen.findByText(/Your ski days are safe/);
  failingMethod.mockRestore();
  return app;
}

test('a recording keeps storing fixes after a screen crashes', async () => {
  const { account, services } = await crashDuringRecording();

  await act(() => receiveFixes(services, POINTS));

  expect(await account.activeDayStore.getState().readPoints()).toHaveLength(POINTS.length);
});

test('Retry returns to the running recording', async () => {
  await crashDuringRecording();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /^(Pause|Open recording)$/ })).toBeOnTheScreen();
});
