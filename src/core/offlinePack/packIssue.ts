import type { OfflinePack, PackFailure } from './types';

export interface PackIssue {
  cause: PackFailure | 'stale' | 'baseMapMissing' | 'baseMapExpired';
  /** Both start a download. They differ in what the user is told. */
  action: 'retry' | 'update';
}

/** The most severe issue of `pack` that a new download resolves. Null while one is in progress. */
export function getPackIssue({ state, failure, installed }: OfflinePack): PackIssue | null {
  if (failure !== null) {
    return { cause: failure, action: 'retry' };
  }
  if (state !== 'ready' || installed === null) {
    return null;
  }
  if (installed.baseMapStatus === 'failed') {
    return { cause: 'baseMapMissing', action: 'retry' };
  }
  if (installed.baseMapStatus === 'expired') {
    return { cause: 'baseMapExpired', action: 'update' };
  }
  return installed.isStale ? { cause: 'stale', action: 'update' } : null;
}
