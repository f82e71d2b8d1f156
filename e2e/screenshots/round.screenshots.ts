import type { Page } from "@playwright/test";

import type { PlantSeed } from "@dev/demo/plantSeed";

import { pressButton, rateLeaves, selectSeverity } from "../support/checkSteps";
import { addPlant } from "../support/gardenSteps";
import { prepareRemoteChange } from "../support/remoteDeletion";
import { pressSaveInRound, saveHealthyPlant, startBedRound } from "../support/roundSteps";
import { expect, test } from "../support/screenshotTest";

const LONG_LABEL = "The raised bed behind the greenhouse, by the water butt";
const LONG_NAMES: PlantSeed[] = [1, 2].map((number) => ({
  name: `Grandmother's striped beefsteak tomato from saved seed ${number}`,
  locationLabel: LONG_LABEL,
}));

function waitForCamera(page: Page) {
  return expect(page.getByRole("button", { name: "Take photo" })).toBeEnabled();
}

test("a bed's round", async ({ page, launchApp, capture }) => {
  test.slow();
  await launchApp({ garden: "beds" });
  await startBedRound(page, "Bed 1");
  for (let plantIndex = 0; plantIndex < 3; plantIndex += 1) await saveHealthyPlant(page);
  await waitForCamera(page);
  await capture("round-camera");

  await pressButton(page, "All three look healthy");
  await capture("round-review");

  await pressButton(page, "Leave round");
  await capture("round-resume");

  await page.getByRole("radio", { name: "Bed 2" }).click();
  await page.getByRole("button", { name: /^Start round/ }).click();
  await capture("round-replace");
  await pressButton(page, "Cancel");
  await page.getByRole("radio", { name: "Bed 1" }).click();

  await pressButton(page, "Resume round");
  await pressSaveInRound(page);
  await waitForCamera(page);
  await pressButton(page, "Skip");
  await page.getByText("Plant 6 of 10").waitFor();
  await rateLeaves(page, ["Treat", "Healthy", "Healthy"]);
  await pressSaveInRound(page);
  await rateLeaves(page, ["Healthy", "Watch", "Healthy"]);
  await pressSaveInRound(page);
  await rateLeaves(page, ["Critical", "Critical", "Treat"]);
  await pressSaveInRound(page);
  await saveHealthyPlant(page);
  await saveHealthyPlant(page);
  await page.getByText("Remind me of due plants").waitFor();
  await capture("round-end");

  await page.reload();
  await page.getByRole("button", { name: "See results" }).waitFor();
  await capture("round-resume-finished");
});

test("long names", async ({ page, launchApp, capture }) => {
  test.slow();
  await launchApp({ garden: LONG_NAMES });
  await startBedRound(page, LONG_LABEL);
  await pressButton(page, "No photos");
  await selectSeverity(page, "Healthy");
  await capture("round-rating-long");

  await saveHealthyPlant(page);
  await pressButton(page, "Close");
  await capture("round-resume-long");

  await pressButton(page, "Resume round");
  await saveHealthyPlant(page);
  await page.getByText("Nothing to compare yet").waitFor();
  await capture("round-end-long");
});

test("a draft from before the round, and every plant skipped", async ({
  page,
  launchApp,
  capture,
}) => {
  await launchApp({ garden: ["Basil", "Rose"].map((name) => ({ name, locationLabel: "Bed 1" })) });
  await page.getByRole("button", { name: /^Start round/ }).click();
  await pressButton(page, "All three look healthy");
  await pressButton(page, "Leave round");
  await startBedRound(page, "Bed 1");
  await pressButton(page, "Start new round");
  await page.getByText("Pick up where you left off?").waitFor();
  await capture("round-draft");

  await pressButton(page, "Skip");
  await waitForCamera(page);
  await pressButton(page, "Skip");
  await capture("round-end-skipped");
});

test("unreadable results", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [{ name: "Basil" }, { name: "Rose" }],
    overrideServices: (services) => ({
      openConnection: async () => {
        const connection = await services.openConnection();
        return {
          ...connection,
          executeStatement: (sql, parameters) =>
            sql.includes("previous_check")
              ? Promise.reject(new Error("SQLITE_IOERR"))
              : connection.executeStatement(sql, parameters),
        };
      },
    }),
  });
  await page.getByRole("button", { name: /^Start round/ }).click();
  await saveHealthyPlant(page);
  await saveHealthyPlant(page);
  await page.getByText("Couldn't load the results").waitFor();
  await capture("round-end-error");
});

for (const [name, getFields] of Object.entries({
  deleted: (deletedAt: string) => ({ deletedAt }),
  archived: (archivedAt: string) => ({ archivedAt, archiveReason: "harvested" }),
})) {
  test(`the plant is ${name} on another phone`, async ({ page, launchApp, capture }) => {
    const changePlant = prepareRemoteChange(page, "plants", getFields);
    await launchApp({ garden: [{ name: "Basil" }] });
    await addPlant(page, "Rose");
    await page.getByRole("button", { name: /^Start round/ }).click();
    await waitForCamera(page);
    await changePlant();
    await page.getByRole("button", { name: "Continue round" }).waitFor();
    await capture(`round-plant-${name}`);
  });
}
