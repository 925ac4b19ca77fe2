import fc from "fast-check";
import { expect, test } from "vitest";
import { findEnglishWords } from "../../../../test/support/findEnglishWords";
import { buildHistory, buildPrescription } from "../../../../test/support/medicineHistory";
import {
  applyCommand,
  commandsArbitrary,
  createScenario,
  toDate,
} from "../../../../test/support/medicineScenario";
import type { CalendarDate, Language } from "../common";
import { addAllergyFlags } from "./allergyFlags";
import { layOutChart } from "./chartLayout";
import { deriveMedicines } from "./deriveMedicines";
import { listItemQuestions } from "./itemQuestions";
import { listAllMedicines, listCourses } from "./medicine";
import { listMedicineChanges } from "./medicineChanges";
import {
  addDrafts,
  type MedicineHistory,
  type PrescriptionDraft,
  type RecordedItem,
} from "./records";
import { listOmittedCourses } from "./renewal";

type Visit = { today: CalendarDate; history: MedicineHistory; draft: PrescriptionDraft };

const PORTUGUESE_NAMES: Record<string, string> = {
  Losartan: "Losartana",
  Prednisone: "Prednisona",
};

const draftItemArbitrary = fc.record({
  drugName: fc.constantFrom("Prednisone", "Losartan"),
  strength: fc.constantFrom("20 mg", "50 mg"),
  durationDays: fc.option(fc.integer({ min: 1, max: 30 })),
  startDelayDays: fc.constantFrom(null, null, 5),
  continuousUse: fc.boolean(),
  asNeeded: fc.constantFrom(false, false, true),
  relationToCurrent: fc.constantFrom(null, "replaces", "replaces-all", "adds"),
});

const visitArbitrary = fc
  .tuple(
    commandsArbitrary,
    fc.array(draftItemArbitrary, { minLength: 1, maxLength: 3 }),
    fc.boolean(),
  )
  .map(([commands, items, isCorrection]): Visit => {
    const scenario = createScenario();
    for (const command of commands) applyCommand(scenario, command);
    const today = toDate(scenario.today);
    const history = buildHistory(scenario.events);
    const original = history.records.find(
      ({ source, isCancelled }) => isCorrection && source === "prescription" && !isCancelled,
    );
    const { id, items: prescriptionItems } = buildPrescription(today, ...items);
    return { today, history, draft: { id, prescriptionItems, replacesId: original?.id ?? null } };
  });

function typeInPortuguese(item: RecordedItem): RecordedItem {
  return {
    ...item,
    drugName: PORTUGUESE_NAMES[item.drugName]!,
    form: "Comprimido",
    dose: item.dose.replace("tablet", "comprimido"),
    frequency: "Uma vez ao dia",
  };
}

function typeDraftInPortuguese({ draft, ...visit }: Visit): Visit {
  const prescriptionItems = draft.prescriptionItems.map(typeInPortuguese);
  return { ...visit, draft: { ...draft, prescriptionItems } };
}

function typeHistoryInPortuguese({ history, ...visit }: Visit): Visit {
  const records = history.records.map((record) => ({
    ...record,
    items: record.items.map(typeInPortuguese),
  }));
  return { ...visit, history: { ...history, records } };
}

/** Everything that the rules give a reader of `language`, as facts and as text. */
function applyRules(
  { today, history, draft }: Visit,
  language: Language,
): { facts: object; texts: string[] } {
  const list = addAllergyFlags(deriveMedicines(history, { today }), ["losartana"], language);
  const flags = listAllMedicines(list).flatMap((medicine) => medicine.allergyAlerts);
  const questions = listItemQuestions(draft.prescriptionItems, list, draft);
  const options = questions.flatMap((question) => question?.options ?? []);
  const changes = listMedicineChanges(history, addDrafts(history, [draft], today), today)[language];
  const omissions = listOmittedCourses(list, draft.prescriptionItems);
  const segments = layOutChart(list, null, language).rows.flatMap((row) => row.segments);
  return {
    facts: {
      courses: listCourses(list).map(({ id, status, endDate }) => [id, status, endDate]),
      flags: flags.map(({ severity }) => severity),
      questions: questions.map((question) => [question?.type, question?.answer]),
      options: options.map(({ value }) => value),
      changes: changes.map(({ type, startDate, endDate }) => [type, startDate, endDate]),
      omissions: omissions.map(({ course }) => course.id),
      segments: segments.map(({ kind, start, end }) => [kind, start, end]),
    },
    texts: [
      ...flags.map(({ message }) => message),
      ...questions.flatMap((question) => question?.prompt[language] ?? []),
      ...options.map(({ label }) => label[language]),
      ...changes.flatMap(({ label, detail }) => [label, detail]),
      ...omissions.map(({ reason }) => reason[language]),
      ...segments.map(({ description }) => description),
    ],
  };
}

test("both readers get the same courses, questions and changes", () => {
  fc.assert(
    fc.property(visitArbitrary, (visit) => {
      expect(applyRules(visit, "pt-BR").facts).toEqual(applyRules(visit, "en").facts);
    }),
  );
});

test("a draft in the other document language gets the same questions and changes", () => {
  fc.assert(
    fc.property(visitArbitrary, (visit) => {
      const { facts } = applyRules(typeDraftInPortuguese(visit), "en");
      expect(facts).toEqual(applyRules(visit, "en").facts);
    }),
  );
});

test("the rules add no English to a record in Portuguese", () => {
  fc.assert(
    fc.property(visitArbitrary, (visit) => {
      const { texts } = applyRules(typeHistoryInPortuguese(typeDraftInPortuguese(visit)), "pt-BR");
      expect(findEnglishWords(texts.join("\n"))).toEqual([]);
    }),
  );
});

test("a taper that is typed again in the other language is a renewal", () => {
  const taper = { drugName: "Prednisone", strength: "20 mg", durationDays: 5 };
  const first = buildPrescription(
    "2027-03-01",
    { ...taper, dose: "2 tablets", frequency: "Every 12 hours" },
    { ...taper, followsPrevious: true },
  );
  const second = buildPrescription(
    "2027-03-03",
    {
      ...taper,
      dose: "2 comprimidos",
      frequency: "A cada 12 horas",
      relationToCurrent: "replaces",
    },
    { ...taper, dose: "1 comprimido", frequency: "Uma vez ao dia", followsPrevious: true },
  );

  const changes = listMedicineChanges(
    buildHistory([first]),
    buildHistory([first, second]),
    second.date,
  );

  expect(changes.en).toMatchObject([{ type: "renewed", regimenChange: "" }]);
});
