export { EventDetailScreen as default } from "../../../../../../screens/events/EventDetailScreen.jsx";
