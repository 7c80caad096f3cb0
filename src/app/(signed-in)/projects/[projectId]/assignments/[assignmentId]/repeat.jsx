export { RepeatAssignmentScreen as default } from "../../../../../../screens/assignments/NewAssignmentScreen.jsx";
