export { EventMapScreen as default } from "../../../../../../screens/map/RecordMapScreen.jsx";
