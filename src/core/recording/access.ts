/** `undetermined` means that a request shows the system's prompt. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface LocationAccess {
  isServiceEnabled: boolean;
  isPrecise: boolean;
  foreground: PermissionStatus;
  background: PermissionStatus;
}

export type AccessProblem = 'serviceDisabled' | 'permissionDenied' | 'approximate';

/** A `foreground` feed delivers fixes only while the app is on the screen. */
export type FeedMode = 'background' | 'foreground';

/** Returns what prevents a recording. iOS reports a disabled service as a denied permission too. */
export function getAccessProblem(access: LocationAccess): AccessProblem | null {
  if (!access.isServiceEnabled) {
    return 'serviceDisabled';
  }
  if (access.foreground !== 'granted') {
    return 'permissionDenied';
  }
  return access.isPrecise ? null : 'approximate';
}

export function canWatchPosition(access: LocationAccess): boolean {
  return access.isServiceEnabled && access.foreground === 'granted';
}

export function getFeedMode(access: LocationAccess): FeedMode {
  return access.background === 'granted' ? 'background' : 'foreground';
}
