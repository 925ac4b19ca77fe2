import { fireEventAsync, screen } from "@testing-library/react-native";
import { fromByteArray } from "base64-js";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildProfessional } from "../../../../../../test/support/people";
import { ProfileImageField } from "./ProfileImageField";

jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const imagePicker = jest.mocked(ImagePicker);
const pickedCopy = new File(Paths.cache, "photo");
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
const ORIGINAL_FILE_BYTES = Uint8Array.of(1, 2, 3, 4);

/** Picks a photo of `mimeType` and returns the bodies that the app uploaded. */
async function pickLogo(mimeType: string) {
  pickedCopy.create({ overwrite: true });
  imagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [
      {
        uri: pickedCopy.uri,
        width: 1,
        height: 1,
        mimeType,
        base64: fromByteArray(JPEG_BYTES),
      },
    ],
  });
  globalThis.fetch = async () =>
    ({ arrayBuffer: async () => ORIGINAL_FILE_BYTES.buffer }) as Response;

  const uploads: Uint8Array[] = [];
  await renderInApp(<ProfileImageField kind="logo" url={null} />, {
    httpClient: async ({ body }) => {
      uploads.push(new Uint8Array(body as ArrayBuffer));
      return { data: buildProfessional() };
    },
  });
  await fireEventAsync.press(screen.getByLabelText("Choose logo"));
  return uploads;
}

test("a HEIC photo is uploaded as the picker's JPEG", async () => {
  expect(await pickLogo("image/heic")).toEqual([JPEG_BYTES]);
});

test("a PNG is uploaded as its file, which keeps transparency", async () => {
  expect(await pickLogo("image/png")).toEqual([ORIGINAL_FILE_BYTES]);
});

test("with photo access denied, nothing is uploaded and the field says why", async () => {
  imagePicker.launchImageLibraryAsync.mockRejectedValueOnce(
    Object.assign(new Error("User rejected permissions"), {
      code: "ERR_USER_REJECTED_PERMISSIONS",
    }),
  );
  expect(await pickLogo("image/png")).toEqual([]);
  expect(screen.getByText(/no access to your photos/)).toBeTruthy();
});

test("the picker opens for images without asking for library access", async () => {
  await pickLogo("image/png");
  expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: "images" }),
  );
});

test("the picker's copy is deleted", async () => {
  await pickLogo("image/png");
  expect(pickedCopy.exists).toBe(false);
});

test("a photo that the picker cannot read is reported", async () => {
  imagePicker.launchImageLibraryAsync.mockRejectedValueOnce(
    new Error("Failed to read picked image"),
  );
  await pickLogo("image/png");
  expect(screen.getByText(/could not be read/)).toBeTruthy();
});
