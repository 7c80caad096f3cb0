import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const TEST_FILES = ["**/*.test.js", "**/*.test.jsx"];
const NON_PRODUCTION_DIRECTORIES = ["dev", "test-support", "e2e", "benchmarks", "scripts"];

/** Each layer may import only the layers after it. */
const APP_LAYERS = ["src/app", "src/screens", "src/stores", "src/sync", "src/storage", "domain"];

const IMPORT_ZONES = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, index), "src/services", "backend"],
  })),
  { target: ["src/stores", "src/sync", "src/storage", "domain"], from: "src/components" },
  { target: ["src/components", "src/services"], from: APP_LAYERS.slice(0, -1) },
  { target: "backend", from: "src" },
  { target: ["index.js", "src", "domain", "backend", "plugins"], from: NON_PRODUCTION_DIRECTORIES },
];

const NODE_IMPORTS = { group: ["node:*"], message: "This code runs on a phone." };
const PLATFORM_IMPORTS = {
  regex: "^(react|expo|@react-native|@expo)",
  message: "This layer receives its services as arguments and runs under plain Node.",
};

const HERMES_MESSAGE = "Not confirmed on Hermes.";
const UNCONFIRMED_BUILT_INS = [
  ...["toSorted", "toReversed", "toSpliced", "isWellFormed", "toWellFormed"].map((property) => ({
    property,
  })),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
  { object: "Promise", property: "withResolvers" },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".cache", "dev/.data", "android", "ios"]),
  js.configs.recommended,
  expo,
  {
    name: "all code",
    files: ["**/*.{js,jsx,cjs}"],
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // The plugin's resolver does not read package "exports". Node, Jest and Metro check these.
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
      "import/no-named-as-default-member": "off",
    },
  },
  {
    name: "node",
    files: [
      "backend/**",
      "plugins/**",
      "*.config.{js,cjs}",
      ...NON_PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**`),
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    name: "jest",
    files: ["**/*.test.jsx", "test-support/app/**"],
    languageOptions: { globals: globals.jest },
  },
  {
    name: "import directions",
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }] },
  },
  {
    name: "phone code",
    files: ["src/**", "domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [NODE_IMPORTS] }],
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-properties": [
        "error",
        ...UNCONFIRMED_BUILT_INS,
        { property: "localeCompare", message: "Slow on Hermes. Reuse one Intl.Collator." },
      ],
    },
  },
  {
    name: "platform-independent layers",
    files: ["domain/**", "src/{stores,sync,storage}/**"],
    ignores: [...TEST_FILES, "src/stores/hooks.js"],
    rules: { "no-restricted-imports": ["error", { patterns: [NODE_IMPORTS, PLATFORM_IMPORTS] }] },
  },
]);
