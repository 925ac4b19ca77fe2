import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { toByteArray } from "base64-js";
import * as ImagePicker from "expo-image-picker";
import type { DeviceServices } from "../../services/deviceServices";

type PickedImage =
  | { status: "picked"; content: ArrayBuffer }
  | { status: "cancelled" | "denied" | "tooLarge" | "unreadable" };

// Below 1, or Android returns the original bytes in `base64` instead of a JPEG.
const JPEG_QUALITY = 0.7;
const TRANSPARENT_MEDIA_TYPES = ["image/png", "image/webp"];

/** `base64` is always JPEG, which converts HEIC but loses transparency. The file keeps its format. */
async function readAsset(asset: ImagePicker.ImagePickerAsset): Promise<ArrayBuffer> {
  if (asset.base64 && !TRANSPARENT_MEDIA_TYPES.includes(asset.mimeType ?? "")) {
    return new Uint8Array(toByteArray(asset.base64)).buffer;
  }
  const response = await fetch(asset.uri);
  return response.arrayBuffer();
}

function isAccessDenial(error: unknown): boolean {
  return error instanceof Error && "code" in error && String(error.code).includes("PERMISSION");
}

/** The system picker needs no library access, so none is requested. */
export async function pickImage({ deletePickedFile }: DeviceServices): Promise<PickedImage> {
  try {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      base64: true,
      quality: JPEG_QUALITY,
    });
    const asset = assets?.[0];
    if (!asset) return { status: "cancelled" };
    const content = await readAsset(asset).finally(() => deletePickedFile(asset.uri));
    return content.byteLength > MAX_FILE_BYTES
      ? { status: "tooLarge" }
      : { status: "picked", content };
  } catch (error) {
    return { status: isAccessDenial(error) ? "denied" : "unreadable" };
  }
}
