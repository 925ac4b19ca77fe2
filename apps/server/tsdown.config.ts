import { defineConfig } from "tsdown";

export default defineConfig({
  entry: ["src/main.ts", "src/commands/*.ts", "src/patientImport/sheetWorker.ts", "!**/*.test.ts"],
  platform: "node",
  target: "node20",
  // The workspace package is TypeScript source, which Node cannot import.
  deps: { alwaysBundle: [/^@rubrica\/clinical/] },
});
