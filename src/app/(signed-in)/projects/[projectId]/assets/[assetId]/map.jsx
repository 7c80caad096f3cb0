export { AssetOnMapScreen as default } from "../../../../../../screens/assets/AssetOnMapScreen.jsx";
