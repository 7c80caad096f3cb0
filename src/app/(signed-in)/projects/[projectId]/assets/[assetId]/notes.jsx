export { AssetNotesScreen as default } from "../../../../../../screens/assets/AssetNotesScreen.jsx";
