import { expect, test } from "vitest";
import { getFile, listPaths, unzip } from "../../support/archives";
import { copyIssuedDocument, copyRow } from "../../support/largeRecords";
import { importFile } from "../../support/patientImports";
import { createPatient, issueDocument } from "../../support/records";
import { setUpCluster, signUp } from "../support/cluster";
import { expectNoImpact } from "../support/impact";

const OPTIONS = { timeout: 10 * 60_000 };
const PATIENT_COUNT = 1000;
const DOCUMENT_COUNT = 500;

const cluster = setUpCluster(1);

test(
  "1,000 patients are archived within the memory cap, and their sheet imports",
  OPTIONS,
  async () => {
    const account = await signUp(cluster);
    const { id } = await createPatient(account, {
      allergies: ["Dipirona"],
      phone: "+5511987654321",
    });
    await copyRow(
      cluster.pool,
      { table: "patients", id, copyCount: PATIENT_COUNT - 1 },
      { birth_date: "birth_date - generate_series" },
    );
    await copyIssuedDocument(
      cluster.pool,
      (await issueDocument(account, id)).id,
      DOCUMENT_COUNT - 1,
    );

    const archive = await unzip(
      await expectNoImpact(cluster, () => account.get<Buffer>("/me/archive")),
    );

    expect(listPaths(archive, /record\.html$/)).toHaveLength(PATIENT_COUNT);
    expect(listPaths(archive, /documents\//)).toHaveLength(DOCUMENT_COUNT);
    const { newCount } = await importFile(await signUp(cluster), getFile(archive, ".xlsx"));
    expect(newCount).toBe(PATIENT_COUNT);
  },
);
