export { AssignmentScreen as default } from "../../../../../../screens/assignments/AssignmentScreen.jsx";
