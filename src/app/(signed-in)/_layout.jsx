export { SignedInLayout as default } from "../../screens/shell/SignedInLayout.jsx";

export const unstable_settings = { anchor: "index" };
