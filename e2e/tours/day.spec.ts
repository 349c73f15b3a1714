import { expect, test } from '../support/fixtures';
import { refuseRequests } from '../support/refuseRequests';
import { seedSingleDay } from '../support/seededDay';

test('Day summary, Run detail and edits @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, path: await seedSingleDay(user, { durationFactor: 1 }) });
  const { page, t } = phone;
  const altitudeCursor = page.getByRole('slider', { name: t('day.cursor') });
  await expect(altitudeCursor).toBeVisible();
  await phone.captureScreen('day-summary');

  await altitudeCursor.click();
  await phone.captureScreen('day-summary-cursor');

  await phone.toggleSheet();
  await phone.captureScreen('day-summary-runs');

  await page.getByRole('button', { name: /km\/h/ }).nth(2).click();
  await expect(phone.getStat(t('run.slope'))).toBeVisible();
  await phone.captureScreen('day-run');

  await phone.pressButton(t('common.more'));
  await phone.pressButton(t('run.exclude'));
  await phone.captureScreen('day-run-exclude');

  await phone.pressButton(t('run.excludeConfirm'));
  await phone.pressButton(t('day.review.open'));
  await expect(phone.getText(t('day.review.reason.userExcluded'))).toBeVisible();
  await phone.captureScreen('day-review');

  await phone.pressButton(t('day.trim.title'));
  await phone.getButton(t('day.trim.endT.earlier')).click({ clickCount: 15 });
  await phone.captureScreen('day-trim');

  await phone.pressButton(t('common.save'));
  await expect(phone.getText(t('day.review.trimmedTime'))).toBeVisible();
  await phone.pressButton(t('common.more'));
  await phone.pressButton(t('day.delete'));
  await phone.captureScreen('day-delete');
});

test('Day states @check-12', async ({ phone, user }) => {
  const { page, t } = phone;
  const path = await seedSingleDay(user);
  await page.route('**/track', (route) => route.abort());
  await phone.restartApp(`${path}/runs/99`);
  await expect(phone.getText(t('run.missing'))).toBeVisible();
  await phone.captureScreen('day-run-missing');

  await phone.pressButton(t('run.showDay'));
  await expect(phone.getText(t('day.track.offline'))).toBeVisible();
  await phone.captureScreen('day-summary-offline');

  await refuseRequests(page, '/days/*', 413, 'body_too_large');
  await phone.pressButton(t('day.rename'));
  await page.getByRole('textbox').fill('Powder day');
  await phone.pressButton(t('common.save'));
  await expect(phone.getText(t('logbook.backupRefused.tooLarge'))).toBeVisible();
  await phone.captureScreen('day-summary-refused');

  await phone.pressButton(t('common.back'));
  await phone.openTab('logbook');
  await expect(phone.getText(t('logbook.backupRefused.tooLarge'))).toBeVisible();
  await phone.captureScreen('logbook-refused');

  await phone.restartApp('/days/unknown');
  await expect(phone.getText(t('day.deleted'))).toBeVisible();
  await phone.captureScreen('day-deleted');
});
