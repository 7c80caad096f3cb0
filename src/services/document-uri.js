import { Paths } from "expo-file-system";

/** Throws unless `path` names something below the document directory. */
export function assertRelativePath(path) {
  const isRelative =
    typeof path === "string" && path.split("/").every((name) => !["", ".", ".."].includes(name));
  if (!isRelative) {
    throw new TypeError(
      `path must be below the document directory, with no empty, "." or ".." segment, got ${JSON.stringify(path)}`,
    );
  }
}

/**
 * Returns the file URI of a path relative to the document directory. Do not store it: on iOS the
 * directory moves when the app is updated.
 */
export function getDocumentUri(path) {
  assertRelativePath(path);
  // Paths.join leaves "[", "]" and "|" unescaped, and Android's URI parser throws on them.
  return Paths.document.uri + path.split("/").map(encodeURIComponent).join("/");
}
