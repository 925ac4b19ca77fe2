import { setImmediate as waitForNextTurn } from "node:timers/promises";
import type { Steps } from "@rubrica/clinical/patientSheets";
import { ApiError } from "../common/errors";

/** Another request waits for one slice at each of its turns of the event loop. */
const MIN_SLICE_MS = 3;
const MAX_SLICE_MS = 15;

const UNFINISHED_MESSAGE = {
  en: "The server could not finish this file. Try again, or split it into smaller files.",
  "pt-BR":
    "O servidor não conseguiu concluir este arquivo. Tente de novo ou divida-o em arquivos menores.",
};

/** Shares the event loop between one import and other requests. Past its timeout, it throws a 503. */
export type Pacer = {
  /** Await this after each short step. It lets other work run once the time slice is over. */
  pause(): Promise<void>;
  runSteps<Result>(steps: Steps<Result>): Promise<Result>;
  visitItems<Item>(items: Iterable<Item>, visitItem: (item: Item) => void): Promise<void>;
};

export function createPacer(timeoutMs: number): Pacer {
  const deadlineMs = performance.now() + timeoutMs;
  let sliceEndMs = 0;

  function isSliceOver(): boolean {
    return performance.now() >= sliceEndMs;
  }

  async function pause(): Promise<void> {
    if (!isSliceOver()) return;
    const pauseStartMs = performance.now();
    await waitForNextTurn();
    const nowMs = performance.now();
    if (nowMs >= deadlineMs) {
      throw new ApiError(503, { code: "unfinished", message: UNFINISHED_MESSAGE });
    }
    // As long as the other work took, so that a busy server still gives the import half its time.
    sliceEndMs = nowMs + Math.min(Math.max(nowMs - pauseStartMs, MIN_SLICE_MS), MAX_SLICE_MS);
  }

  return {
    pause,
    async runSteps(steps) {
      for (;;) {
        if (isSliceOver()) await pause();
        const step = steps.next();
        if (step.done) return step.value;
      }
    },
    async visitItems(items, visitItem) {
      for (const item of items) {
        if (isSliceOver()) await pause();
        visitItem(item);
      }
    },
  };
}
