import { ApiError } from '@core/errors/requestErrors';

const INVITATION_REFUSALS = ['unknown', 'self', 'used', 'expired', 'revoked'] as const;

/** A permanent refusal: the same code would be refused again. */
export type InvitationRefusal = (typeof INVITATION_REFUSALS)[number];

/** Rethrows `error` unless it is a refusal. */
export function classifyInvitationError(error: unknown): InvitationRefusal {
  const refusal = INVITATION_REFUSALS.find(
    (reason) => error instanceof ApiError && error.code === `invitation_${reason}`,
  );
  if (!refusal) {
    throw error;
  }
  return refusal;
}
