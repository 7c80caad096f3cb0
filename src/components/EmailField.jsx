import { TextField } from "./TextField.jsx";

/** A TextField with the keyboard and settings for an email address. */
export function EmailField(props) {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
