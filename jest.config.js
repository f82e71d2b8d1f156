const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/server/"],
};

// Jest does not expand <rootDir> in a negated pattern.
const SCREEN_TESTS = "**/src/**/*.test.tsx";
const ANDROID_SCREEN_TESTS = "**/src/**/*.android.test.tsx";
const PLATFORM_TESTS = "**/src/services/platform/**/*.test.ts";

function createPhoneProject(platform, screenTests) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: [PLATFORM_TESTS, ...screenTests],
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
    // Screens have no platform branches, so one preset runs them all.
    createPhoneProject("ios", [SCREEN_TESTS, `!${ANDROID_SCREEN_TESTS}`]),
    createPhoneProject("android", [ANDROID_SCREEN_TESTS]),
  ],
};
