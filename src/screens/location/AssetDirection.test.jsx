import { screen } from "@testing-library/react-native";

import { renderOfflineAsset } from "../../../test-support/app/render-app.jsx";
import { expectText } from "../../../test-support/app/user-actions.js";
import { DEFAULT_POSITION } from "../../../test-support/fakes/gps.js";

const NORTH_OF_USER = { lat: DEFAULT_POSITION.lat + 0.001 };

test("Asset detail shows the distance and direction to the asset", async () => {
  await renderOfflineAsset(NORTH_OF_USER);
  await expectText("111 m north");
});

test("the compass arrow points left for an asset to the north of a user who faces east", async () => {
  const { phone } = await renderOfflineAsset(NORTH_OF_USER);
  await screen.findByText("111 m north");

  phone.gps.reportHeading(90);

  expect(await screen.findByLabelText("Compass arrow")).toHaveStyle({
    transform: [{ rotate: "-90deg" }],
  });
});
