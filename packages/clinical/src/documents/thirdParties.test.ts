import { expect, test } from "vitest";
import { documentKindSchema } from "../generalDocuments";
import { createEmptyBody, documentTypeSchema } from "./body";
import { getThirdPartyLabel } from "./thirdParties";

test("of the types, only a certificate is for a third party", () => {
  const labels = documentTypeSchema.options.map((type) => [
    type,
    getThirdPartyLabel(createEmptyBody(type)),
  ]);
  expect(labels.filter(([, label]) => label)).toEqual([["certificate", "certificate"]]);
});

test("the kinds for a third party have one of three labels", () => {
  const labels = documentKindSchema.options.map((kind) => [
    kind,
    getThirdPartyLabel({ ...createEmptyBody("other"), kind }),
  ]);
  expect(Object.fromEntries(labels.filter(([, label]) => label))).toEqual({
    attendance: "declaration",
    companion: "declaration",
    fitness: "certificate",
    report: "letter",
    "insurer-letter": "letter",
    "travel-letter": "letter",
  });
});

test("a letter with typed blanks is for a third party", () => {
  const blanks = [{ name: "School", type: "text" as const }];
  expect(getThirdPartyLabel({ ...createEmptyBody("other"), blanks })).toBe("letter");
});
