import type { AccountContext } from '@data/accountContext';

import type { UserScope } from './types';

export function getUserScope({ services, userId }: AccountContext): UserScope {
  return { executor: services.database, userId };
}

/** Rejects after sign-out, so a late reply cannot recreate the rows of a deleted account. */
export function runUserTransaction<Result>(
  { services, userId, signal }: AccountContext,
  operation: (scope: UserScope) => Promise<Result>,
): Promise<Result> {
  return services.database.runTransaction((executor) => {
    if (signal.aborted) {
      throw new Error(`userId=${userId} is signed out`);
    }
    return operation({ executor, userId });
  });
}
