import { expect, test } from "vitest";
import { TOOTH_LIST_CASES } from "../../../../test/support/toothListCases";
import { createEmptyContent, type GeneralContent } from "./content";
import { extractGeneralFacts } from "./description";

function extractTeeth(content: Partial<GeneralContent>) {
  return extractGeneralFacts({ ...createEmptyContent("aftercare"), ...content }).teeth;
}

test.each(TOOTH_LIST_CASES)("the site %j names the teeth %j", (site, expectedTeeth) => {
  expect(extractTeeth({ fields: { site } })).toEqual(expectedTeeth);
});

test.each(TOOTH_LIST_CASES)("a tooth blank with %j names the teeth %j", (value, expectedTeeth) => {
  const content = { bodyText: "Near [[ dente 2 ]]", blankValues: { "Dente 2": value } };

  expect(extractTeeth(content)).toEqual(expectedTeeth);
});

test("a procedure names its tooth", () => {
  expect(extractTeeth({ fields: { procedure: "Exodontia do dente 38" } })).toEqual(["38"]);
});

test("a site is read with its blanks filled", () => {
  const content = { fields: { site: "[[Local]]" }, blankValues: { Local: "Dente 38" } };

  expect(extractTeeth(content)).toEqual(["38"]);
});

test("a blank with another name is not a tooth", () => {
  expect(extractTeeth({ bodyText: "[[Temp]]", blankValues: { Temp: "36" } })).toBeUndefined();
});

test("a value whose blank was deleted from the text is not a tooth", () => {
  expect(extractTeeth({ bodyText: "Rest.", blankValues: { Tooth: "36" } })).toBeUndefined();
});
