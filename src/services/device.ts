import type { Unsubscribe } from './subscription';

export interface DeviceService {
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  isInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens a web page, or the dialer for a `tel:` URL. */
  openUrl(url: string): Promise<void>;
  playHaptic(kind: 'impact' | 'success' | 'warning'): Promise<void>;
}
