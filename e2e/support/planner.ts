import { createSeedClient } from '../../dev/seed/seedClient';
import { fetchResort } from '../../dev/seed/uploadDay';
import type { TestUser } from './fixtures';
import type { Phone } from './phone';
import { fetchFeatureCoordinate } from './resort';
import { API_URL } from './urls';

/** Returns the planner's path for the demo resort, and access to its features by name. */
export async function loadPlannerArea(user: TestUser) {
  const { area, features } = await fetchResort(createSeedClient(API_URL, user.token));

  function getFeature(name: string) {
    const feature = features.find(({ properties }) => properties.name === name);
    if (!feature) {
      throw new Error(`No feature has name=${name}`);
    }
    return feature;
  }

  async function pressFeature(phone: Phone, name: string) {
    await phone.pressMap(await fetchFeatureCoordinate(user, name));
  }

  return { path: `/planner/${area.id}`, getFeature, pressFeature };
}

export async function saveRoute(phone: Phone, name: string) {
  await phone.pressButton(phone.t('planner.saveRoute'));
  await phone.page.getByLabel(phone.t('planner.routeName')).fill(name);
  await phone.pressButton(phone.t('common.save'));
}
