import { describe, expect, test } from "vitest";
import {
  buildItem,
  buildOutsideMedicine,
  buildPrescription,
  deriveList,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import { ITEM_CHOICES, type PrescriptionItem } from "../documents";
import { applyItemAnswer, dropUnaskedAnswers } from "./itemAnswers";
import { findOutsideQuestion, listItemQuestions } from "./itemQuestions";
import type { MedicineList } from "./medicine";

type ItemFields = Partial<PrescriptionItem>;

const FIRST_DAY = "2027-02-01";
const TODAY = "2027-03-01";
const METFORMIN = {
  drugName: "Metformin",
  strength: "500 mg",
  dose: "2 tablets",
  frequency: "Every 12 hours",
  continuousUse: true,
};
const LUNCH_DOSE = { ...METFORMIN, dose: "1 tablet", frequency: "At lunch" };
const TIMED = { continuousUse: false, durationDays: 14 };
const PREDNISONE_40 = { drugName: "Prednisone", strength: "40 mg", durationDays: 5 };
const PREDNISONE_20 = { ...PREDNISONE_40, strength: "20 mg" };

function listQuestionTypes(
  runningItems: ItemFields[],
  draftItems: ItemFields[],
): (string | null)[] {
  const list = deriveList(TODAY, [buildPrescription(FIRST_DAY, ...runningItems)]);
  return listItemQuestions(draftItems.map(buildItem), list).map(
    (question) => question?.type ?? null,
  );
}

/** Answers the last item's question with the option `label`, and issues the items. */
function issueWithAnswer(
  events: MedicineEvent[],
  fields: ItemFields[],
  label: string,
): MedicineList {
  const items = fields.map(buildItem);
  const question = listItemQuestions(items, deriveList(TODAY, events)).at(-1);
  const option = question?.options.find((candidate) => candidate.label.en === label);
  if (!question || !option) throw new Error(`Expected a question with the option "${label}"`);
  const answeredItems = applyItemAnswer(items, items.length - 1, question, option.value);
  return deriveList(TODAY, [...events, buildPrescription(TODAY, ...answeredItems)]);
}

describe("no question is asked", () => {
  test("of a new medicine", () => {
    expect(listQuestionTypes([METFORMIN], [PREDNISONE_40])).toEqual([null]);
  });

  test("of the renewal of two doses", () => {
    expect(listQuestionTypes([METFORMIN, LUNCH_DOSE], [METFORMIN, LUNCH_DOSE])).toEqual([
      null,
      null,
    ]);
  });

  test.each([
    ["dose", "½ tablet", "1/2 tablet"],
    ["dose", "½", "0,5"],
    ["dose", "meio comprimido", "Half a tablet"],
    ["dose", "1½ tablets", "1,5 cp"],
    ["dose", "1 e 1/2 comprimido", "1.50 tablets"],
    ["dose", "01 tablet", "1 comprimido"],
    ["dose", "5 gotas", "05 drops"],
    ["strength", "50 µg", "50mcg"],
    ["strength", "1.000 UI", "1000 IU"],
    ["strength", ".5 mg", "0,50 MG"],
    ["dose", "1 / 2 tablet", "0.5 tablet"],
    ["instructions", "Take ½ hour before food.", "take 1/2 hour before food"],
    ["instructions", "Tomar 01 de 50 µg", "Tomar 1 de 50 mcg"],
    ["frequency", "8/8h", "Every 8 hours"],
    ["frequency", "de 12 em 12 horas", "A cada 12 horas"],
    ["frequency", "2x ao dia", "Twice daily"],
    ...(["form", "route", "frequency"] as const).flatMap((fieldName) =>
      ITEM_CHOICES.en[fieldName].map((choice, index) => [
        fieldName,
        choice,
        ITEM_CHOICES["pt-BR"][fieldName][index] ?? "",
      ]),
    ),
  ])("when the %s %s is typed as %s", (fieldName, earlierText, text) => {
    expect(
      listQuestionTypes(
        [{ ...METFORMIN, [fieldName]: earlierText }],
        [{ ...METFORMIN, [fieldName]: text }],
      ),
    ).toEqual([null]);
  });

  test("when a typed as-needed becomes the switch", () => {
    const typed = { ...METFORMIN, frequency: "Every 12 hours, as needed" };
    expect(listQuestionTypes([typed], [{ ...METFORMIN, asNeeded: true }])).toEqual([null]);
  });

  test("about the item that a correction corrects", () => {
    const original = buildPrescription(FIRST_DAY, { ...METFORMIN, strength: "5000 mg" });
    const list = deriveList(TODAY, [original]);
    expect(listItemQuestions([buildItem(METFORMIN)], list, { replacesId: original.id })).toEqual([
      null,
    ]);
  });

  test.each(["replaces", "adds"] as const)(
    "of a correction, about a dose that came later that day with %s",
    (relationToCurrent) => {
      const original = buildPrescription(TODAY, METFORMIN);
      const list = deriveList(TODAY, [
        original,
        buildPrescription(TODAY, { ...LUNCH_DOSE, relationToCurrent }),
      ]);
      expect(listItemQuestions(original.items, list, { replacesId: original.id })).toEqual([null]);
    },
  );

  test.each(["2026-11-01", "2027-02-10"])("of a finished outside course from %s", (startDate) => {
    const list = deriveList(TODAY, [buildPrescription(FIRST_DAY, METFORMIN)]);
    expect(findOutsideQuestion(buildItem({ ...LUNCH_DOSE, ...TIMED }), startDate, list)).toBeNull();
  });
});

describe("replace or add", () => {
  test("a correction keeps the answer that called off an upcoming course", () => {
    const upcoming = buildPrescription(FIRST_DAY, { ...METFORMIN, startDate: "2027-03-20" });
    const original = buildPrescription(TODAY, { ...LUNCH_DOSE, relationToCurrent: "replaces-all" });
    const list = deriveList(TODAY, [upcoming, original]);
    expect(listItemQuestions(original.items, list, { replacesId: original.id })).toMatchObject([
      { answer: "replaces-all" },
    ]);
  });

  test.each([
    { strength: "850 mg" },
    { drugName: "Metformin XR" },
    { form: "Solution" },
    { dose: "1 tablet" },
    { dose: "2½ tablets" },
    { frequency: "At lunch" },
    { asNeeded: true },
    { route: "Sublingual" },
    { instructions: "Saturdays only" },
  ])("is asked for %o", (change) => {
    expect(listQuestionTypes([METFORMIN], [{ ...METFORMIN, ...change }])).toEqual(["relation"]);
  });

  test.each([
    ["1.250 mg", "1.25 mg"],
    ["1.000 mg", "1 mg"],
    ["875/125 mg", "7 mg"],
  ])("is asked when %s becomes %s", (earlierStrength, strength) => {
    expect(
      listQuestionTypes(
        [{ ...METFORMIN, strength: earlierStrength }],
        [{ ...METFORMIN, strength }],
      ),
    ).toEqual(["relation"]);
  });

  test("leaves one row when the earlier route was blank", () => {
    const drops = { drugName: "Clonazepam", form: "Drops", dose: "5 drops", continuousUse: true };
    const events = [buildPrescription(FIRST_DAY, { ...drops, route: "" })];
    expect(
      issueWithAnswer(events, [{ ...drops, dose: "8 drops" }], "Replaces it").current,
    ).toMatchObject([{ courses: [{ dose: "8 drops" }] }]);
  });

  test("can replace one of two doses", () => {
    const events = [buildPrescription(FIRST_DAY, METFORMIN, LUNCH_DOSE)];
    const largerDose = { ...LUNCH_DOSE, dose: "2 tablets" };
    expect(
      issueWithAnswer(events, [largerDose], "Replaces 500 mg, 1 tablet, At lunch").current,
    ).toMatchObject([{ courses: [largerDose, METFORMIN] }]);
  });

  test("concerns only the dose that no other item renews", () => {
    const largerDose = { ...LUNCH_DOSE, dose: "2 tablets" };
    const events = [buildPrescription(FIRST_DAY, METFORMIN, LUNCH_DOSE)];
    expect(issueWithAnswer(events, [METFORMIN, largerDose], "Replaces it").current).toMatchObject([
      { courses: [METFORMIN, largerDose] },
    ]);
  });

  test.each([
    ["Replaces it", 1],
    ["Replaces the upcoming course too", 0],
  ])("with the answer %s leaves %i upcoming courses", (label, upcomingCount) => {
    const planned = {
      ...METFORMIN,
      strength: "1 g",
      startDate: "2027-04-01",
      relationToCurrent: "replaces",
    } as const;
    const events = [buildPrescription(FIRST_DAY, METFORMIN), buildPrescription(FIRST_DAY, planned)];
    expect(issueWithAnswer(events, [LUNCH_DOSE], label).upcoming).toHaveLength(upcomingCount);
  });

  test("lets a later start replace an item of the same prescription", () => {
    const laterDose = { ...METFORMIN, strength: "1 g", startDate: "2027-03-15" };
    expect(issueWithAnswer([], [METFORMIN, laterDose], "Replaces it").current).toMatchObject([
      { strength: "500 mg", endDate: "2027-03-14" },
    ]);
  });
});

describe("a timed renewal of a continuous medicine", () => {
  const renewal = { ...METFORMIN, ...TIMED };

  test("that is still continuous is a supply", () => {
    const events = [buildPrescription(FIRST_DAY, METFORMIN)];
    expect(issueWithAnswer(events, [renewal], "Still continuous").current).toMatchObject([
      { courses: [{ continuousUse: true, renewalDueDate: "2027-03-14" }] },
    ]);
  });

  test("that ends then leaves the other dose running", () => {
    const events = [buildPrescription(FIRST_DAY, METFORMIN, LUNCH_DOSE)];
    expect(issueWithAnswer(events, [renewal], "Ends then").current).toMatchObject([
      { courses: [{ endDate: "2027-03-14" }, LUNCH_DOSE] },
    ]);
  });

  test("of another prescriber leaves theirs standing", () => {
    const events = [buildOutsideMedicine(FIRST_DAY, METFORMIN)];
    expect(issueWithAnswer(events, [renewal], "Still continuous").current).toMatchObject([
      { courses: [{ endDate: "2027-03-14" }, { documentId: null, needsReview: false }] },
    ]);
  });
});

describe("two items with one ingredient", () => {
  test("get one question between them", () => {
    expect(listQuestionTypes([], [PREDNISONE_40, PREDNISONE_20])).toEqual([null, "sequence"]);
  });

  test("get it with no patient too", () => {
    const questions = listItemQuestions([PREDNISONE_40, PREDNISONE_20].map(buildItem), null);
    expect(questions).toMatchObject([null, { type: "sequence" }]);
  });

  test("get one question each beside a running course", () => {
    const running = { drugName: "Prednisone", strength: "5 mg", continuousUse: true };
    expect(listQuestionTypes([running], [PREDNISONE_40, PREDNISONE_20])).toEqual([
      "relation",
      "sequence",
    ]);
  });

  test("become a taper even with another medicine between them", () => {
    const list = issueWithAnswer(
      [],
      [PREDNISONE_40, METFORMIN, PREDNISONE_20],
      "One after the other",
    );
    expect(list.current[1]).toMatchObject({ strength: "40 mg", endDate: "2027-03-10" });
  });

  test("both start today when taken together", () => {
    expect(issueWithAnswer([], [PREDNISONE_40, PREDNISONE_20], "Together").current).toMatchObject([
      { courses: [{ startDate: TODAY }, { startDate: TODAY }] },
    ]);
  });
});

test("an answer is dropped once its item is a plain renewal", () => {
  const items = [buildItem({ ...METFORMIN, relationToCurrent: "replaces" })];
  const list = deriveList(TODAY, [buildPrescription(FIRST_DAY, METFORMIN)]);
  expect(dropUnaskedAnswers(items, listItemQuestions(items, list))).toEqual([buildItem(METFORMIN)]);
});
