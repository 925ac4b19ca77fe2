import { deepStrictEqual, ok } from "node:assert";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const BUNDLE_DIRECTORIES = ["apps/server/dist", "apps/mobile/dist"];
const NON_RELEASE_SOURCE = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;

for (const directory of BUNDLE_DIRECTORIES) {
  const sources = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), "utf8")).sources,
    )
    .filter((source) => !source.includes("node_modules/"));

  ok(sources.length > 0, `${directory} has no source map that lists project files`);
  deepStrictEqual(
    sources.filter((source) => NON_RELEASE_SOURCE.test(source)),
    [],
  );
  console.log(`${directory}: ${new Set(sources).size} project files, none from dev/ or test/`);
}
