import { Stack } from "expo-router";

import { useSession } from "../../stores/hooks.js";
import { STACK_OPTIONS } from "./stack-options.js";

/** Offers only the routes that the state of the session allows. */
export function RootLayout() {
  const status = useSession((state) => state.status);
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={status === "signedIn"}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={status === "signedOut"}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={status === "revoked"}>
        <Stack.Screen name="revoked" />
      </Stack.Protected>
    </Stack>
  );
}
