import { screen } from "@testing-library/react-native";

import { renderProject, startTeam } from "../../../test-support/app/render-app.jsx";
import { pressControls } from "../../../test-support/app/user-actions.js";
import { Dock } from "../../components/Dock.jsx";
import { TAB_BAR_HEIGHT } from "./TabBar.jsx";

test("a dock above the tab bar rises only to the top of the keyboard", async () => {
  await renderProject((await startTeam()).admin);

  await pressControls("List");

  const [stickyView] = screen.UNSAFE_getAllByType(Dock).at(-1).children;
  expect(stickyView.props.offset).toEqual({ opened: TAB_BAR_HEIGHT });
});
