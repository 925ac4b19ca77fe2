// A worker thread does not inherit the TypeScript loader of its parent.
import { tsImport } from "tsx/esm/api";

await tsImport("../apps/server/src/patientImport/sheetWorker.ts", import.meta.url);
