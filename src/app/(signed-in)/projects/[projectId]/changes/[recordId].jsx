export { ChangeLogScreen as default } from "../../../../../screens/audit/ChangeLogScreen.jsx";
