import { once } from "node:events";
import { pipeline } from "node:stream/promises";
import { ApiError } from "../common/errors";
import type { ImportJob } from "../context";
import { describeErrorForLog } from "../http/logging";
import { runImportJob } from "./importJob";
import type { ImportRefusal } from "./processRunner";

// The server has ended, so nobody awaits the report. An open transaction rolls back.
process.once("disconnect", () => process.exit(1));

const [job] = (await once(process, "message")) as [ImportJob];
try {
  await pipeline(await runImportJob(job), process.stdout);
  process.exit();
} catch (error) {
  if (!(error instanceof ApiError)) {
    console.error(JSON.stringify({ error: describeErrorForLog(error), msg: "Import failed" }));
    process.exit(1);
  }
  const refusal: ImportRefusal = { statusCode: error.statusCode, body: error.body };
  process.send?.(refusal, () => process.exit());
}
