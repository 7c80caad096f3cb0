export { AssetMapScreen as default } from "../../../../../../screens/map/RecordMapScreen.jsx";
