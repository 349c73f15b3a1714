import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { recordDay } from '../support/recording';
import { findUntranslatedTexts } from '../support/translations';

async function saveField(phone: Phone, label: string, text: string) {
  await phone.page.getByLabel(label).fill(text);
  await phone.pressButton('Save');
  await expect(phone.getButton('Save')).toBeHidden();
}

async function listEventDetails(phone: Phone, eventType: string) {
  const { events } = await phone.getDevSettings();
  return events.filter(({ type }) => type === eventType).map(({ detail }) => detail);
}

test('editing only the name keeps the weight @check-06', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, path: '/profile' });
  await saveField(phone, 'Body weight', '72');

  await saveField(phone, 'Display name', 'Ibex');
  await phone.restartApp('/profile');

  await expect(phone.page.getByLabel('Display name')).toHaveValue('Ibex');
  await expect(phone.page.getByLabel('Body weight')).toHaveValue('72');
});

test('finishing a day writes one workout and requests no read @check-11', async ({
  openPhone,
  user,
}) => {
  const phone = await openPhone({ user, path: '/profile' });
  await saveField(phone, 'Body weight', '72');
  await phone.page.getByRole('switch').last().click();
  await expect(phone.page.getByRole('switch').last()).toBeChecked();
  await phone.openTab('map');

  await recordDay(phone);

  await expect.poll(() => listEventDetails(phone, 'workout')).toHaveLength(1);
  const workout = JSON.parse(String((await listEventDetails(phone, 'workout'))[0]));
  expect(workout.distanceM).toBeGreaterThan(900);
  expect(workout.energyKcal).toBeGreaterThan(0);
  expect(new Set(await listEventDetails(phone, 'healthPermissionRequest'))).toEqual(
    new Set(['write']),
  );
});

test('selecting Croatian translates every tab @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, path: '/profile' });

  await phone.pressButton(/^Language/);
  await phone.page.getByRole('radio', { name: 'Hrvatski' }).click();

  await expect(phone.page.getByLabel('Tjelesna težina')).toBeVisible();
  for (const name of ['Karta', 'Dnevnik', 'Prijatelji', 'Profil']) {
    await phone.page.getByRole('tab', { name }).click();
    expect(await findUntranslatedTexts(phone.page, 'hr'), name).toEqual([]);
  }
});
