export interface RegionCounts {
  geohash5: string;
  healthy: number;
  watch: number;
  treat: number;
  critical: number;
}

export interface RegionListeners {
  onChange: () => void;
  onConnectionChange?: (isConnected: boolean) => void;
}

export interface Api {
  getRegions: (prefixes: string[], signal?: AbortSignal) => Promise<RegionCounts[]>;
  subscribeToRegions: (prefixes: string[], listeners: RegionListeners) => () => void;
}

export function createApi(): Api {
  return { getRegions: async () => [], subscribeToRegions: () => () => {} };
}
