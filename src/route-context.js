/**
 * Every route module, for `<ExpoRoot context={routeContext} />`. Metro bundles each .jsx file in
 * src/app/, so a test file must not be placed there.
 */
export const routeContext = require.context("./app", true, /\.jsx$/);
