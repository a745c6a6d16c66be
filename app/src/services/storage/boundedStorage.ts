import AsyncStorage from '@react-native-async-storage/async-storage';

// Android's AsyncStorage holds 6 MB in all and about 2 MB a key, and unsent scores must always find room in it.
export const MAX_TOTAL_CHARACTERS = 1_500_000;
export const MAX_ENTRY_CHARACTERS = 500_000;

export interface BoundedStorage {
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  entries(): Promise<[string, string][]>;
  clear(): Promise<void>;
}

/** The part of AsyncStorage under `prefix`, for what can be fetched again. The longest unwritten entries make room. */
export function createBoundedStorage(prefix: string): BoundedStorage {
  const sizes = new Map<string, number>();

  async function storedKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function removeItem(key: string): Promise<void> {
    sizes.delete(key);
    await AsyncStorage.removeItem(key);
  }

  return {
    removeItem,

    async setItem(key, value) {
      if (value.length > MAX_ENTRY_CHARACTERS) return removeItem(key);
      sizes.delete(key);
      sizes.set(key, value.length);
      let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
      const evicted: Promise<void>[] = [];
      for (const [oldest, size] of sizes) {
        if (total <= MAX_TOTAL_CHARACTERS) break;
        total -= size;
        evicted.push(removeItem(oldest));
      }
      await Promise.all([...evicted, AsyncStorage.setItem(key, value)]);
    },

    async entries() {
      const stored = await AsyncStorage.multiGet(await storedKeys());
      const entries = stored.map(([key, value]): [string, string] => [key, value ?? '']);
      for (const [key, value] of entries) sizes.set(key, value.length);
      return entries;
    },

    async clear() {
      sizes.clear();
      await AsyncStorage.multiRemove(await storedKeys());
    },
  };
}
