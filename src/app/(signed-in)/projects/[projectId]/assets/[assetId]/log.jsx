export { LogEventScreen as default } from "../../../../../../screens/events/LogEventScreen.jsx";
