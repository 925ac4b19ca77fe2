import { MAX_PHOTO_SIDE_PIXELS } from "@rubrica/clinical/attachments";
import { randomUUID } from "expo-crypto";
import { getDocumentAsync, type DocumentPickerOptions } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import { Platform } from "react-native";

export type FileSource = "camera" | "library" | "pdf";

/** The app's own copy of what was picked. `mimeType` is the picker's guess. */
export type PickedFile = { uri: string; name: string; mimeType?: string; byteCount: number };

export type FilePicker = {
  /** Resolves to false when the user refuses, now or earlier. The other sources need no access. */
  requestCameraAccess(): Promise<boolean>;
  /** Empty when the user cancels. */
  pickFiles(source: FileSource): Promise<PickedFile[]>;
  /** Null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Writes an upright JPEG of at most `MAX_PHOTO_SIDE_PIXELS` a side, and returns its URI. */
  scalePhoto(uri: string): Promise<string>;
  readFile(uri: string): Promise<ArrayBuffer>;
};

const MAX_SELECTION_COUNT = 20;
const JPEG_QUALITY = 0.85;

function toPickedPhotos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, mimeType }) => {
    const { name, size } = new File(uri);
    return { uri, name, mimeType, byteCount: size };
  });
}

function moveToCache(file: File): void {
  const directory = new Directory(Paths.cache, "DocumentPicker");
  directory.create({ idempotent: true });
  file.moveSync(new File(directory, randomUUID() + file.extension));
}

async function pickDocuments(options: DocumentPickerOptions): Promise<PickedFile[]> {
  // iOS makes its own copy outside the cache. Copying that one would leave it there after sign-out.
  const hasSystemCopy = Platform.OS === "ios";
  const { assets } = await getDocumentAsync({
    ...options,
    copyToCacheDirectory: !hasSystemCopy,
  });
  return (assets ?? []).map(({ uri, name, mimeType }) => {
    const file = new File(uri);
    if (hasSystemCopy) moveToCache(file);
    return { uri: file.uri, name, mimeType, byteCount: file.size };
  });
}

export const expoFilePicker: FilePicker = {
  requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,

  async pickFiles(source) {
    if (source === "pdf") return pickDocuments({ type: "application/pdf", multiple: true });
    if (source === "camera") return toPickedPhotos(await launchCameraAsync());
    return toPickedPhotos(
      await launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: MAX_SELECTION_COUNT,
      }),
    );
  },

  async pickSpreadsheet() {
    // Providers label a CSV file with many media types, so a filter would disable ordinary files.
    const [file] = await pickDocuments({ type: "*/*" });
    return file ?? null;
  },

  async scalePhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    // A decoded photo takes up to 200 MB, which must not wait for the garbage collector.
    const nativeObjects: { release(): void }[] = [context];
    try {
      const original = await context.renderAsync();
      nativeObjects.push(original);
      const longSide = original.width >= original.height ? "width" : "height";
      if (original[longSide] > MAX_PHOTO_SIDE_PIXELS)
        context.resize({ [longSide]: MAX_PHOTO_SIDE_PIXELS });

      const scaled = await context.renderAsync();
      nativeObjects.push(scaled);
      return (await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },

  readFile: async (uri) => new File(uri).arrayBuffer(),
};

/** The system, or a sign-out, may have emptied the cache already. */
export function deletePickedFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
