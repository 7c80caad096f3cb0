import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { getDocumentUri } from "./document-uri.js";

/** Opens the system share sheet. Both functions also resolve when the user cancels. */
export const sharing = {
  async shareFile({ path, mimeType, title }) {
    await shareAsync(getDocumentUri(path), { mimeType, dialogTitle: title });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
