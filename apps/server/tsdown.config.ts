import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { defineConfig } from "tsdown";

/** Any change to these can change a patient's stored medicine list. */
const HASHED_DIRECTORIES = ["src", "../../packages/clinical/src"];

function hashSources(): string {
  const hash = createHash("sha256");
  for (const directory of HASHED_DIRECTORIES.map((path) => join(import.meta.dirname, path))) {
    const paths = readdirSync(directory, { recursive: true, encoding: "utf8" });
    for (const path of paths.filter((each) => /\.(tsx?|json)$/.test(each)).sort()) {
      hash.update(readFileSync(join(directory, path)));
    }
  }
  return hash.digest("hex");
}

export default defineConfig({
  entry: ["src/main.ts", "src/commands/*.ts", "!**/*.test.ts"],
  platform: "node",
  target: "node20",
  env: { RUBRICA_SOURCE_HASH: hashSources() },
  deps: {
    alwaysBundle: [
      // The workspace package is TypeScript source, which Node cannot import.
      /^@rubrica\/clinical/,
      // V8 keeps the text of every loaded module, and these are large with unused code and comments.
      /^(date-fns|kysely|nodemailer|zod)(\/|$)/,
      // Otherwise it would load a second zod.
      "fastify-type-provider-zod",
    ],
  },
  outputOptions: { comments: { legal: true, annotation: false, jsdoc: false } },
});
