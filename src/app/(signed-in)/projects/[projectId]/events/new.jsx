export { LogActivityScreen as default } from "../../../../../screens/activity/LogActivityScreen.jsx";
