import type { AccountContext } from '@data/accountContext';

/** Calls `listener` when the app enters the foreground or the network returns, until sign-out. */
export function subscribeToResume(
  { services, signal }: AccountContext,
  listener: () => void,
): void {
  function handleChange(isActive: boolean): void {
    if (isActive) {
      listener();
    }
  }

  signal.addEventListener('abort', services.device.subscribeToForeground(handleChange));
  signal.addEventListener('abort', services.network.subscribe(handleChange));
}
