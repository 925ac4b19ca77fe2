import { MAX_PHOTO_SIDE_PIXELS } from "@rubrica/clinical/attachments";
import type { FilePicker, PickedFile } from "../../apps/mobile/src/services/filePicker";

function toPickedFile(file: File): PickedFile {
  const { name, type: mimeType, size: byteCount } = file;
  return { uri: URL.createObjectURL(file), name, mimeType, byteCount };
}

type ChooserAttributes = { accept?: string; capture?: string; multiple?: boolean };

function openFileChooser(attributes: ChooserAttributes): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement("input"), { type: "file" }, attributes);
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** The file chooser stands in for the camera and the pickers, and object URLs for cached files. */
export const browserFilePicker: FilePicker = {
  requestCameraAccess: async () => true,
  pickFiles(source) {
    if (source === "camera") return openFileChooser({ accept: "image/*", capture: "environment" });
    const accept = source === "pdf" ? "application/pdf" : "image/*";
    return openFileChooser({ accept, multiple: true });
  },
  async pickSpreadsheet() {
    const [file] = await openFileChooser({});
    return file ?? null;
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
