import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { describe, expect, test } from "vitest";
import { runAsProfessional } from "../../apps/server/src/db/tenantScope";
import { buildPrescriptionBody, createDraft, issueDocument, LETTER_BODY } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);

function requestCancel(id: string, reason = "Wrong patient") {
  return account.request<ClinicalDocument>("POST", `/documents/${id}/cancel`, { reason });
}

function updateAsOwner(id: string, assignment: string) {
  return server.context.pool.query(`UPDATE documents SET ${assignment} WHERE id = $1`, [id]);
}

describe("cancelling", () => {
  test("records the reason and the professional's calendar day", async () => {
    const { id } = await issueDocument(account, patient.id);
    server.setTime("2030-02-01T01:30:00Z");

    const { body } = await requestCancel(id);

    expect(body).toMatchObject({
      status: "cancelled",
      cancelReason: "Wrong patient",
      cancelledAt: "2030-02-01T01:30:00.000Z",
      printout: { cancellationNotice: "Cancelled on 31 January 2030" },
    });
  });

  test("requires a reason", async () => {
    const { id } = await issueDocument(account, patient.id);

    expect(await requestCancel(id, "  ")).toMatchObject({
      status: 422,
      body: { fields: { reason: expect.any(String) } },
    });
  });

  test("is refused for a draft", async () => {
    const { id } = await createDraft(account, patient.id);

    expect((await requestCancel(id)).status).toBe(409);
  });

  test("a retry returns the first result", async () => {
    const { id } = await issueDocument(account, patient.id);
    const first = await requestCancel(id);

    expect(await requestCancel(id)).toMatchObject({ status: 200, body: first.body });
  });

  test("cannot be repeated with another reason", async () => {
    const { id } = await issueDocument(account, patient.id);
    await requestCancel(id);

    expect((await requestCancel(id, "Wrong date")).status).toBe(409);
  });

  test("works for an archived patient", async () => {
    const { id } = await issueDocument(account, patient.id);
    await account.patch(`/patients/${patient.id}`, { revision: 1, archived: true });

    expect((await requestCancel(id)).body.status).toBe("cancelled");
  });
});

describe("the database", () => {
  test.each([
    `body = jsonb_set(body, '{prescriptionItems,0,dose}', '"9 tablets"')`,
    `printout = printout || '{"title": "Edited"}'`,
    "verification_code = 'AAAAAAAA'",
    "issued_at = issued_at - interval '1 day'",
    "reviewed_alert_ids = '{added}'",
    "cancel_reason = 'Never cancelled'",
  ])("refuses %s on an issued document", async (assignment) => {
    const { id } = await issueDocument(
      account,
      patient.id,
      buildPrescriptionBody({ drugName: "Losartan" }),
    );

    await expect(updateAsOwner(id, assignment)).rejects.toThrow("immutable");
  });

  test("refuses to make an issued document a draft again", async () => {
    const { id } = await issueDocument(account, patient.id);
    const assignments =
      "status = 'draft', issued_at = NULL, verification_code = NULL, printout = NULL";

    await expect(updateAsOwner(id, assignments)).rejects.toThrow("cannot move back");
  });

  test.each([
    ["sent", "issued"],
    ["viewed", "sent"],
    ["cancelled", "viewed"],
  ])("refuses a status change from %s to %s", async (currentStatus, earlierStatus) => {
    const { id } = await issueDocument(account, patient.id);
    await updateAsOwner(id, `status = '${currentStatus}'`);

    await expect(updateAsOwner(id, `status = '${earlierStatus}'`)).rejects.toThrow(
      "cannot move back",
    );
  });

  test("refuses a change to the reason of a cancelled document", async () => {
    const { id } = await issueDocument(account, patient.id);
    await requestCancel(id);

    await expect(updateAsOwner(id, "cancel_reason = 'Edited'")).rejects.toThrow("immutable");
  });

  test("refuses the tenant role's deletion of an issued document", async () => {
    await issueDocument(account, patient.id);

    const deletion = runAsProfessional(server.context, account.id, ({ db }) =>
      db.deleteFrom("documents").execute(),
    );

    await expect(deletion).rejects.toThrow("cannot be deleted");
  });

  test("lets the owner role delete a document together with its replacement", async () => {
    const { id } = await issueDocument(account, patient.id);
    await issueDocument(account, patient.id, { ...LETTER_BODY, replacesId: id });

    const { rowCount } = await server.context.pool.query(
      "DELETE FROM documents WHERE patient_id = $1",
      [patient.id],
    );

    expect(rowCount).toBe(2);
  });
});
