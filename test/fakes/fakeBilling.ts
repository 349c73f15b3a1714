import { createBillingStandIn, type SimulatedBillingOutcome } from '../../dev/standIns/billing';

/** A `BillingFactory` on the simulated store, with a setter for its outcome. */
export function createFakeBilling(services: Parameters<typeof createBillingStandIn>[0]) {
  let currentOutcome: SimulatedBillingOutcome = 'success';
  return Object.assign(
    createBillingStandIn(services, () => currentOutcome),
    {
      setOutcome(outcome: SimulatedBillingOutcome) {
        currentOutcome = outcome;
      },
    },
  );
}
