import type { FastifyRequest } from "fastify";
import fastq from "fastq";

/** Bounds the memory of exports, and leaves most pool connections to other requests. */
const CONCURRENT_TRANSACTION_COUNT = 2;

export type ExportSession = Pick<FastifyRequest, "runAsTenant">;

/** Returns a function that wraps a request, so that its transactions wait in one shared queue. */
export function createExportQueue(): (request: FastifyRequest) => ExportSession {
  const queue = fastq.promise(
    (runTransaction: () => Promise<unknown>) => runTransaction(),
    CONCURRENT_TRANSACTION_COUNT,
  );
  return (request) => ({
    runAsTenant: (work) => queue.push(() => request.runAsTenant(work)) as ReturnType<typeof work>,
  });
}
