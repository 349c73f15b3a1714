import { PLAN_IDS, type Entitlement, type PlanId } from '@core/entitlement/types';
import { MS_PER_DAY } from '@core/time/constants';

import type { InMemoryServer } from './inMemoryServer';
import { HttpError } from './routing';

/** Accepts the tokens of `createFakeBilling`. The result changes subscriptions as a store would. */
export function addBillingRoutes(server: InMemoryServer) {
  const planIdsByUserId = new Map<string, PlanId>();
  const ownerIdsByToken = new Map<string, string>();

  function getEntitlement(userId: string): Entitlement {
    const planId = planIdsByUserId.get(userId);
    const checkedAt = server.clock.getTime();
    return {
      userId,
      pro: planId !== undefined,
      expiresAt: planId ? checkedAt + 30 * MS_PER_DAY : null,
      checkedAt,
      subscription: planId ? { store: 'apple', planId, willRenew: true } : null,
    };
  }

  function grantPro(userId: string, planId: PlanId = 'firnline_pro_yearly') {
    planIdsByUserId.set(userId, planId);
    server.events.publishEvent(userId, 'entitlement');
  }

  function revokePro(userId: string) {
    planIdsByUserId.delete(userId);
    server.events.publishEvent(userId, 'entitlement');
  }

  server.addRoute('get', '/me/entitlement', ({ user }) => getEntitlement(user.id));

  server.addRoute('post', '/me/purchases', async ({ user, readBody }) => {
    const { purchaseToken } = await readBody();
    const planId = PLAN_IDS.find((id) => purchaseToken.startsWith(`${id}:`));
    if (!planId) {
      throw new HttpError(422, 'invalid_purchase');
    }
    if ((ownerIdsByToken.get(purchaseToken) ?? user.id) !== user.id) {
      throw new HttpError(409, 'purchase_owned_by_another_account');
    }
    ownerIdsByToken.set(purchaseToken, user.id);
    grantPro(user.id, planId);
    return getEntitlement(user.id);
  });

  return { grantPro, revokePro };
}
