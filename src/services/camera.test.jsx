import * as ImagePicker from "expo-image-picker";

import { createCamera } from "./camera.js";

jest.mock("expo-image-picker");

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const UNDETERMINED = { status: "undetermined", granted: false, canAskAgain: true };
const DENIED_ONCE = { status: "denied", granted: false, canAskAgain: true };
const BLOCKED = { status: "denied", granted: false, canAskAgain: false };
const ASSET = { uri: "file:///cache/1.heic", width: 0, height: 0, exif: null };
const PICKED_PHOTO = { uri: ASSET.uri, takenAt: null };

/** Reproduces the picker. `answer` is the user's response to the permission prompt. */
function setUpCamera({ permission = UNDETERMINED, answer = GRANTED, assets = [ASSET] } = {}) {
  const result = { canceled: assets === null, assets };
  jest.resetAllMocks();
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(UNDETERMINED);
  ImagePicker.getCameraPermissionsAsync.mockImplementation(async () => permission);
  ImagePicker.requestCameraPermissionsAsync.mockImplementation(async () => (permission = answer));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  ImagePicker.launchCameraAsync.mockImplementation(async () => {
    if (!permission.granted) throw new Error("Missing camera permission");
    return result;
  });
  return createCamera();
}

test("asks for permission before it opens the camera", async () => {
  expect(await setUpCamera().takePhoto()).toEqual([PICKED_PHOTO]);
});

test("returns no photo when the user cancels", async () => {
  expect(await setUpCamera({ assets: null }).takePhoto()).toEqual([]);
});

test("returns no photo when the user refuses the camera permission", async () => {
  expect(await setUpCamera({ answer: BLOCKED }).takePhoto()).toEqual([]);
});

test("returns no photo when the user refuses Android 9's storage permission", async () => {
  const camera = setUpCamera();
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

  expect(await camera.takePhoto()).toEqual([]);
});

test("rejects when the camera fails", async () => {
  const camera = setUpCamera();
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error("Failed to write a file"));

  await expect(camera.takePhoto()).rejects.toThrow("Failed to write a file");
});

test("reports a blocked camera apart from the library", async () => {
  const camera = setUpCamera({ permission: BLOCKED });

  expect(await camera.getPermissions()).toEqual({ camera: "denied", library: "undetermined" });
});

test("reports an expired one-time grant as undetermined", async () => {
  const camera = setUpCamera({ permission: DENIED_ONCE });

  expect(await camera.getPermissions()).toMatchObject({ camera: "undetermined" });
});

test("reports a refusal made since launch as denied", async () => {
  const camera = setUpCamera({ answer: DENIED_ONCE });

  await camera.takePhoto();

  expect(await camera.getPermissions()).toMatchObject({ camera: "denied" });
});

test("keeps a library photo's capture time", async () => {
  const exif = { DateTimeOriginal: "2027:01:05 09:30:00", OffsetTimeOriginal: "+13:00" };
  const camera = setUpCamera({ assets: [{ ...ASSET, exif }] });

  const [photo] = await camera.pickPhotos({ limit: 1 });

  expect(photo.takenAt).toBe("2027-01-04T20:30:00.000Z");
});

test("truncates a selection that exceeds the limit", async () => {
  const camera = setUpCamera({ assets: [ASSET, ASSET, ASSET] });

  expect(await camera.pickPhotos({ limit: 2 })).toHaveLength(2);
});

test("does not open the library when the limit is 0", async () => {
  await setUpCamera().pickPhotos({ limit: 0 });

  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("returns the photo taken while the app was killed", async () => {
  const camera = setUpCamera();
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await camera.getPendingPhotos()).toEqual([PICKED_PHOTO]);
});

test.each([null, { code: "ERR_FAILED" }])(
  "has no pending photo for the result %j",
  async (result) => {
    const camera = setUpCamera();
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.getPendingPhotos()).toEqual([]);
  },
);
