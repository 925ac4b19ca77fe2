import { once } from "node:events";
import { setImmediate } from "node:timers/promises";
import { Worker } from "node:worker_threads";
import type { SheetOptions, SheetResult, SheetRow } from "@rubrica/clinical/patientImport";
import type { SheetReader } from "../context";

/** Below the 45 seconds after which a silent connection is closed. */
const READ_TIMEOUT_MS = 30_000;

const TOO_COMPLEX_RESULT: SheetResult = {
  refusal: {
    code: "too_large",
    message: {
      en: "This file is too large to read. Split it into smaller files.",
      "pt-BR": "Este arquivo é grande demais para ler. Divida-o em arquivos menores.",
    },
  },
};

/** Of the timeout's signal, and of a worker whose heap is full. */
const OVERLOAD_ERROR_CODES = ["ABORT_ERR", "ERR_WORKER_OUT_OF_MEMORY"];

export type SheetWorkerInput = { bytes: ArrayBuffer; options: SheetOptions };

/** The rows travel apart, as JSON, because cloning them all at once would block the event loop. */
export type SheetWorkerOutput = { result: SheetResult; rowBatches: ArrayBuffer[] };

async function runWorker(workerUrl: URL, input: SheetWorkerInput): Promise<SheetWorkerOutput> {
  const worker = new Worker(workerUrl, { workerData: input, transferList: [input.bytes] });
  try {
    const [output] = await once(worker, "message", {
      signal: AbortSignal.timeout(READ_TIMEOUT_MS),
    });
    return output as SheetWorkerOutput;
  } catch (error) {
    if (!OVERLOAD_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? "")) throw error;
    return { result: TOO_COMPLEX_RESULT, rowBatches: [] };
  } finally {
    await worker.terminate();
  }
}

/** Reads each file in a new thread, whose memory is freed before the rows are matched. */
export function createWorkerSheetReader(workerUrl: URL): SheetReader {
  return async (bytes, options) => {
    const { result, rowBatches } = await runWorker(workerUrl, { bytes, options });
    for (const batch of rowBatches) {
      result.sheet?.rows.push(...(JSON.parse(Buffer.from(batch).toString()) as SheetRow[]));
      await setImmediate();
    }
    return result;
  };
}
