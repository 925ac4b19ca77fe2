import { describe, expect, test } from "vitest";
import {
  buildAction,
  buildItem,
  buildPrescription,
  deriveList,
} from "../../../../test/support/medicineHistory";
import { formatCourseLine, listLetterMedicines, type MedicineRecord } from "../medicines";
import { buildEventEntry, type HistoryEntry } from "./entry";
import { buildTreatmentLines, listTreatmentOptions, toggleTreatmentLine } from "./treatmentLines";
import type { DocumentHistoryEntry } from "./types/document";
import { buildNoteFacts } from "./types/note";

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

describe("the options of a letter's editor", () => {
  function buildNote(category: "visit" | "procedure", text: string): HistoryEntry {
    const facts = buildNoteFacts({ category, text, teeth: ["36"] }, "2027-02-01");
    return buildEventEntry(first.id, "2027-02-01", facts, "en");
  }
  const notes = [buildNote("procedure", "Root canal,\nfirst session"), buildNote("visit", "Pain")];
  const options = listTreatmentOptions(notes, list, "en");
  const [enalapril, rootCanal] = options;

  test("are the treatment periods and procedures, oldest first", () => {
    expect(options.map(({ text }) => /– (\w+)/.exec(text)?.[1])).toEqual([
      "Enalapril",
      "Procedure",
      "Losartan",
      "Omeprazole",
    ]);
  });

  test("put a note on one line", () => {
    expect(rootCanal?.text).toBe(
      "1 February 2027 – Procedure, tooth 36: Root canal, first session",
    );
  });

  test("are added in date order, after typed lines", () => {
    expect(toggleTreatmentLine(`Rest\n${rootCanal!.text}\n`, enalapril!, options)).toBe(
      `Rest\n${enalapril!.text}\n${rootCanal!.text}`,
    );
  });

  test("are removed without the typed lines", () => {
    expect(toggleTreatmentLine(`Rest\n${enalapril!.text}\nIce`, enalapril!, options)).toBe(
      "Rest\nIce",
    );
  });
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
