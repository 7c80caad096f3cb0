import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import { AndroidDatePicker } from "./AndroidDatePicker.jsx";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

/** Returns the options with which the native dialog was opened. */
function openDialog(props) {
  render(<AndroidDatePicker value="2027-01-05" {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("does not reopen the dialog when its handlers change", () => {
  openDialog({ onSelect: jest.fn() });

  screen.rerender(<AndroidDatePicker value="2027-01-05" onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("passes the chosen day to the latest onSelect", () => {
  const onSelect = jest.fn();
  const dialog = openDialog({ onSelect: jest.fn() });
  screen.rerender(<AndroidDatePicker value="2027-01-05" onSelect={onSelect} />);

  dialog.onValueChange({}, new Date(2027, 0, 9));

  expect(onSelect).toHaveBeenCalledWith("2027-01-09");
});

test.each(["onDismiss", "onError"])("calls onDismiss after the dialog's %s", (handlerName) => {
  const onDismiss = jest.fn();

  openDialog({ onDismiss })[handlerName]();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("closes the dialog on unmount", () => {
  openDialog();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
});
