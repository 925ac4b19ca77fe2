import { expect, test } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
  printContent,
} from "../../../../test/support/generalDocuments";
import { documentKindSchema } from "./content";
import { createPrintout } from "../printouts";

const context = createLetterContext({
  patient: { name: "Rogério Peçanha", socialName: "Bruna Ávila" },
});

test.each(documentKindSchema.options)("the text of a %s holds no civil name", (kind) => {
  expect(printContent(createCompleteContent(kind), context)).not.toContain("Rogério");
});

test.each([
  ["{{patient.name}}", "Bruna Ávila"],
  ["{{patient.firstName}}", "Bruna"],
  ["{{patient.civilName}}", "Rogério Peçanha"],
])("%s prints %s", (mergeField, expectedName) => {
  const content = { ...createCompleteContent("letter"), bodyText: `Dear ${mergeField}.` };

  expect(printContent(content, context)).toContain(`Dear ${expectedName}.`);
});

test("a patient signs a consent under the social name", () => {
  const content = createCompleteContent("consent", { signer: "patient" });

  expect(printContent(content, context)).toContain("Bruna Ávila\nPatient");
});

test("a printout of a patient with no social name has no civilName key", () => {
  expect(createPrintout("Letter", [], createLetterContext()).patient).not.toHaveProperty(
    "civilName",
  );
});
