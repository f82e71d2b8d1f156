import type { RepositoryContext } from "./repositoryContext";
import { signals } from "./schema";

export interface SignalRepository {
  countUnsentSignals: () => Promise<number>;
  deleteUnsentSignals: () => Promise<void>;
}

export function createSignalRepository({ database }: RepositoryContext): SignalRepository {
  return {
    countUnsentSignals: () => database.read(async (session) => session.$count(signals)),

    deleteUnsentSignals: () =>
      database.write(async (session) => {
        await session.delete(signals);
      }),
  };
}
