import { addPlant } from "../support/gardenSteps";
import { expect, test } from "../support/screenshotTest";

const LONG_NAME = "Grandmother's extraordinarily vigorous heirloom climbing bean";

test("empty garden and new plant", async ({ page, launchApp, capture }) => {
  await launchApp();
  await expect(page.getByText("No plants yet")).toBeVisible();
  await capture("garden-empty");

  await page.getByRole("button", { name: "Add plant" }).click();
  await capture("plant-form-new");

  await page.getByLabel("Species").fill("Ocimum basilicum ".repeat(5));
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Give your plant a name.")).toBeVisible();
  await capture("plant-form-errors");

  await page.getByRole("button", { name: "Close" }).click();
  await capture("plant-form-discard");
});

test("garden list", async ({ page, context, launchApp, capture }) => {
  await launchApp({ garden: "demo" });
  await expect(page.getByText("Roma tomato", { exact: true })).toBeVisible();
  await capture("garden-list");

  await page.getByRole("button", { name: "Sort plants" }).click();
  await capture("garden-sort");
  await page.getByRole("button", { name: "Close" }).click();

  await context.setOffline(true);
  await page.getByRole("button", { name: "Search" }).click();
  await page.getByRole("searchbox").fill("tomato");
  await capture("garden-search-offline");

  await page.getByRole("searchbox").fill("cactus");
  await capture("garden-no-match");
});

test("garden with the longest text", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [
      {
        name: LONG_NAME.slice(0, 60),
        species: "Phaseolus coccineus subspecies formosus 'Painted Lady of the Northern Highlands'",
        locationLabel: "The raised bed behind the old shed, next to the compost heap",
        checks: [{ daysAgo: 3, leaves: [0, 0, 0] }],
      },
    ],
  });
  await expect(page.getByText("1 plant", { exact: true })).toBeVisible();
  await capture("garden-long-text");

  await page.getByRole("radio", { name: "Due" }).click();
  await capture("garden-nothing-due");
});

test("database failure", async ({ page, launchApp, capture }) => {
  await launchApp({
    overrideServices: () => ({
      openConnection: () => Promise.reject(new Error("SQLITE_CANTOPEN")),
    }),
  });
  await expect(page.getByText("Couldn't open your journal")).toBeVisible();
  await capture("startup-failure");
});

test("failed refresh", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [{ name: "Basil", checks: [{ daysAgo: 3, leaves: [0, 0, 0] }] }],
    overrideServices: (services) => ({
      openConnection: async () => {
        const connection = await services.openConnection();
        let hasSavedFig = false;
        return {
          ...connection,
          executeStatement: (sql, parameters) => {
            hasSavedFig ||= parameters.includes("Fig");
            return hasSavedFig && sql.includes("latest_check")
              ? Promise.reject(new Error("SQLITE_IOERR"))
              : connection.executeStatement(sql, parameters);
          },
        };
      },
    }),
  });
  await addPlant(page, "Fig");
  await expect(page.getByText("Couldn't refresh your garden")).toBeVisible();
  await capture("garden-refresh-error");
});
