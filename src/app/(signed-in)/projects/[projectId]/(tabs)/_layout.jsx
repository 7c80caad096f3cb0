export { ProjectTabs as default } from "../../../../../screens/shell/ProjectTabs.jsx";
