import { createConcurrencyLimit, type ConcurrencyLimit } from "./concurrencyLimit";

/** Below the app's 15-second request timeout. */
const QUEUE_TIMEOUT_MS = 10_000;
/** For slots that a slow client can hold for minutes, where waiting longer would not help. */
const SHORT_QUEUE_TIMEOUT_MS = 1000;
/** For a step of a transfer that has started, which a refusal would cut short. */
const LONG_QUEUE_TIMEOUT_MS = 40_000;
/** Outlasts an import of the largest file. */
const LARGE_JOB_QUEUE_TIMEOUT_MS = 15_000;

const MAX_TRANSACTION_COUNT = 4;
const MAX_LARGE_BODY_COUNT = 4;
/** Above the 20 PDFs of a full batch. */
const MAX_TRANSFER_COUNT = 24;
const MAX_REPLY_FORM_COUNT = 4;
export const MAX_EXPORT_COUNT = 4;

/** How one process shares its pool connections, memory and CPU between accounts. */
export type Capacity = Record<
  | "transactions"
  | "expensiveRequests"
  | "largeBodies"
  | "fileTransfers"
  | "replyForms"
  | "fileChunks"
  | "imageConversions"
  | "largeJobs"
  | "exportDownloads"
  | "exportTransactions",
  ConcurrencyLimit
>;

export function createCapacity(): Capacity {
  return {
    transactions: createConcurrencyLimit({
      maxPerKey: MAX_TRANSACTION_COUNT,
      maxWaitMs: QUEUE_TIMEOUT_MS,
      message: {
        en: `Too many requests are waiting. The limit is ${MAX_TRANSACTION_COUNT} at a time.`,
        "pt-BR": `Há muitas solicitações na fila. O limite é de ${MAX_TRANSACTION_COUNT} por vez.`,
      },
    }),
    expensiveRequests: createConcurrencyLimit({
      maxPerKey: 1,
      maxWaitMs: QUEUE_TIMEOUT_MS,
      message: {
        en: "Too many large requests are waiting. The limit is 1 at a time.",
        "pt-BR": "Há muitas solicitações grandes na fila. O limite é de 1 por vez.",
      },
    }),
    largeBodies: createConcurrencyLimit({
      maxPerKey: MAX_LARGE_BODY_COUNT,
      maxTotal: 8 * MAX_LARGE_BODY_COUNT,
      maxWaitMs: QUEUE_TIMEOUT_MS,
      message: {
        en: `Too many long texts are being saved. The limit is ${MAX_LARGE_BODY_COUNT} at a time.`,
        "pt-BR": `Há muitos textos longos sendo salvos. O limite é de ${MAX_LARGE_BODY_COUNT} por vez.`,
      },
    }),
    fileTransfers: createConcurrencyLimit({
      maxPerKey: MAX_TRANSFER_COUNT,
      maxTotal: 5 * MAX_TRANSFER_COUNT,
      maxWaitMs: SHORT_QUEUE_TIMEOUT_MS,
      message: {
        en: `Too many files are being transferred. The limit is ${MAX_TRANSFER_COUNT} at a time.`,
        "pt-BR": `Há muitos arquivos em transferência. O limite é de ${MAX_TRANSFER_COUNT} por vez.`,
      },
    }),
    replyForms: createConcurrencyLimit({
      maxPerKey: MAX_REPLY_FORM_COUNT,
      maxTotal: 8 * MAX_REPLY_FORM_COUNT,
      maxWaitMs: QUEUE_TIMEOUT_MS,
      message: {
        en: `Too many replies are being sent. The limit is ${MAX_REPLY_FORM_COUNT} at a time.`,
        "pt-BR": `Há muitas respostas sendo enviadas. O limite é de ${MAX_REPLY_FORM_COUNT} por vez.`,
      },
    }),
    fileChunks: createConcurrencyLimit({
      maxPerKey: 1,
      maxTotal: 3,
      maxWaitMs: LONG_QUEUE_TIMEOUT_MS,
      message: {
        en: "The server is busy with other files.",
        "pt-BR": "O servidor está ocupado com outros arquivos.",
      },
    }),
    // One conversion takes up to 70 MB.
    imageConversions: createConcurrencyLimit({
      maxPerKey: 1,
      maxTotal: 1,
      maxWaitMs: QUEUE_TIMEOUT_MS,
      message: {
        en: "Too many images are waiting. The limit is 1 at a time.",
        "pt-BR": "Há muitas imagens na fila. O limite é de 1 por vez.",
      },
    }),
    // An import of patients, or the conversion of a very large image. Two would pass the memory cap.
    largeJobs: createConcurrencyLimit({
      maxPerKey: 1,
      maxTotal: 1,
      maxWaitMs: LARGE_JOB_QUEUE_TIMEOUT_MS,
      message: {
        en: "The server is busy with other large files.",
        "pt-BR": "O servidor está ocupado com outros arquivos grandes.",
      },
    }),
    exportDownloads: createConcurrencyLimit({
      maxPerKey: MAX_EXPORT_COUNT,
      maxTotal: 4 * MAX_EXPORT_COUNT,
      maxWaitMs: SHORT_QUEUE_TIMEOUT_MS,
      message: {
        en: `Too many exports are running. The limit is ${MAX_EXPORT_COUNT} at a time.`,
        "pt-BR": `Há muitas exportações em andamento. O limite é de ${MAX_EXPORT_COUNT} por vez.`,
      },
    }),
    exportTransactions: createConcurrencyLimit({
      maxPerKey: 1,
      maxTotal: 2,
      maxWaitMs: LONG_QUEUE_TIMEOUT_MS,
      message: {
        en: "The server is busy with other exports.",
        "pt-BR": "O servidor está ocupado com outras exportações.",
      },
    }),
  };
}
