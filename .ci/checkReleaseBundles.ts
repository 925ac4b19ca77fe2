import { deepStrictEqual, ok } from "node:assert";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const BUNDLE_DIRECTORIES = ["apps/server/dist", "apps/mobile/dist"];
const NON_RELEASE_SOURCE = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;
/** pdf-lib's ES build imports this wrapper, which throws as Metro loads it. */
const BROKEN_TSLIB_WRAPPER = "pdf-lib/node_modules/tslib/modules/index.js";

for (const directory of BUNDLE_DIRECTORIES) {
  const allSources = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), "utf8")).sources,
    );
  const sources = allSources.filter((source) => !source.includes("node_modules/"));

  ok(sources.length > 0, `${directory} has no source map that lists project files`);
  deepStrictEqual(
    sources.filter((source) => NON_RELEASE_SOURCE.test(source)),
    [],
  );
  ok(
    !allSources.some((source) => source.endsWith(BROKEN_TSLIB_WRAPPER)),
    `${directory} holds ${BROKEN_TSLIB_WRAPPER}, which throws at launch`,
  );
  console.log(`${directory}: ${new Set(sources).size} project files, none from dev/ or test/`);
}
