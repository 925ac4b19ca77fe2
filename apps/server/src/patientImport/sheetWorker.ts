import { parentPort, workerData } from "node:worker_threads";
import { splitIntoBatches } from "./batches";
import { readPatientSheet } from "./readPatientSheet";
import type { SheetWorkerInput, SheetWorkerOutput } from "./workerSheetReader";

const { bytes, options } = workerData as SheetWorkerInput;
const result = await readPatientSheet(Buffer.from(bytes), options);

const encoder = new TextEncoder();
const rows = result.sheet?.rows.splice(0) ?? [];
const rowBatches = splitIntoBatches(rows).map(
  (batch) => encoder.encode(JSON.stringify(batch)).buffer,
);
parentPort?.postMessage({ result, rowBatches } satisfies SheetWorkerOutput, rowBatches);
