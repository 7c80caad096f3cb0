export { EditAssetScreen as default } from "../../../../../../screens/assets/EditAssetScreen.jsx";
