import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestPhone } from '@test/createTestPhone';
import { pressButton } from '@test/pressButton';
import { renderApp } from '@test/renderApp';

/** The gated action opens the screen titled "Download an area". */
async function openPaywallFromGate() {
  const app = await renderApp('/offline-maps');
  await pressButton(/Download an area/);
  return app;
}

function findGatedScreen() {
  return screen.findByRole('heading', { name: 'Download an area' });
}

test('shows the store prices with the yearly plan selected', async () => {
  await renderApp('/paywall');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Yearly€2.08 a month€24.99/,
  );
  expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Monthly.*€5.99/);
});

test('purchases the selected plan', async () => {
  const { account } = await renderApp('/paywall');

  await userEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  await pressButton('Purchase');

  await screen.findByText('Firnline Pro is active.');
  expect(account.entitlementStore.getState().entitlement?.subscription?.planId).toBe(
    'firnline_pro_monthly',
  );
});

test('the gated action continues after a purchase', async () => {
  await openPaywallFromGate();

  await pressButton('Purchase');

  expect(await findGatedScreen()).toBeOnTheScreen();
});

test('the gated action continues after restoring an unverified purchase', async () => {
  const { server } = await openPaywallFromGate();
  server.failures.add('unreachable', { pattern: /purchases/, count: 1 });
  await pressButton('Purchase');
  await screen.findByText(/can’t confirm it yet/);

  await pressButton('Restore');

  expect(await findGatedScreen()).toBeOnTheScreen();
});

test('the gated action continues when a pending payment is approved', async () => {
  const { billingData, services, user } = await openPaywallFromGate();
  services.billing.setOutcome('pending');
  await pressButton('Purchase');

  await act(async () => billingData.grantPro(user.id));

  expect(await findGatedScreen()).toBeOnTheScreen();
});

test('closing the paywall discards the gated action', async () => {
  const { account } = await openPaywallFromGate();

  await pressButton('Close');

  expect(account.entitlementStore.getState().deferredAction).toBeNull();
});

test.each([
  ['canceled', /Nothing was charged/],
  ['refused', /was declined/],
  ['pending', /awaits approval/],
  ['noPlans', /store can’t be reached/],
] as const)('stays open and explains the store outcome %s', async (outcome, expectedMessage) => {
  const { services } = await renderApp('/paywall');
  services.billing.setOutcome(outcome);

  await pressButton('Purchase');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderApp('/paywall');

  await pressButton('Restore');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('says when the subscription belongs to another account', async () => {
  const { server } = await renderApp('/paywall');
  server.failures.add({ status: 409, code: 'purchase_owned_by_another_account' });

  await pressButton('Purchase');

  expect(await screen.findByText(/another Firnline account/)).toBeOnTheScreen();
});

test('offers no purchase when the store has no plans', async () => {
  const phone = createTestPhone();
  phone.services.billing.setOutcome('noPlans');

  await renderApp('/paywall', phone);

  expect(screen.getByText(/offers no plans/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
});

test('loads the prices when the network returns', async () => {
  const { services } = await renderApp('/paywall');
  await act(async () => services.network.setOnline(false));
  await screen.findByText(/Prices can’t be loaded/);

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('€24.99')).toBeOnTheScreen();
});

test('does not sell the satellite view when the server has no imagery', async () => {
  await renderApp('/paywall');

  expect(screen.getByText('Route planner')).toBeOnTheScreen();
  expect(screen.queryByText('Satellite view')).toBeNull();
});

test('sells the satellite view when the server has imagery', async () => {
  const phone = createTestPhone();
  phone.areaData.mapLayers.satellite = phone.areaData.mapLayers.standard;

  await renderApp('/paywall', phone);

  expect(await screen.findByText('Satellite view')).toBeOnTheScreen();
});

test.each(['Terms', 'Privacy'])('links to %s', async (name) => {
  await renderApp('/paywall');

  await userEvent.press(screen.getByRole('link', { name }));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
