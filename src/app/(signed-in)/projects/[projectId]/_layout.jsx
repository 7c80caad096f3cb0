export { ProjectLayout as default } from "../../../../screens/shell/ProjectLayout.jsx";

export const unstable_settings = { anchor: "(tabs)" };
