// Runs on expo-file-system's own in-memory mock of its native module.

import { File, Paths } from "expo-file-system";

import { createFiles } from "./files.js";

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

function createCacheFile(text) {
  const file = new File(Paths.cache, "picked.jpg");
  file.write(text);
  return file;
}

/** A native write truncates the file and may then fail partway. */
function failNextWrite() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function writePartially(bytes) {
    write.call(this, bytes.slice(0, 1));
    throw new Error("ENOSPC");
  });
}

/** A native move deletes an existing target first. This stops it there, as a killed app would. */
function interruptOverwrites() {
  const { moveSync } = File.prototype;
  jest.spyOn(File.prototype, "moveSync").mockImplementation(function moveFile(target, options) {
    if (!target.exists) return moveSync.call(this, target, options);
    target.delete();
    throw new Error("Process killed");
  });
}

test("writes text into directories that do not exist yet", async () => {
  const files = createFiles();

  await files.writeText("user/queue/1.json", "Kākā 🐀");

  expect(await files.readText("user/queue/1.json")).toBe("Kākā 🐀");
});

test("keeps the byte order mark of a text file", async () => {
  const files = createFiles();

  await files.writeText("report.csv", "\ufeff");

  expect(await files.readBase64("report.csv")).toBe(btoa("\xef\xbb\xbf"));
});

test("keeps the later of two concurrent writes", async () => {
  const files = createFiles();

  await Promise.all([files.writeText("1.json", "first"), files.writeText("1.json", "second")]);

  expect(await files.readText("1.json")).toBe("second");
});

test("keeps the old content when the disk fills during a write", async () => {
  const files = createFiles();
  await files.writeText("queue/1.json", "old");
  failNextWrite();

  await expect(files.writeText("queue/1.json", "new")).rejects.toThrow("ENOSPC");

  expect(await files.readText("queue/1.json")).toBe("old");
});

test("does not list a partly written file", async () => {
  const files = createFiles();
  await files.writeText("queue/1.json", "complete");
  failNextWrite();

  await expect(files.writeText("queue/2.json", "partial")).rejects.toThrow("ENOSPC");

  expect(await files.listFileNames("queue")).toEqual(["1.json"]);
});

test("completes an interrupted replacement on the next launch", async () => {
  const files = createFiles();
  await files.writeText("user/queue/1.json", "old");
  interruptOverwrites();
  await expect(files.writeText("user/queue/1.json", "new")).rejects.toThrow("Process killed");

  expect(await createFiles().readText("user/queue/1.json")).toBe("new");
});

test("deletes a partly written file on the next launch", async () => {
  failNextWrite();
  await expect(createFiles().writeText("1.json", "partial")).rejects.toThrow("ENOSPC");

  createFiles();

  expect(Paths.document.list()).toEqual([]);
});

test("moves an imported file out of the cache directory", async () => {
  const files = createFiles();

  await files.importFile(createCacheFile("photo").uri, "photos/1.jpg");

  expect(await files.readText("photos/1.jpg")).toBe("photo");
  expect(Paths.cache.list()).toEqual([]);
});

test("does not move a file that another app provides", async () => {
  jest.spyOn(Object.getPrototypeOf(File.prototype), "exists", "get").mockReturnValueOnce(true);

  await expect(createFiles().importFile("content://media/1", "1.jpg")).rejects.toThrow("file URI");
});

test("keeps the target when a completed move is repeated", async () => {
  const files = createFiles();
  await files.writeText("unsent/1.jpg", "photo");
  await files.moveFile("unsent/1.jpg", "cached/1.jpg");

  await expect(files.moveFile("unsent/1.jpg", "cached/1.jpg")).rejects.toThrow("existing file");

  expect(await files.readText("cached/1.jpg")).toBe("photo");
});

test.each(["photos/1.jpg", "photos"])("removes the path %s", async (path) => {
  const files = createFiles();
  await files.writeText("photos/1.jpg", "photo");

  await files.removePath(path);

  expect(await files.exists("photos/1.jpg")).toBe(false);
});

test.each(["", "/photos", "photos/..", "user//photos", undefined])(
  "refuses the path %p",
  async (path) => {
    await expect(createFiles().removePath(path)).rejects.toThrow("below the document directory");
  },
);

test.each([
  ["exists", false],
  ["removePath", undefined],
  ["listFileNames", []],
  ["getFileInfo", null],
  ["getDirectorySize", 0],
])("%s resolves to %p for an absent path", async (functionName, expected) => {
  expect(await createFiles()[functionName]("absent")).toEqual(expected);
});

test("removes a picker result from the cache directory", async () => {
  const file = createCacheFile("photo");

  await createFiles().removeCacheFile(file.uri);

  expect(file.exists).toBe(false);
});

test("does not remove a document as a cache file", async () => {
  const files = createFiles();
  await files.writeText("photos/1.jpg", "photo");

  await files.removeCacheFile(await files.getUri("photos/1.jpg"));

  expect(await files.exists("photos/1.jpg")).toBe(true);
});

test("reports a file's size and modification time", async () => {
  const files = createFiles();
  await files.writeBytes("1.jpg", new Uint8Array(3));

  expect(await files.getFileInfo("1.jpg")).toEqual({ size: 3, modifiedAtMs: expect.any(Number) });
});

test("includes subdirectories in a directory's size", async () => {
  const files = createFiles();
  await files.writeBytes("photos/1.jpg", new Uint8Array(3));
  await files.writeBytes("photos/thumbnails/1.jpg", new Uint8Array(2));

  expect(await files.getDirectorySize("photos")).toBe(5);
});

test("escapes the characters that Android's URI parser refuses", async () => {
  expect(await createFiles().getUri("exports/Block [A|B].csv")).toBe(
    `${Paths.document.uri}exports/Block%20%5BA%7CB%5D.csv`,
  );
});
