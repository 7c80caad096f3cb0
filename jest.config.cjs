/** Name prefixes of the packages that are published as ES modules, JSX or TypeScript. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "supercluster",
  "kdbush",
];

const GENERATED_PATHS = ["dist", "\\.cache", "android", "ios", "dev/dist", "dev/\\.data"].map(
  (directory) => `<rootDir>/${directory}/`,
);

function createProject(platform) {
  // watchPlugins is a global option, which Jest does not accept inside a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);

  return {
    ...preset,
    displayName: platform,
    // *.test.js files belong to node:test.
    testMatch: ["**/*.test.jsx"],
    modulePathIgnorePatterns: GENERATED_PATHS,
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test-support/app/jest-setup.js"],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The "react-native" export condition selects .mjs files, which Jest cannot require.
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: ["android", "ios"].map(createProject),
  // With an empty transform cache, a file's first test also compiles React Native.
  testTimeout: 180_000,
};
