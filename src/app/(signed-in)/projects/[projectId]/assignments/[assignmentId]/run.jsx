export { RunScreen as default } from "../../../../../../screens/assignments/RunScreen.jsx";
