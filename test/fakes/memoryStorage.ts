import type { KeyValueStore } from '@services/keyValueStore';
import type { TokenStore } from '@services/tokenStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}

export class MemoryTokenStore implements TokenStore {
  token: string | null = null;
  isLocked = false;

  async readToken() {
    if (this.isLocked) {
      throw new Error('The keychain is locked');
    }
    return this.token;
  }

  async writeToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}
