import { Redirect } from "expo-router";

/** Sends a link to an unknown route to the start of the app. */
export function NotFoundScreen() {
  return <Redirect href="/" />;
}
