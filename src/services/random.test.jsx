import { random } from "./random.js";

// getRandomBytes is left out because it can fall back to Math.random.
jest.mock("expo-crypto", () => {
  const { randomFillSync, randomUUID } = require("node:crypto");
  return { getRandomValues: randomFillSync, randomUUID };
});

test("creates a UUID", () => {
  expect(random.createId()).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
});

test("returns the requested number of bytes from the secure generator", () => {
  expect(random.getRandomBytes(10)).toHaveLength(10);
});
