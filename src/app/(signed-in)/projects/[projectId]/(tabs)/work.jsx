export { WorkScreen as default } from "../../../../../screens/assignments/WorkScreen.jsx";
