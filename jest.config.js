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

function createSwcTransform(parser, platform) {
  const transform = {
    react: { runtime: "automatic" },
    // Expo's Babel preset inlines this.
    optimizer: { globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  return ["@swc/jest", { swcrc: false, jsc: { parser, transform, target: "es2022" } }];
}

/** Babel takes minutes on a cold cache, so it compiles only components, for their worklets. */
function createTransform(platform) {
  const flowParser = { syntax: "flow", jsx: true, all: true, enums: true, components: true };
  // Without `engine`, Babel also lowers classes and async functions, which Metro does not.
  const caller = { name: "metro", bundler: "jest", engine: "hermes", platform };
  return {
    "/node_modules/.+\\.jsx?$": createSwcTransform(flowParser, platform),
    "\\.ts$|\\.test\\.tsx$|/node_modules/.+\\.tsx$": createSwcTransform(
      { syntax: "typescript" },
      platform,
    ),
    "\\.[jt]sx?$": ["babel-jest", { caller }],
    "\\.(sql|svg|txt)$": "<rootDir>/test/textTransform.js",
  };
}

function createPhoneProject(platform, screenTests) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: [PLATFORM_TESTS, ...screenTests],
    setupFilesAfterEnv: ["<rootDir>/test/setupPhone.ts"],
    transform: createTransform(platform),
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|react-error-boundary))",
      // These are already CommonJS.
      "/node_modules/@react-native/babel-preset/",
      "/node_modules/react-native/Libraries/Renderer/implementations/",
      "/node_modules/.+/lib/commonjs/.+\\.js$",
    ],
  };
}

module.exports = {
  // The first render of a screen test compiles much of React Native.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      // Global lookups are slow in Jest's sandbox, and Drizzle makes many.
      sandboxInjectedGlobals: ["Array", "Object", "Promise", "Symbol"],
      testMatch: ["<rootDir>/{src,dev}/**/*.test.ts", `!${PLATFORM_TESTS}`],
      transform: createTransform("ios"),
    },
    // Screens have no platform branches, so one preset runs them all.
    createPhoneProject("ios", [SCREEN_TESTS, `!${ANDROID_SCREEN_TESTS}`]),
    createPhoneProject("android", [ANDROID_SCREEN_TESTS]),
  ],
};
