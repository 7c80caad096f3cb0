export { NewAssignmentScreen as default } from "../../../../../screens/assignments/NewAssignmentScreen.jsx";
