import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

const PRESSABLE_ROLES = /^(button|radio|checkbox|tab)$/;

/** Resolves to the topmost control with the accessible `name`, once it is on screen. */
export async function findControl(name) {
  return (await screen.findAllByRole(PRESSABLE_ROLES, { name })).at(-1);
}

/** Returns the topmost control with the accessible `name`, or null. */
export function queryControl(name) {
  return screen.queryAllByRole(PRESSABLE_ROLES, { name }).at(-1) ?? null;
}

/** Presses each named control in turn, waiting for it to appear. */
export async function pressControls(...names) {
  for (const name of names) {
    fireEvent.press(await findControl(name));
    await act(async () => {});
  }
}

/** Replaces the text of the input with the accessible `label`. */
export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Asserts that `text` appears. */
export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeTruthy();
}

/** Asserts that `text` is absent or disappears. */
export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Takes a photo in the open form, and waits until it is ready as photo `number`. */
export async function takePhoto(number = 1) {
  await pressControls("Camera");
  await findControl(`Preview photo ${number}`);
}

/** Presses the button that saves a form or sheet, and waits until that has closed. */
export async function saveForm(name) {
  await pressControls(name);
  await waitFor(() => expect(queryControl(name) === null).toBe(true));
}

/** Presses a control as soon as it is enabled. */
export async function pressWhenEnabled(name) {
  await waitFor(() => expect(queryControl(name)).toBeEnabled());
  await pressControls(name);
}
