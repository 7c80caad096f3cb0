export { ProjectSettingsScreen as default } from "../../../screens/settings/ProjectSettingsScreen.jsx";
