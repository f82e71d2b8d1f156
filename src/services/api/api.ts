import type { RegionCounts } from "./apiTypes";
import { createEndpoints } from "./endpoints";
import { subscribeToRegions, type LiveContext, type RegionListeners } from "./liveRegions";
import type { Transport } from "./transport";

export type { RegionCounts, RegionListeners };

/** The requests that screens make. Everything else goes through the sync engine. */
export interface Api {
  /** Rejects with an `ApiError`. */
  getRegions: (prefixes: string[], signal?: AbortSignal) => Promise<RegionCounts[]>;
  /** Returns the function that closes the socket. */
  subscribeToRegions: (prefixes: string[], listeners: RegionListeners) => () => void;
}

export function createApi(context: LiveContext & { transport: Transport }): Api {
  return {
    getRegions: (prefixes, signal) =>
      context.authenticator.authorize(({ accessToken }) =>
        createEndpoints(context.transport, { accessToken, signal }).getRegions(prefixes),
      ),
    subscribeToRegions: (prefixes, listeners) => subscribeToRegions(context, prefixes, listeners),
  };
}
