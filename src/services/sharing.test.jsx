import { Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "./sharing.js";

jest.mock("expo-sharing");

test("shares a document by its file URI", async () => {
  await sharing.shareFile({
    path: "exports/Rimu Ridge.csv",
    mimeType: "text/csv",
    title: "Report",
  });

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}exports/Rimu%20Ridge.csv`, {
    mimeType: "text/csv",
    dialogTitle: "Report",
  });
});

test("shares text as a message", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });

  await sharing.shareText("Join Rimu Ridge");

  expect(Share.share).toHaveBeenCalledWith({ message: "Join Rimu Ridge" });
});
