export { NewAssetScreen as default } from "../../../../../screens/assets/NewAssetScreen.jsx";
