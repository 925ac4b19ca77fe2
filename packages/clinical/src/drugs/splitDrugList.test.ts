import { expect, it } from "vitest";
import { splitDrugList } from "./splitDrugList";

it.each([
  ["clopidogrel, omeprazole", ["clopidogrel", "omeprazole"]],
  ["Marevan 2,5 mg;AAS, 100 mg, Losec", ["Marevan 2,5 mg", "AAS, 100 mg", "Losec"]],
  ["Amoxicillin, 500 mg, capsules", ["Amoxicillin, 500 mg, capsules"]],
  ["lidocaine 2% 1:100,000", ["lidocaine 2% 1:100,000"]],
  ["zorbamine, warfarin", ["zorbamine, warfarin"]],
])("splitDrugList reads %j as %j", (text, expected) => {
  expect(splitDrugList(text)).toEqual(expected);
});
