import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { ErrorBanner } from "./Banner.jsx";
import { Field } from "./Field.jsx";

test("announces a field error", () => {
  render(<Field error="Choose a species" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Choose a species");
});

test("announces a failed action", () => {
  render(<ErrorBanner message="Couldn't save" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Couldn't save");
});
