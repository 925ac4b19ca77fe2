import { defineConfig, type UserConfig } from "tsdown";

const SHARED_OPTIONS = {
  platform: "node",
  target: "node20",
  // The workspace package is TypeScript source, which Node cannot import.
  deps: { alwaysBundle: [/^@rubrica\/clinical/] },
} satisfies UserConfig;

export default defineConfig([
  { ...SHARED_OPTIONS, entry: ["src/main.ts", "src/commands/*.ts", "!**/*.test.ts"] },
]);
