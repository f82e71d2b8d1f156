const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/server/"],
};

const SCREEN_TESTS = "<rootDir>/src/**/*.test.tsx";
// Jest does not expand <rootDir> in a negated pattern.
const PLATFORM_TESTS = "**/src/services/platform/**/*.test.ts";

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: [SCREEN_TESTS, PLATFORM_TESTS],
    setupFilesAfterEnv: ["<rootDir>/test/setupPhone.ts"],
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|react-error-boundary))",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // The first render of a screen test compiles the whole app.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      // Global lookups are slow in Jest's sandbox, and Drizzle makes many.
      sandboxInjectedGlobals: ["Array", "Object", "Promise", "Symbol"],
      testMatch: ["<rootDir>/{src,dev}/**/*.test.ts", `!${PLATFORM_TESTS}`],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
