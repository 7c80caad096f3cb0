export { RevokedScreen as default } from "../screens/auth/RevokedScreen.jsx";
