import type { SheetReader } from "../apps/server/src/context";
import { readPatientSheet } from "../apps/server/src/patientImport/readPatientSheet";
import { createWorkerSheetReader } from "../apps/server/src/patientImport/workerSheetReader";

/** The release's reader, on the source instead of the build. */
export const readSheetInWorker = createWorkerSheetReader(
  new URL("sheetWorker.js", import.meta.url),
);

/** For many small files, where compiling the source for each worker would take most of the time. */
export const readSheetInProcess: SheetReader = (bytes, options) =>
  readPatientSheet(Buffer.from(bytes), options);
