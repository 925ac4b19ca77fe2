import { suggestPdfTitle, type PendingAttachment } from "@rubrica/clinical/attachments";
import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { randomUUID } from "expo-crypto";
import type { DeviceServices } from "../../services/deviceServices";
import type { FileSource, PickedFile } from "../../services/filePicker";
import type { AppThunk } from "../../store/createStore";

export type PickingProblem =
  | { type: "cameraDenied" | "pickerFailed" | "unreadablePhoto" }
  | { type: "tooLarge"; name: string };

type PickingResult = { files: PendingAttachment[]; problems: PickingProblem[] };

type PreparedFile = PendingAttachment | PickingProblem;

function preparePdf({ uri, name, byteCount }: PickedFile): PreparedFile {
  if (byteCount > MAX_FILE_BYTES) return { type: "tooLarge", name };
  return { id: randomUUID(), uri, mediaType: "application/pdf", title: suggestPdfTitle(name) };
}

async function preparePhoto(
  { filePicker }: DeviceServices,
  file: PickedFile,
): Promise<PreparedFile> {
  // Android's JPEG encoder turns transparency black, which would hide black text. The server's does not.
  const isSentUnscaled = file.mimeType === "image/png" && file.byteCount <= MAX_FILE_BYTES;
  const uri = isSentUnscaled ? file.uri : await filePicker.scalePhoto(file.uri).catch(() => null);
  return uri
    ? { id: randomUUID(), uri, mediaType: "image/jpeg", title: "" }
    : { type: "unreadablePhoto" };
}

/** Deletes this phone's copies of `files`. */
export function deletePendingAttachments(files: PendingAttachment[]): AppThunk<void> {
  return (_dispatch, _getState, { services }) => {
    for (const { uri } of files) services.deletePickedFile(uri);
  };
}

/** Opens the camera or a picker. Of what was picked, only the returned files stay on the phone. */
export function pickAttachments(source: FileSource): AppThunk<Promise<PickingResult>> {
  return async (_dispatch, _getState, { services }) => {
    const { filePicker } = services;
    const result: PickingResult = { files: [], problems: [] };
    try {
      if (source === "camera" && !(await filePicker.requestCameraAccess()))
        return { files: [], problems: [{ type: "cameraDenied" }] };

      // One at a time, because each photo is decoded whole.
      for (const picked of await filePicker.pickFiles(source)) {
        const prepared =
          source === "pdf" ? preparePdf(picked) : await preparePhoto(services, picked);
        if ("uri" in prepared) result.files.push(prepared);
        else result.problems.push(prepared);
        if (!result.files.some(({ uri }) => uri === picked.uri))
          services.deletePickedFile(picked.uri);
      }
    } catch {
      result.problems.push({ type: "pickerFailed" });
    }
    return result;
  };
}
