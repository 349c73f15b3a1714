import { useServices } from './appContext';
import { useAction } from './useAction';

/** The returned function opens the app's page in the system settings. */
export function useOpenSettings(): () => Promise<void> {
  const { device } = useServices();
  return useAction(() => device.openSettings()).run;
}
