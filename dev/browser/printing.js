/** A page cannot write a PDF, so the resulting file holds the HTML, which Chromium can print. */
export const printing = {
  printToPdf: async ({ html }) => ({
    uri: URL.createObjectURL(new Blob([html], { type: "text/html" })),
  }),
};
