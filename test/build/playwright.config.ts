import { defineConfig } from "@playwright/test";

/** Tests of build outputs. They start no browser. */
export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: "list",
  timeout: 900_000,
  outputDir: "../../test-results/build",
});
