import { setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import { changeLanguage } from "i18next";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { describeNotice } from "../../../apps/mobile/src/features/sync/kinds/conflictNotice";
import { parseOutboxRecords } from "../../../apps/mobile/src/features/sync/storedItems";
import { retryItem } from "../../../apps/mobile/src/features/sync/syncOutbox";
import { localizeRejection } from "../../../apps/mobile/src/features/sync/uploadErrors";
import { uploadPatientDrafts } from "../../../apps/mobile/src/features/wizard/uploadPatientDrafts";
import { createItem } from "../../../apps/mobile/src/store/outboxItems";
import {
  editPatient,
  listWaitingItems,
  signTogether,
  writeLetter,
  writeNote,
} from "../../support/phoneActions";
import { createDraft } from "../../support/records";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { email: "old@example.test" });
const phone = setUpPhone(server, account);

afterEach(() => changeLanguage("en"));

test("a notice from an English session reads in Portuguese, with the typed values", async () => {
  await phone.disconnect();
  await editPatient(phone, patient, { birthDate: "1985-02-03", sex: "male", email: null });
  const otherChanges = { birthDate: "1970-01-01", sex: "other", email: "new@example.test" };
  await account.patch(`/patients/${patient.id}`, { revision: 1, ...otherChanges });
  await phone.reconnect();
  await phone.restart();

  await changeLanguage("pt-BR");

  expect(listWaitingItems(phone)).toMatchObject([
    {
      title: "Alteração não aplicada: Data de nascimento, Sexo, E-mail",
      text: expect.stringContaining(
        "Data de nascimento: 03/02/1985\nSexo: Masculino\nE-mail: em branco",
      ),
    },
  ]);
});

test("a notice that was stored as English text keeps that text", () => {
  const reference = { patientId: patient.id, patientName: patient.name };
  const wording = { title: "Not changed: E-mail", message: "E-mail: here@example.test" };
  const value = createItem("conflictNotice", randomUUID(), { ...reference, ...wording });

  const { items } = parseOutboxRecords([{ name: `outbox/${value.id}`, value }]);

  expect(items.map(({ content }) => describeNotice(content, "pt-BR"))).toEqual([
    { title: wording.title, text: wording.message },
  ]);
});

test("a note written in English has a Portuguese title", async () => {
  await phone.disconnect();
  await writeNote(phone, patient, "Home visit");

  await changeLanguage("pt-BR");

  expect(listWaitingItems(phone)).toMatchObject([
    { title: "Anotação: Consulta, 10/03/2025", text: "Home visit" },
  ]);
});

test("a PDF queued in English has a Portuguese title", async () => {
  const body = { type: "exam", examItems: [{ examName: "INR" }] };
  await signTogether(phone, account, [await createDraft(account, patient.id, body)]);
  await phone.restart();

  await changeLanguage("pt-BR");

  expect(listWaitingItems(phone)).toMatchObject([{ title: "PDF: Pedido de exames" }]);
});

describe("a draft that was refused in English before a restart", () => {
  let draftId: string;

  beforeEach(async () => {
    await account.patch(`/patients/${patient.id}`, { revision: 1, archived: true });
    draftId = writeLetter(phone, patient, "Dear colleague");
    await phone.reconnect();
    await phone.restart();
  });

  function getRejection() {
    return phone.getState().outbox.items[draftId]!.rejection!;
  }

  test("stops signing with the server's message", async () => {
    await expect(phone.dispatch(uploadPatientDrafts(patient.id, [draftId]))).rejects.toMatchObject({
      status: 409,
      message: "This patient is archived. Restore them to issue a new document.",
    });
  });

  test("gives its reason in Portuguese", () => {
    expect(localizeRejection(getRejection(), "pt-BR").message).toBe(
      "Este paciente está arquivado. Restaure o cadastro primeiro.",
    );
  });

  test("says to sync again when the app does not know the code", () => {
    const { message } = localizeRejection({ ...getRejection(), code: "newer_code" }, "pt-BR");

    expect(message).toContain("Tente de novo para ver o motivo");
  });

  test("takes the server's Portuguese message on Retry", async () => {
    await changeLanguage("pt-BR");

    await phone.dispatch(retryItem(draftId));

    expect(getRejection()).toMatchObject({
      language: "pt-BR",
      message: expect.stringContaining("para emitir"),
    });
  });
});
