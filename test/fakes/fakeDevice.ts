import { createStore } from 'zustand/vanilla';

import type { DeviceService } from '@services/device';

export class FakeDevice implements DeviceService {
  private readonly foregroundStore = createStore<boolean>(() => true);

  appVersion = '1.0.0';
  languageTags = ['en-GB'];
  openedUrls: string[] = [];
  settingsOpenCount = 0;
  playedHaptics: string[] = [];

  getLanguageTags = () => this.languageTags;
  isInForeground = this.foregroundStore.getState;
  subscribeToForeground = this.foregroundStore.subscribe;
  setInForeground = (isInForeground: boolean) => this.foregroundStore.setState(isInForeground);

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async playHaptic(kind: string) {
    this.playedHaptics.push(kind);
  }
}
