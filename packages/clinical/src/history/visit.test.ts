import { expect, test } from "vitest";
import { MAX_PROSE_LENGTH } from "../common";
import { EMPTY_CONDITION_INPUT } from "../conditions";
import { validateVisit, type VisitInput } from "./visit";

const ID = "7b0f6d0e-3c1a-4f43-9d55-0c6f1b1f8a10";
const LIMITS = { birthDate: "1990-01-01", today: "2027-01-09" };
const PHOTO = { id: ID, uri: "file:///photo.jpg", mediaType: "image/jpeg", title: "" } as const;
const WEIGHT = { code: "weight", value: "72" };

const EMPTY_VISIT: VisitInput = {
  date: LIMITS.today,
  noteId: ID,
  category: "visit",
  text: "",
  teeth: [],
  valuesId: ID,
  values: [],
  conditionId: ID,
  condition: EMPTY_CONDITION_INPUT,
  files: [],
};

test.each<[string, Partial<VisitInput>]>([
  ["text", { text: "Feels well." }],
  ["a value", { values: [WEIGHT] }],
  ["a condition", { condition: { ...EMPTY_CONDITION_INPUT, name: "Asthma" } }],
  ["a file", { files: [PHOTO] }],
])("%s alone is enough", (_name, parts) => {
  expect(validateVisit({ ...EMPTY_VISIT, ...parts }, LIMITS)).toEqual({});
});

test.each<[string, Partial<VisitInput>, string]>([
  ["an empty visit", {}, "text"],
  ["overlong text", { text: "a".repeat(MAX_PROSE_LENGTH + 1) }, "text"],
  ["a value with no date", { values: [WEIGHT], date: null }, "date"],
  ["a future date", { values: [WEIGHT], date: "2027-01-10" }, "date"],
  ["an impossible value", { values: [{ ...WEIGHT, value: "-1" }] }, "values.0.value"],
  ["a nameless condition", { condition: { ...EMPTY_CONDITION_INPUT, since: "2012" } }, "name"],
  ["an overlong title", { files: [{ ...PHOTO, title: "a".repeat(201) }] }, "files"],
])("%s has one error", (_name, parts, expectedKey) => {
  expect(Object.keys(validateVisit({ ...EMPTY_VISIT, ...parts }, LIMITS))).toEqual([expectedKey]);
});
