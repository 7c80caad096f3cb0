import { fireEvent, screen } from "@testing-library/react-native";
import Supercluster from "supercluster";

import { tapMap } from "../../../test-support/app/gestures.js";
import { renderProject, startTeam } from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  findControl,
  pressControls,
  queryControl,
} from "../../../test-support/app/user-actions.js";
import { VirtualList } from "../../components/VirtualList.jsx";

async function renderMap(assetFields) {
  const { admin } = await startTeam();
  const assets = [];
  for (const fields of assetFields) assets.push(await admin.addAsset(fields));
  await admin.syncNow();
  await renderProject(admin);
  return { admin, assets };
}

test("tapping a pin opens Asset detail", async () => {
  await renderMap([{ label: "Big rimu" }]);
  await tapMap(0, -20);
  await expectText("Big rimu");
});

test("VoiceOver's double tap on a pin opens Asset detail", async () => {
  await renderMap([{ label: "Big rimu" }]);
  fireEvent(await findControl(/Trap pin/), "accessibilityTap");
  await expectText("Big rimu");
});

test("assets at one position open a chooser", async () => {
  await renderMap([{ code: "A" }, { code: "B" }]);
  await tapMap(0, 0);
  await expectText("2 assets here");
});

test("a filter set on the map also applies to the list", async () => {
  await renderMap([{ code: "A" }, { code: "B", type: "marker" }]);

  await pressControls(/^Type/, "Marker", "List");

  expect(await findControl(/^B, Marker/)).toBeOnTheScreen();
  expect(queryControl(/^A, Trap/)).toBeNull();
});

test("a retired asset is hidden until the status filter includes it", async () => {
  await renderMap([{ status: "retired" }]);
  await expectText("No assets match");

  await pressControls(/^Status/, "Retired");

  expect(await findControl("RR-1, Trap pin, Retired")).toBeOnTheScreen();
});

test("neither a position update nor a check clusters the assets again", async () => {
  const { admin, assets } = await renderMap([{}]);
  await findControl(/^RR-1/);
  const loadSpy = jest.spyOn(Supercluster.prototype, "load");

  admin.phone.gps.reportPosition({ lat: -41.301, lng: 174.8 });
  await admin.logEvent(assets[0]);
  await findControl(/Checked today/);

  expect(loadSpy).not.toHaveBeenCalled();
});

test("the nearest list keeps its order while the user moves", async () => {
  const { admin } = await renderMap([{ code: "Far", lat: -41.31 }, { code: "Near" }]);
  await pressControls("List", "Nearest");

  admin.phone.gps.reportPosition({ lat: -41.31, lng: 174.8 });
  await findControl(/^Far.*, 0 m$/);

  // FlashList recycles rows, so their order in the tree is not their order on screen.
  expect(screen.UNSAFE_getByType(VirtualList).props.data).toMatchObject([
    { code: "Near" },
    { code: "Far" },
  ]);
});

for (const [access, message] of [
  ["denied", /^Location is off for TrapTally/],
  ["approximate", /^TrapTally only has your approximate location/],
  ["servicesOff", /^Location is switched off on this phone/],
]) {
  test(`location access ${access} has its own banner`, async () => {
    const { admin } = await startTeam();
    admin.phone.gps.access = access;
    await renderProject(admin);
    await expectText(message);
  });
}
