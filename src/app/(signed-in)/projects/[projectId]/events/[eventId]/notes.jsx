export { EventNotesScreen as default } from "../../../../../../screens/events/EventNotesScreen.jsx";
