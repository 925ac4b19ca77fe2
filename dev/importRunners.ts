import type { ImportRunner } from "../apps/server/src/context";
import { runImportJob } from "../apps/server/src/patientImport/importJob";
import { createProcessRunner } from "../apps/server/src/patientImport/processRunner";

/** The release's runner, on the source instead of the build. */
export const runImportInChild = createProcessRunner(
  new URL("../apps/server/src/patientImport/importProcess.ts", import.meta.url),
  { nodeFlags: ["--import", "tsx"] },
);

/** For many small files, where compiling the source for each child would take most of the time. */
export const runImportInline: ImportRunner = async (job) =>
  Buffer.from([...(await runImportJob(job))].join(""));
