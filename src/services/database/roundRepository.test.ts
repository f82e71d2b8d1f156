import { createDraft } from "@/domain/checkDraft";
import { Severity } from "@/domain/severity";
import { createCheck, createPlant } from "@test/factories";
import { createFakePlatform } from "@test/fakes/fakePlatform";

import { createAppServices } from "../appServices";

const { Healthy, Watch, Treat } = Severity;

async function startRound() {
  const services = await createAppServices(createFakePlatform());
  const firstId = await createPlant(services);
  const secondId = await createPlant(services);
  await services.rounds.startRound([firstId, secondId], "Bed 1");
  const listStatuses = async () =>
    (await services.rounds.getRound())?.visits.map(({ status }) => status);
  return { services, rounds: services.rounds, firstId, secondId, listStatuses };
}

test("saving a check completes its visit, with no further write", async () => {
  const { services, firstId, listStatuses } = await startRound();

  await createCheck(services, firstId);

  expect(await listStatuses()).toEqual(["checked", "pending"]);
});

test("deleting that check makes the visit pending again", async () => {
  const { services, firstId, listStatuses } = await startRound();
  const checkId = await createCheck(services, firstId);

  await services.checks.deleteCheck(checkId);

  expect(await listStatuses()).toEqual(["pending", "pending"]);
});

test("a skipped plant that gets a single check counts as checked", async () => {
  const { services, rounds, firstId, secondId, listStatuses } = await startRound();
  await rounds.skipVisits([firstId, secondId]);

  await createCheck(services, secondId);

  expect(await listStatuses()).toEqual(["skipped", "checked"]);
});

test("a round whose first plant has a draft is not unused", async () => {
  const { services, rounds, firstId, listStatuses } = await startRound();
  await services.drafts.saveDraft(createDraft("draft", firstId, 1000));

  await rounds.deleteUnusedRound();

  expect(await listStatuses()).toEqual(["pending", "pending"]);
});

test("a new round replaces the stored one", async () => {
  const { services, rounds, firstId } = await startRound();
  await createCheck(services, firstId);

  await rounds.startRound([firstId], null);

  expect(await rounds.getRound()).toMatchObject({
    locationLabel: null,
    visits: [{ plantId: firstId, status: "pending" }],
  });
});

test("a round's check is compared with the latest live check before it", async () => {
  const { services, rounds, firstId, secondId } = await startRound();
  await createCheck(services, firstId, { checkedAt: 1000 });
  await createCheck(services, firstId, { checkedAt: 2000, leaves: [Treat, Watch, Healthy] });
  await services.checks.deleteCheck(await createCheck(services, firstId, { checkedAt: 3000 }));
  await createCheck(services, firstId);
  await createCheck(services, secondId);

  const checks = await rounds.listRoundChecks();

  expect(checks.map(({ previousRating }) => previousRating)).toEqual([
    { status: Treat, leaf1: Treat, leaf2: Watch, leaf3: Healthy },
    null,
  ]);
});
