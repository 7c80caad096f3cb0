// Replaces what needs Metro or a native runtime. Device services are passed to <App> instead.

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList mounts the rows that fit its measured size, and Jest has no layout engine.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 72 }),
  };
});

// The router builds its root URL from the native manifest's scheme.
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `traptally://${path}`,
}));

// require.context exists only in Metro.
jest.mock("../../src/route-context.js", () => {
  const { getMockContext } = require("expo-router/build/testing-library/mock-config");
  return { routeContext: getMockContext(`${__dirname}/../../src/app`) };
});

require("react-native-reanimated").setUpTests();
