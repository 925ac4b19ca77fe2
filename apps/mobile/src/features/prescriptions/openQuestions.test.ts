import { randomUUID } from "node:crypto";
import {
  buildItem,
  buildPrescription,
  deriveList,
} from "../../../../../test/support/medicineHistory";
import { findCompetingItem, listOpenQuestions } from "./openQuestions";

const LOSARTAN = buildItem({ drugName: "Losartan", strength: "50 mg", continuousUse: true });
const NEW_DOSE = { ...LOSARTAN, strength: "100 mg" };
const PRESCRIPTION = buildPrescription("2027-02-01", LOSARTAN);
const LIST = deriveList("2027-03-01", [PRESCRIPTION]);
const DRAFT = { id: randomUUID(), replacesId: null };

test("a change of dose requires an answer", () => {
  expect(listOpenQuestions([NEW_DOSE], LIST, DRAFT)).toEqual([
    {
      itemIndex: 0,
      text: {
        en: "Losartan 100 mg: Does this replace it or add to it?",
        "pt-BR": "Losartan 100 mg: Substituir ou somar as doses?",
      },
      isRequired: true,
    },
  ]);
});

test("an answered question is not open", () => {
  expect(listOpenQuestions([{ ...NEW_DOSE, relationToCurrent: "adds" }], LIST, DRAFT)).toEqual([]);
});

test("a timed renewal may go unanswered", () => {
  const renewal = { ...LOSARTAN, continuousUse: false, durationDays: 14 };

  expect(listOpenQuestions([renewal], LIST, DRAFT)).toMatchObject([{ isRequired: false }]);
});

test("two items of one medicine require an answer without the list too", () => {
  expect(listOpenQuestions([LOSARTAN, NEW_DOSE], null, DRAFT)).toMatchObject([
    { itemIndex: 1, isRequired: true },
  ]);
});

test("a correction is not asked about its original", () => {
  const correction = { ...DRAFT, replacesId: PRESCRIPTION.id };

  expect(listOpenQuestions([NEW_DOSE], LIST, correction)).toEqual([]);
});

test("a taper that was issued with a lost reply is not asked about itself", () => {
  const firstStep = buildItem({ drugName: "Prednisone", strength: "40 mg", durationDays: 5 });
  const steps = [firstStep, { ...firstStep, strength: "20 mg", followsPrevious: true }];
  const taper = buildPrescription("2027-03-01", ...steps);
  const list = deriveList("2027-03-01", [taper]);

  expect(listOpenQuestions(steps, list, { ...DRAFT, id: taper.id })).toEqual([]);
});

test("two drafts with different doses of one medicine compete", () => {
  expect(findCompetingItem([[LOSARTAN], [], [NEW_DOSE]])).toBe(LOSARTAN);
});

test.each([
  ["two doses in one draft", [[LOSARTAN, NEW_DOSE]]],
  ["two drafts of one dose", [[LOSARTAN], [{ ...LOSARTAN }]]],
  ["two medicines", [[LOSARTAN], [{ ...NEW_DOSE, drugName: "Atenolol" }]]],
])("%s do not compete", (_description, prescriptions) => {
  expect(findCompetingItem(prescriptions)).toBeUndefined();
});
