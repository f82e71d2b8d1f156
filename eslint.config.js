const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}"];
const VIEW_LAYERS = ["@/components/*", "@/screens/*", "@/navigation/*"];
const UI_LAYERS = ["@/hooks/*", "@/contexts/*", ...VIEW_LAYERS];

/** Forbids `patterns` in `files`, in addition to the imports that no shipped file may have. */
function restrictImports(files, ...patterns) {
  const shippedCodePatterns = [
    {
      regex: "^(@|(\\.\\.?/)+)(dev|test)/",
      message: "Shipped code must not import dev/ or test/.",
    },
    {
      regex: "^(\\.\\./)+(services|hooks|contexts|components|screens|navigation|constants)/",
      message: "Import other layers through the @/ alias.",
    },
    {
      regex: "^date-fns(?!/constants$)",
      message: "Use domain/localTime: on Hermes, date-fns keeps the time zone of the launch.",
    },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [...shippedCodePatterns, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(["server/", "**/dist/", "**/.expo/", "ios/", "android/", "**/generated/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/switch-exhaustiveness-check": "error",
      // An async function without await is the plain way to implement an async interface.
      "@typescript-eslint/require-await": "off",
      // tsc reports these faults itself.
      "@typescript-eslint/no-redeclare": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@{,assets,dev,test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error", "no-console": "error" },
  },
  { files: ["src/services/platform/errorLog.ts"], rules: { "no-console": "off" } },
  {
    // Playwright reads a fixture's dependencies from its first parameter, even if there are none.
    files: ["e2e/**/*.ts"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(["index.ts", "src/**/*.{ts,tsx}"]),
  restrictImports(["src/domain/**/*.ts"], {
    regex: "^(@/(?!domain/)|react|expo|@expo)",
    message: "domain/ imports no other layer and nothing of React or Expo.",
  }),
  restrictImports(["src/services/**/*.ts"], {
    group: UI_LAYERS,
    message: "Services import no hooks or UI.",
  }),
  restrictImports(["src/contexts/**/*.{ts,tsx}"], {
    group: ["@/hooks/*", ...VIEW_LAYERS],
    message: "Contexts import no hooks or views.",
  }),
  restrictImports(["src/hooks/**/*.{ts,tsx}"], {
    group: VIEW_LAYERS,
    message: "Hooks import no screens, components or navigators.",
  }),
  restrictImports(["src/{screens,components,navigation}/**/*.{ts,tsx}"], {
    group: ["@/services/*", "@/contexts/ServicesContext"],
    message: "Screens and components reach services through hooks.",
  }),
]);
