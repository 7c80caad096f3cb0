import { Modal } from "react-native";

/** Stands in for the native date pickers with the browser's date input. */
export function BrowserDatePicker({ value, minimumDate, maximumDate, title, onSelect, onDismiss }) {
  return (
    <Modal onRequestClose={onDismiss}>
      <form action={(form) => onSelect(form.get("day"))}>
        <input
          name="day"
          type="date"
          required
          aria-label={title}
          defaultValue={value}
          min={minimumDate}
          max={maximumDate}
        />
        <button type="submit">Done</button>
        <button type="button" onClick={onDismiss}>
          Close
        </button>
      </form>
    </Modal>
  );
}
