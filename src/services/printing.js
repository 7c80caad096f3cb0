import { printToFileAsync } from "expo-print";

const A4_SIZE_PT = { width: 595, height: 842 };
const MARGIN_PT = 36;

/** Renders HTML with the system's web view. */
export const printing = {
  /** Writes an A4 PDF to the cache directory. Images in `html` must be data URIs. */
  async printToPdf({ html }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_PT,
      // iOS only. Android takes its margins from the document's @page rule.
      margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
      // Android only. The web view would otherwise apply the phone's font scale.
      textZoom: 100,
    });
    return { uri };
  },
};
