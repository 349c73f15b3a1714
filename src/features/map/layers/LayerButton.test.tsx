import { screen, userEvent } from '@testing-library/react-native';

import { createTestPhone } from '@test/createTestPhone';
import { buildArea } from '@test/factories/areas';
import { renderApp } from '@test/renderApp';

function createPhoneWithImagery() {
  const phone = createTestPhone();
  phone.areaData.mapLayers.satellite = {
    urlTemplate: 'https://imagery.firnline.test/{z}/{x}/{y}.jpg',
    maxZoom: 18,
    attribution: '© Test Imagery',
    attributionUrl: null,
    logoUrl: null,
  };
  return phone;
}

async function openLayerDialog(phone = createTestPhone()) {
  await renderApp('/', phone);
  await userEvent.press(screen.getByRole('button', { name: 'Map layers' }));
}

test('a Pro user switches to satellite', async () => {
  const phone = createPhoneWithImagery();
  phone.billingData.grantPro(phone.user.id);
  await openLayerDialog(phone);

  await userEvent.press(screen.getByRole('radio', { name: 'Satellite' }));

  expect(await screen.findByText('© Test Imagery ·')).toBeOnTheScreen();
});

test('a free user gets satellite after a purchase', async () => {
  await openLayerDialog(createPhoneWithImagery());

  await userEvent.press(screen.getByRole('radio', { name: 'Satellite' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Purchase' }));

  expect(await screen.findByText('© Test Imagery ·')).toBeOnTheScreen();
});

test('satellite is disabled when the server has no imagery', async () => {
  await openLayerDialog();

  expect(screen.getByRole('radio', { name: 'Satellite' })).toBeDisabled();
  expect(screen.getByText('Satellite view is unavailable.')).toBeOnTheScreen();
});

test.each([
  ['europe', 'Novice'],
  ['north_america', 'Novice / Easy'],
] as const)('the legend for %s labels green as "%s"', async (difficultyConvention, label) => {
  const phone = createTestPhone();
  phone.areaData.addArea(buildArea({ difficultyConvention }));

  await openLayerDialog(phone);

  expect(screen.getByText(label)).toBeOnTheScreen();
});
