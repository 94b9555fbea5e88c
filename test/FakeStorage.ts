import type { KeyValueStorage } from '../src/store/documentStorage';

/** In-memory storage that can fail, unlike the mock that AsyncStorage ships. */
export class FakeStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  readonly unreadableKeys = new Set<string>();
  /** Writes and removals beyond this number fail, as on a full disk or after process death. */
  remainingWriteCount = Infinity;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  getItem = async (key: string) => {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`Injected read failure: key=${key}`);
    }
    return this.entries.get(key) ?? null;
  };

  getAllKeys = async () => [...this.entries.keys()];

  setMany = async (entries: Record<string, string>) => {
    await this.beginWrite();
    Object.entries(entries).forEach(([key, text]) => this.entries.set(key, text));
  };

  removeMany = async (keys: string[]) => {
    await this.beginWrite();
    keys.forEach(key => this.entries.delete(key));
  };

  private async beginWrite(): Promise<void> {
    if (this.remainingWriteCount <= 0) {
      throw new Error('Injected write failure');
    }
    this.remainingWriteCount -= 1;
  }
}
