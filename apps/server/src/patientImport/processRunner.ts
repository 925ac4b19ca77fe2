import { fork } from "node:child_process";
import { once } from "node:events";
import type { Readable } from "node:stream";
import { ApiError } from "../common/errors";
import type { ImportRunner } from "../context";

/** Below the 45 seconds after which a silent connection is closed. */
const TIMEOUT_MS = 40_000;

/** docs/performance.md has the effect of each. */
const HEAP_FLAGS = [
  "--max-old-space-size=256",
  "--max-semi-space-size=2",
  "--heap-growing-percent=10",
  "--single-threaded-gc",
];

const UNFINISHED_MESSAGE = {
  en: "The server could not finish this file. Try again, or split it into smaller files.",
  "pt-BR":
    "O servidor não conseguiu concluir este arquivo. Tente de novo ou divida-o em arquivos menores.",
};

type RunnerOptions = { nodeFlags?: string[]; timeoutMs?: number };

/** The child's only message. It writes a report to its standard output instead. */
export type ImportRefusal = Pick<ApiError, "statusCode" | "body">;

/**
 * Runs each import in a new process, which gives all of its memory back. A worker thread cannot have
 * a heap limit of its own, because the server's `--max-old-space-size` overrides it.
 */
export function createProcessRunner(
  moduleUrl: URL,
  { nodeFlags = [], timeoutMs = TIMEOUT_MS }: RunnerOptions = {},
): ImportRunner {
  return async (job) => {
    const child = fork(moduleUrl, {
      execArgv: [...HEAP_FLAGS, ...nodeFlags],
      serialization: "advanced",
      stdio: ["ignore", "pipe", "inherit", "ipc"],
      timeout: timeoutMs,
    });
    // Without a free file descriptor, the child has no streams, and its "error" would end the server.
    await once(child, "spawn");

    const refusals: ImportRefusal[] = [];
    child.once("message", (refusal: ImportRefusal) => refusals.push(refusal));
    child.send(job);
    const [chunks] = await Promise.all([
      (child.stdout as Readable).toArray(),
      once(child, "close"),
    ]);

    if (refusals[0]) throw new ApiError(refusals[0].statusCode, refusals[0].body);
    // The signal of the timeout, or of a full heap.
    if (child.signalCode)
      throw new ApiError(503, { code: "unfinished", message: UNFINISHED_MESSAGE });
    if (child.exitCode !== 0) throw new Error(`Import process exited with code ${child.exitCode}`);
    return Buffer.concat(chunks as Buffer[]);
  };
}
