import type { KeyValueStore } from "@/services/platform/keyValueStore";

const KEY_PREFIX = "secureStore:";

export const browserSecureStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
