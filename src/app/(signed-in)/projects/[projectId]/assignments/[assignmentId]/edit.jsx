export { EditAssignmentScreen as default } from "../../../../../../screens/assignments/EditAssignmentScreen.jsx";
