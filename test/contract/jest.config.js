const { projects, testTimeout } = require("../../jest.config");

// These tests need PostgreSQL and the server's packages, so `npm run test:app` leaves them out.
module.exports = {
  ...projects.find(({ displayName }) => displayName === "node"),
  displayName: "contract",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/contract/*.test.ts"],
  testTimeout,
  globalSetup: "<rootDir>/test/contract/startSharedServer.ts",
  globalTeardown: "<rootDir>/test/contract/stopSharedServer.ts",
};
