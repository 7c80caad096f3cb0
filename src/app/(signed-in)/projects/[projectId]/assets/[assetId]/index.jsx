export { AssetDetailScreen as default } from "../../../../../../screens/assets/AssetDetailScreen.jsx";
