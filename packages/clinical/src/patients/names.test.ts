import { expect, test } from "vitest";
import { listPatientNames } from "./names";
import { foldPatientNames, matchesPatientSearch, parsePatientSearch } from "./search";

test.each([
  [null, ["João Lima"]],
  ["Maria Lima", ["Maria Lima", "João Lima"]],
  ["joão lima", ["joão lima"]],
])("the names of João Lima with the social name %j are %j", (socialName, expectedNames) => {
  expect(listPatientNames({ name: "João Lima", socialName })).toEqual(expectedNames);
});

test.each(["maria", "joao", "maria lima"])("the offline search finds a patient by %j", (text) => {
  const patient = { name: "João Lima", socialName: "Maria", taxId: null };

  expect(matchesPatientSearch(patient, parsePatientSearch(text))).toBe(true);
});

test("a social name sorts before a longer name that begins with it", () => {
  const shorterKey = foldPatientNames({ name: "Zeca Lima", socialName: "Ana" });
  const longerKey = foldPatientNames({ name: "Ana Beatriz", socialName: null });

  expect(shorterKey.localeCompare(longerKey)).toBeLessThan(0);
});
