import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { IosDatePicker } from "./IosDatePicker.jsx";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

function renderPicker() {
  const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
  render(<IosDatePicker title="Due date" value="2027-01-05" {...handlers} />);
  return handlers;
}

function changeCalendarDate(date) {
  const [{ onValueChange }] = DateTimePicker.mock.lastCall;
  act(() => onValueChange({}, date));
}

test("selects only the day that shows when the user confirms", () => {
  const { onSelect } = renderPicker();
  changeCalendarDate(new Date(2027, 1, 5));
  changeCalendarDate(new Date(2027, 1, 9));

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onSelect.mock.calls).toEqual([["2027-02-09"]]);
});

test("calls onDismiss when the user closes the sheet", () => {
  const { onDismiss } = renderPicker();

  fireEvent.press(screen.getByRole("button", { name: "Close sheet" }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
