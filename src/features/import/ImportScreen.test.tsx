import { act, screen, userEvent } from '@testing-library/react-native';

import type { SelectedFile } from '@services/filePicker';
import { createTestPhone } from '@test/createTestPhone';
import { buildDayFile, buildSelectedFile } from '@test/factories/selectedFiles';
import { buildGpxFileFromPointXml } from '@test/factories/trackFiles';
import { renderApp, renderSignedOutApp } from '@test/renderApp';

async function renderFinishedImport(...files: SelectedFile[]) {
  const phone = createTestPhone();
  phone.services.filePicker.selectedFiles = files;
  await renderApp('/import', phone);
  await userEvent.press(screen.getByRole('button', { name: 'Choose files' }));
  await screen.findByText('Import finished');
}

test('a canceled picker leaves the guide on the screen', async () => {
  await renderApp('/import');

  await userEvent.press(screen.getByRole('button', { name: 'Choose files' }));

  expect(screen.getByText('Where to get the files')).toBeOnTheScreen();
});

test('the result of an imported file opens its day', async () => {
  await renderFinishedImport(buildDayFile());

  await userEvent.press(screen.getByRole('button', { name: /Powder day/ }));

  expect(await screen.findByLabelText('Runs: 2')).toBeOnTheScreen();
});

test('a repeated day is shown as already in the logbook', async () => {
  await renderFinishedImport(buildDayFile(), buildDayFile());

  expect(screen.getByText(/Already in your logbook/)).toBeOnTheScreen();
});

test('a refused file shows its cause', async () => {
  await renderFinishedImport(buildSelectedFile('route.gpx', buildGpxFileFromPointXml('', '')));

  expect(screen.getByText('This is a route without times, not a recorded day.')).toBeOnTheScreen();
});

test('an oversized file shows the limits', async () => {
  await renderFinishedImport({ ...buildDayFile(), getSizeBytes: () => 1e9 });

  expect(screen.getByText(/at most 64 MB a track and 512 MB a ZIP/)).toBeOnTheScreen();
});

test('a file opened from another app is imported', async () => {
  const { services } = await renderApp('/logbook');

  act(() => services.filePicker.openFile(buildDayFile()));

  expect(await screen.findByLabelText('New days: 1')).toBeOnTheScreen();
});

test('a file opened while signed out asks for sign-in', async () => {
  const { services } = await renderSignedOutApp('/');

  act(() => services.filePicker.openFile(buildDayFile()));

  expect(await screen.findByText('Sign in, and your file will be imported.')).toBeOnTheScreen();
});

test('a file opened while signed out is imported after sign-in', async () => {
  const { services } = await renderSignedOutApp('/');
  act(() => services.filePicker.openFile(buildDayFile()));

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByLabelText('New days: 1')).toBeOnTheScreen();
});
