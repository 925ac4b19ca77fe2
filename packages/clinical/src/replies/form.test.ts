import fc from "fast-check";
import { expect, test } from "vitest";
import { parseReplyForm } from "./form";

const VALUES = { name: "Dr. Lia Campos", registration: "CRM 45678/SP", text: "Continue." };

const typedText = fc.option(
  fc.string({
    unit: fc.oneof(fc.constantFrom(..." \r\n\t7aç"), fc.string({ unit: "binary", maxLength: 1 })),
  }),
  { nil: undefined },
);
const typedValues = fc.record({
  name: typedText,
  registration: typedText,
  text: typedText,
  "answer-stability": typedText,
});

test.each(["CRM 45678/SP", "crm-sp 45.678", "CRO/RJ 1234", "45678", "GMC 7012345"])(
  "the council number %s is kept as it was typed",
  (registration) => {
    expect(parseReplyForm({ ...VALUES, registration }, 0).content?.senderRegistration).toBe(
      registration,
    );
  },
);

test("an answer to one question is a whole reply", () => {
  const { content } = parseReplyForm({ ...VALUES, text: "", "answer-stability": "Yes." }, 0);

  expect(content?.questionAnswers).toEqual([{ question: "stability", text: "Yes." }]);
});

test("missing fields get their own messages", () => {
  expect(parseReplyForm({}, 1).errors).toMatchObject({
    name: { en: "Enter your name." },
    registration: { en: expect.stringContaining("council number") },
  });
});

test("every error belongs to a field of the form", () => {
  fc.assert(
    fc.property(typedValues, (values) => {
      const errorNames = Object.keys(parseReplyForm(values, 0).errors ?? {});
      expect(Object.keys(values)).toEqual(expect.arrayContaining(errorNames));
    }),
  );
});
