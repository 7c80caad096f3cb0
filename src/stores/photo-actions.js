/** Opens the share sheet with a photo at full size, downloading it first if necessary. */
export async function sharePhoto({ photoCache, services }, photo) {
  const path = await photoCache.fetchPath(photo, "full");
  await services.sharing.shareFile({ path, mimeType: "image/jpeg", title: "TrapTally photo" });
}
