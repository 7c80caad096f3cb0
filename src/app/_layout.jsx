export { RootLayout as default } from "../screens/shell/RootLayout.jsx";
export { CrashScreen as ErrorBoundary } from "../screens/shell/FailureScreen.jsx";
