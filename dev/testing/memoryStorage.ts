import type { KeyValueStorage } from '../../src/db/localDatabase';
import type { TokenStorage } from '../../src/services/appServices';

export class MemoryStorage implements KeyValueStorage {
  values = new Map<string, string>();
  /** A write that would take the stored characters past this count is refused. */
  capacity = Infinity;

  getSize(values = this.values) {
    return [...values.values()].reduce((size, text) => size + text.length, 0);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]);
  }

  async multiSet(pairs: [string, string][]) {
    const isLimited = Number.isFinite(this.capacity);
    if (isLimited && this.getSize(new Map([...this.values, ...pairs])) > this.capacity) {
      throw new Error('database or disk is full');
    }
    pairs.forEach(([key, text]) => this.values.set(key, text));
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}

export class MemoryTokenStorage implements TokenStorage {
  token: string | null = null;

  async readToken() {
    return this.token;
  }

  async writeToken(token: string) {
    this.token = token;
  }

  async removeToken() {
    this.token = null;
  }
}
