import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";

import { IconButton } from "./IconButton.jsx";
import { TextField } from "./TextField.jsx";
import { spacing } from "./theme.js";

/** A TextField for a password, with a button that shows it. */
export function PasswordField(props) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={isShown ? "Hide password" : "Show password"}
          onPress={() => setIsShown(!isShown)}
          style={{ marginRight: -spacing.md }}
        />
      }
      {...props}
    />
  );
}
