import type { RepositoryContext } from "./repositoryContext";
import { signals } from "./schema";

export interface SignalRepository {
  countUnsentSignals: () => Promise<number>;
}

export function createSignalRepository({ database }: RepositoryContext): SignalRepository {
  return {
    countUnsentSignals: () => database.read(async (session) => session.$count(signals)),
  };
}
