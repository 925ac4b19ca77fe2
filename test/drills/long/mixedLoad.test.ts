import { MAX_IMPORT_ROW_COUNT } from "@rubrica/clinical/patientImport";
import { expect, test } from "vitest";
import { buildPracticeTable, TABLE_ENCODERS, widenTable } from "../../support/largeSheets";
import { createCameraPhoto, createLargestPhoto, runUnderMixedLoad } from "../../support/mixedLoad";
import { importFile } from "../../support/patientImports";
import { setUpCluster, signUp } from "../support/cluster";
import { expectNoImpact } from "../support/impact";

const OPTIONS = { timeout: 5 * 60_000 };
const ARCHIVED_PATIENT_COUNT = 200;

const cluster = setUpCluster(1);

test.each([
  ["camera photos", createCameraPhoto, false],
  ["the largest photos", createLargestPhoto, true],
])(
  "uploads of %s, an import and an archive at once keep a used server under the memory cap",
  OPTIONS,
  async (_description, createPhoto, allowsBusyUploads) => {
    const file = await TABLE_ENCODERS.XLSX(widenTable(buildPracticeTable(MAX_IMPORT_ROW_COUNT)));
    const account = await signUp(cluster);
    const load = {
      archiveAccount: await signUp(cluster),
      uploadAccount: await signUp(cluster),
      photo: await createPhoto(),
      allowsBusyUploads,
    };
    const archivedTable = buildPracticeTable(ARCHIVED_PATIENT_COUNT);
    await importFile(load.archiveAccount, await TABLE_ENCODERS.CSV(archivedTable));
    await runUnderMixedLoad(load, () => importFile(account, file, { dryRun: "true" }));

    const report = await expectNoImpact(cluster, () =>
      runUnderMixedLoad(load, () => importFile(account, file)),
    );

    expect(report.newCount).toBe(MAX_IMPORT_ROW_COUNT);
  },
);
