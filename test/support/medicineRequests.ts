import { randomUUID } from "node:crypto";
import type { CalendarDate, ErrorBody, Page } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { HistoryEntry } from "@rubrica/clinical/history";
import type { MedicineList } from "@rubrica/clinical/medicines";
import { beforeAll, beforeEach } from "vitest";
import type { ApiResponse, TestAccount } from "./apiClient";
import { buildPrescriptionBody, createDraft, createPatient, issueDraft } from "./records";
import { createAccount } from "./testAccounts";
import { setUpTestServer } from "./testServer";

type ListResponse = Promise<ApiResponse<MedicineList & ErrorBody>>;

type MedicinePatient = {
  readonly account: TestAccount;
  readonly id: string;
  /** Each write after this one happens a second later on the same day. */
  setDate(date: CalendarDate): void;
  draftItems(items: object[], fields?: object): Promise<ClinicalDocument>;
  prescribeItems(items: object[], fields?: object): Promise<ClinicalDocument>;
  recordOutside(fields: object): ListResponse;
  /** Stops the first item of `prescription` as ineffective, unless `fields` say otherwise. */
  postAction(prescription: ClinicalDocument, fields?: object): ListResponse;
  getMedicines(): Promise<MedicineList>;
  listEntries(): Promise<HistoryEntry[]>;
};

/** Starts a server, and gives each test a new patient on 1 March 2027. */
export function setUpMedicinePatient(): MedicinePatient {
  const server = setUpTestServer();
  let account: TestAccount;
  let patientId: string;
  let time: number;

  function setTime(newTime: number): void {
    time = newTime;
    server.setTime(new Date(time).toISOString());
  }

  function postRecord(path: string, fields: object): ListResponse {
    setTime(time + 1000);
    const url = `/patients/${patientId}/medications/${path}`;
    return account.request("POST", url, { id: randomUUID(), ...fields });
  }

  const patient: MedicinePatient = {
    get account() {
      return account;
    },
    get id() {
      return patientId;
    },
    setDate: (date) => setTime(Date.parse(`${date}T10:00:00-03:00`)),
    draftItems(items, fields) {
      setTime(time + 1000);
      return createDraft(account, patientId, { ...buildPrescriptionBody(...items), ...fields });
    },
    prescribeItems: async (items, fields) =>
      issueDraft(account, (await patient.draftItems(items, fields)).id),
    recordOutside: (fields) =>
      postRecord("outside", { dose: "1 tablet", frequency: "Once a day", ...fields }),
    postAction: ({ prescriptionItems }, fields) =>
      postRecord("actions", {
        type: "stop",
        reason: "ineffective",
        courseId: prescriptionItems[0]?.id,
        ...fields,
      }),
    getMedicines: () => account.get(`/patients/${patientId}/medications`),
    listEntries: async () =>
      (await account.get<Page<HistoryEntry>>(`/patients/${patientId}/history`)).items,
  };

  beforeAll(async () => {
    account = await createAccount(server);
  });
  beforeEach(async () => {
    patient.setDate("2027-03-01");
    patientId = (await createPatient(account)).id;
  });
  return patient;
}
