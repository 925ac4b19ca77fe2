import { expect, test } from "vitest";
import { getFile, listPaths, unzip } from "../../support/archives";
import { copyIssuedDocument, copyRow } from "../../support/largeRecords";
import { importFile } from "../../support/patientImports";
import { createPatient, issueDocument } from "../../support/records";
import { setUpCluster, signUp } from "../support/cluster";
import { expectNoImpact } from "../support/impact";

const OPTIONS = { timeout: 30 * 60_000 };

const cluster = setUpCluster(1);

test(
  "20,000 patients are archived within the memory cap, and their sheet imports",
  OPTIONS,
  async () => {
    const account = await signUp(cluster);
    const { id } = await createPatient(account, {
      allergies: ["Dipirona"],
      phone: "+5511987654321",
    });
    await copyRow(
      cluster.pool,
      { table: "patients", id, copyCount: 19_999 },
      { birth_date: "birth_date - generate_series" },
    );
    await copyIssuedDocument(cluster.pool, (await issueDocument(account, id)).id, 999);

    const archive = await unzip(
      await expectNoImpact(cluster, () => account.get<Buffer>("/me/archive")),
    );

    expect(listPaths(archive, /record\.html$/)).toHaveLength(20_000);
    expect(listPaths(archive, /documents\//)).toHaveLength(1000);
    const { newCount } = await importFile(await signUp(cluster), getFile(archive, ".xlsx"));
    expect(newCount).toBe(20_000);
  },
);
