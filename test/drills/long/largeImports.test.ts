import { MAX_IMPORT_ROW_COUNT } from "@rubrica/clinical/patientImport";
import { expect, test } from "vitest";
import { buildPracticeTable, TABLE_ENCODERS, widenTable } from "../../support/largeSheets";
import { importFile, importRows, undoImport } from "../../support/patientImports";
import { setUpCluster, signUp } from "../support/cluster";
import { expectNoImpact } from "../support/impact";

const MAX_DURATION_MS = 15_000;
const TEST_TIMEOUT_MS = 180_000;

const cluster = setUpCluster(1);
const table = buildPracticeTable(MAX_IMPORT_ROW_COUNT);

/** The duration is checked only under `npm run drill`, which runs one drill at a time. */
function measureStep<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return expectNoImpact(cluster, async () => {
    const startMs = performance.now();
    const result = await work();
    const durationMs = Math.round(performance.now() - startMs);
    console.log(`${name}: ${durationMs} ms`);
    if (process.env.ASSERT_TIMINGS) expect.soft(durationMs).toBeLessThan(MAX_DURATION_MS);
    return result;
  });
}

test(
  "20,000 rows import and undo after PostgreSQL planned its queries for small tables",
  async () => {
    const account = await signUp(cluster);
    const file = await TABLE_ENCODERS.CSV(table);
    await importRows(account, [{ name: "Eva Prado", conditions: "Gout" }]);
    await cluster.pool.query("ANALYZE");
    for (let round = 0; round < 10; round += 1) {
      await undoImport(account, await importRows(account, [{ conditions: "Gout" }]));
    }

    const report = await measureStep("import", () => importFile(account, file));
    const result = await measureStep("undo", () => undoImport(account, report));

    expect(result).toEqual({ removedCount: MAX_IMPORT_ROW_COUNT, keptCount: 0 });
  },
  TEST_TIMEOUT_MS,
);

test.each(["CSV", "XLSX"] as const)(
  "20,000 rows of %s are checked, imported and found again",
  async (format) => {
    const account = await signUp(cluster);
    const file = await TABLE_ENCODERS[format](table);

    const preview = await measureStep("dry run", () =>
      importFile(account, file, { dryRun: "true" }),
    );
    const report = await measureStep("import", () => importFile(account, file));
    const secondReport = await measureStep("second run", () => importFile(account, file));

    expect([preview.newCount, report.newCount, secondReport.existingCount]).toEqual(
      Array(3).fill(MAX_IMPORT_ROW_COUNT),
    );
  },
  TEST_TIMEOUT_MS,
);

test.each(["CSV", "XLSX"] as const)(
  "20,000 rows of %s with 10 MB of text import",
  async (format) => {
    const account = await signUp(cluster);
    const longTable = table.map((cells, index) =>
      cells.with(-1, cells.at(-1)!.repeat(index ? 5 : 1)),
    );
    const file = await TABLE_ENCODERS[format](longTable);

    const report = await measureStep("import", () => importFile(account, file));

    expect(report.newCount).toBe(MAX_IMPORT_ROW_COUNT);
  },
  TEST_TIMEOUT_MS,
);

test.each(["CSV", "XLSX"] as const)(
  "20,000 rows of %s with 36 columns import",
  async (format) => {
    const account = await signUp(cluster);
    const file = await TABLE_ENCODERS[format](widenTable(table));

    const report = await measureStep("import", () => importFile(account, file));

    expect(report.newCount).toBe(MAX_IMPORT_ROW_COUNT);
  },
  TEST_TIMEOUT_MS,
);

test(
  "20,000 stored patients gain an allergy",
  async () => {
    const account = await signUp(cluster);
    await importFile(account, await TABLE_ENCODERS.CSV(table));
    const allergyIndex = table[0]!.indexOf("Alergias");
    const newTable = table.map((cells, index) =>
      index ? cells.with(allergyIndex, "Iodo") : cells,
    );
    const file = await TABLE_ENCODERS.CSV(newTable);

    const report = await measureStep("import", () =>
      importFile(account, file, { addAllergies: "true" }),
    );

    expect(report.newAllergyPatientCount).toBe(MAX_IMPORT_ROW_COUNT);
  },
  TEST_TIMEOUT_MS,
);
