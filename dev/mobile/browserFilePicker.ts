import { MAX_PHOTO_SIDE_PIXELS } from "@rubrica/clinical/attachments";
import type { FilePicker, FileSource } from "../../apps/mobile/src/services/filePicker";

function openFileChooser(source: FileSource): Promise<File[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = source === "pdf" ? "application/pdf" : "image/*";
  input.multiple = source !== "camera";
  if (source === "camera") input.capture = "environment";
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** The file chooser stands in for the camera and both pickers, and object URLs for cached files. */
export const browserFilePicker: FilePicker = {
  requestCameraAccess: async () => true,
  async pickFiles(source) {
    return (await openFileChooser(source)).map((file) => ({
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type,
      byteCount: file.size,
    }));
  },
  async scalePhoto(uri) {
    const photo = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(photo.width, photo.height));
    const canvas = new OffscreenCanvas(photo.width * scale, photo.height * scale);
    canvas.getContext("2d")?.drawImage(photo, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg" }));
  },
  readFile: async (uri) => (await fetch(uri)).arrayBuffer(),
};
