import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Modal } from "react-native";

import { FullScreenModal } from "./FullScreenModal.jsx";
import { Text } from "./Text.jsx";

function ClosableModal({ text, children }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && (
      <FullScreenModal onClose={() => setIsOpen(false)}>
        <Text>{text}</Text>
        {children}
      </FullScreenModal>
    )
  );
}

function NestedModals({ innerText = "Inner" }) {
  return (
    <ClosableModal text="Outer">
      <ClosableModal text={innerText} />
    </ClosableModal>
  );
}

test("nested modals share one native Modal", () => {
  render(<NestedModals />);

  expect(screen.getByText("Inner")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("a nested modal hides the outer one from screen readers", () => {
  render(<NestedModals />);

  expect(screen.queryByText("Outer")).toBeNull();
  expect(screen.getByText("Outer", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a nested modal shows its latest children", () => {
  render(<NestedModals />);

  screen.rerender(<NestedModals innerText="Changed" />);

  expect(screen.getByText("Changed")).toBeOnTheScreen();
});

test("the back button closes only the nested modal", () => {
  render(<NestedModals />);

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(screen.queryByText("Inner")).toBeNull();
  expect(screen.getByText("Outer")).toBeOnTheScreen();
});
