/** Creates the sharing service: a file is downloaded and text is copied to the clipboard. */
export function createSharing({ files }) {
  return {
    async shareFile({ path, mimeType }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([await files.readBlob(path)], { type: mimeType }));
      link.download = path.split("/").pop();
      link.click();
      URL.revokeObjectURL(link.href);
    },

    shareText: (text) => navigator.clipboard.writeText(text),
  };
}
