import { and, desc, eq, inArray, isNotNull, isNull, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";

import type { Round, VisitStatus } from "@/domain/round";
import type { RoundCheck } from "@/domain/roundSummary";

import type { Session } from "./database";
import type { RepositoryContext } from "./repositoryContext";
import { checks, drafts, rounds, roundVisits } from "./schema";

/** At most one round is stored. It stays on this phone. */
export interface RoundRepository {
  /** Replaces the stored round by one that visits `plantIds` in order. */
  startRound: (plantIds: string[], locationLabel: string | null) => Promise<void>;
  /** A visit whose check has been deleted is pending again. */
  getRound: () => Promise<Round | null>;
  skipVisits: (plantIds: string[]) => Promise<void>;
  reopenSkippedVisits: () => Promise<void>;
  /** In the round's order. */
  listRoundChecks: () => Promise<RoundCheck[]>;
  deleteRound: () => Promise<void>;
  /** Deletes the round if it has no completed visit, and its first plant no draft. */
  deleteUnusedRound: () => Promise<void>;
}

const MATCH_LIVE_CHECK = and(eq(checks.id, roundVisits.checkId), isNull(checks.deletedAt));

/** Runs in the transaction that saves the check, so that a kill cannot separate the two. */
export async function completeVisit(
  session: Session,
  plantId: string,
  checkId: string,
): Promise<void> {
  await session.update(roundVisits).set({ checkId }).where(eq(roundVisits.plantId, plantId));
}

async function deleteRoundRows(session: Session): Promise<void> {
  await session.delete(roundVisits);
  await session.delete(rounds);
}

async function isRoundUsed(session: Session): Promise<boolean> {
  const draftPlantIds = session.select({ plantId: drafts.plantId }).from(drafts);
  const usedVisitCount = await session.$count(
    roundVisits,
    or(
      isNotNull(roundVisits.checkId),
      eq(roundVisits.isSkipped, true),
      and(eq(roundVisits.visitIndex, 0), inArray(roundVisits.plantId, draftPlantIds)),
    ),
  );
  return usedVisitCount > 0;
}

async function selectRound(session: Session): Promise<Round | null> {
  const [round] = await session
    .select({ locationLabel: rounds.locationLabel, startedAt: rounds.startedAt })
    .from(rounds);
  if (!round) return null;
  const visits = await session
    .select({
      plantId: roundVisits.plantId,
      status: sql<VisitStatus>`case
        when ${checks.id} is not null then 'checked'
        when ${roundVisits.isSkipped} then 'skipped'
        else 'pending' end`,
    })
    .from(roundVisits)
    .leftJoin(checks, MATCH_LIVE_CHECK)
    .orderBy(roundVisits.visitIndex);
  return { ...round, visits };
}

function selectRoundChecks(session: Session): Promise<RoundCheck[]> {
  const earlier = alias(checks, "earlier_check");
  const previous = alias(checks, "previous_check");
  const previousCheckId = session
    .select({ id: earlier.id })
    .from(earlier)
    .where(
      and(
        eq(earlier.plantId, checks.plantId),
        isNull(earlier.deletedAt),
        sql`(${earlier.checkedAt}, ${earlier.id}) < (${checks.checkedAt}, ${checks.id})`,
      ),
    )
    .orderBy(desc(earlier.checkedAt), desc(earlier.id))
    .limit(1);
  const pickRating = <Table extends typeof checks | typeof previous>(
    table: Table,
  ): Pick<Table, "status" | "leaf1" | "leaf2" | "leaf3"> => {
    const { status, leaf1, leaf2, leaf3 } = table;
    return { status, leaf1, leaf2, leaf3 };
  };
  return session
    .select({
      checkId: checks.id,
      plantId: checks.plantId,
      geohash: checks.geohash,
      rating: pickRating(checks),
      previousRating: pickRating(previous),
    })
    .from(roundVisits)
    .innerJoin(checks, MATCH_LIVE_CHECK)
    .leftJoin(previous, eq(previous.id, previousCheckId))
    .orderBy(roundVisits.visitIndex);
}

export function createRoundRepository({ database, clock }: RepositoryContext): RoundRepository {
  return {
    startRound: (plantIds, locationLabel) =>
      database.write(async (session) => {
        await deleteRoundRows(session);
        await session.insert(rounds).values({ locationLabel, startedAt: clock.getTime() });
        await session
          .insert(roundVisits)
          .values(plantIds.map((plantId, visitIndex) => ({ plantId, visitIndex })));
      }),

    getRound: () => database.read(selectRound),

    skipVisits: (plantIds) =>
      database.write(async (session) => {
        await session
          .update(roundVisits)
          .set({ isSkipped: true })
          .where(inArray(roundVisits.plantId, plantIds));
      }),

    reopenSkippedVisits: () =>
      database.write(async (session) => {
        await session.update(roundVisits).set({ isSkipped: false });
      }),

    listRoundChecks: () => database.read(selectRoundChecks),

    deleteRound: () => database.write(deleteRoundRows),

    deleteUnusedRound: () =>
      database.write(async (session) => {
        if (!(await isRoundUsed(session))) await deleteRoundRows(session);
      }),
  };
}
