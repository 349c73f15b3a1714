import { seedSeasons } from '../../dev/seed/seedSeasons';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { API_URL } from '../support/urls';

async function openSeason(phone: Phone) {
  await phone.getText(phone.t('logbook.seasonTitle', { season: '' })).click();
}

test('Logbook, season, pistes and records @check-12', async ({ openPhone, user }) => {
  await seedSeasons(API_URL, user.token, {
    previousSeasonDayCount: 3,
    durationFactor: 0.3,
    maxDifficulty: 'intermediate',
  });
  const phone = await openPhone({ user, path: '/logbook' });
  await expect(phone.getText('Bluebird day')).toBeVisible();
  await phone.captureScreen('logbook');

  await phone.pressButton(phone.t('records.title'));
  await expect(phone.getText(phone.t('records.bestRuns'))).toBeVisible();
  await phone.captureScreen('records');
  await phone.pressButton(phone.t('common.back'));

  await openSeason(phone);
  const progressBar = phone.page.getByRole('progressbar', { name: phone.t('pistesSkied.title') });
  await expect(progressBar).not.toHaveAttribute('aria-valuenow', '0');
  await phone.captureScreen('season');

  await progressBar.click();
  await expect(phone.getText(phone.t('pistesSkied.remaining'))).toBeVisible();
  await phone.captureScreen('pistes-skied');

  await phone.toggleSheet();
  await phone.captureScreen('pistes-skied-list');

  await phone.getText(phone.t('feature.difficulty.advanced')).click();
  await expect(phone.getButton(phone.t('common.close'))).toBeVisible();
  await phone.captureScreen('pistes-skied-selection');
});

test('Logbook without days @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, path: '/logbook', devSettings: { isAirplaneMode: true } });
  await expect(phone.getText(phone.t('logbook.downloadFailedTitle'))).toBeVisible();
  await phone.captureScreen('logbook-download-failed');

  await phone.setDevSettings({ isAirplaneMode: false });
  await expect(phone.getText(phone.t('logbook.emptyTitle'))).toBeVisible();
  await phone.captureScreen('logbook-empty');

  await openSeason(phone);
  await expect(phone.getText(phone.t('season.emptyTitle'))).toBeVisible();
  await phone.captureScreen('season-empty');
});
