import { expect, test } from "vitest";
import {
  buildAction,
  buildItem,
  buildPrescription,
  deriveList,
} from "../../../../test/support/medicineHistory";
import { formatCourseLine, listLetterMedicines, type MedicineRecord } from "../medicines";
import { buildTreatmentLines } from "./treatmentLines";
import type { DocumentHistoryEntry } from "./types/document";

const ENALAPRIL = { drugName: "Enalapril", strength: "10 mg", continuousUse: true };
const first = buildPrescription("2027-01-10", ENALAPRIL);
const renewal = buildPrescription("2027-02-10", ENALAPRIL);
const stop = buildAction("2027-03-01", renewal, { note: "dry cough" });
const latest = buildPrescription(
  "2027-03-01",
  { drugName: "Losartan", strength: "50 mg", durationDays: 30 },
  { drugName: "Omeprazole" },
);
const list = deriveList("2027-03-02", [first, renewal, stop, latest]);

function toEntry({ id, date }: MedicineRecord): DocumentHistoryEntry {
  const description = { label: "Prescription", summary: "Enalapril 10 mg" };
  return {
    id,
    date,
    ...description,
    type: "prescription",
    kind: null,
    status: "sent",
    cancelReason: null,
  };
}

test("ticked renewals give one line with the dose, the dates and why it stopped", () => {
  expect(buildTreatmentLines([toEntry(renewal), toEntry(first)], list, "en")).toEqual([
    "10 January 2027 to 1 March 2027 – Enalapril 10 mg, tablet: 1 tablet, oral, once a day; stopped: Adverse reaction (dry cough)",
  ]);
});

test("treatment lines translate the dates and the reason", () => {
  expect(buildTreatmentLines([toEntry(first)], list, "pt-BR")[0]).toMatch(
    /^10 de janeiro de 2027 a 1 de março de 2027 .* suspenso: Reação adversa \(dry cough\)$/,
  );
});

test("treatment lines run oldest first", () => {
  const lines = buildTreatmentLines([toEntry(latest), toEntry(first)], list, "en");
  expect(lines.map((line) => /– (\w+)/.exec(line)?.[1])).toEqual([
    "Enalapril",
    "Losartan",
    "Omeprazole",
  ]);
});

test("a cancelled prescription gives no treatment line", () => {
  expect(buildTreatmentLines([{ ...toEntry(first), status: "cancelled" }], list, "en")).toEqual([]);
});

test("a prescription that the list omits falls back on its summary", () => {
  expect(buildTreatmentLines([toEntry(first)], deriveList("2027-03-02", []), "en")).toEqual([
    "10 January 2027 – Prescription: Enalapril 10 mg",
  ]);
});

test("a letter's lines leave out stopped medicines", () => {
  expect(listLetterMedicines(list, "en").map(({ line }) => line)).toEqual([
    "Losartan 50 mg, tablet: 1 tablet, oral, once a day (until 30 March 2027)",
    "Omeprazole, tablet: 1 tablet, oral, once a day (1 March 2027; duration not stated)",
  ]);
});

test("a line keeps the capitals of abbreviations and units", () => {
  const item = buildItem({ drugName: "Ceftriaxone", form: "Injection", dose: "4 mL", route: "IM" });
  const [course] = deriveList("2027-03-01", [buildPrescription("2027-03-01", item)]).unstated;
  expect(formatCourseLine(course!, "en")).toBe("Ceftriaxone, injection: 4 mL, IM, once a day");
});
