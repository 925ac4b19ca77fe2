import { listNestedTexts, type Language } from "@rubrica/clinical/common";
import fc from "fast-check";
import i18next, { getFixedT, t } from "i18next";

/** Every message of `language`, by its full key, such as `auth:signIn.submit`. */
function getMessages(language: Language): Map<string, string> {
  const texts = listNestedTexts(i18next.getDataByLanguage(language));
  return new Map(texts.map(({ path, text }) => [path.replace(".", ":"), text]));
}

/** A singular may spell its count out, in one language or both. */
function listPlaceholders(key: string, message = ""): string[] {
  const placeholders = [...new Set(message.match(/\{\{.*?\}\}/g))].sort();
  return placeholders.filter(
    (placeholder) => !(key.endsWith("_one") && placeholder.startsWith("{{count")),
  );
}

const englishMessages = getMessages("en");
const portugueseMessages = getMessages("pt-BR");
const pluralKeys = [...englishMessages.keys()].flatMap((key) => key.match(/^.+(?=_other$)/) ?? []);

const userText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(
      "{{name}}",
      "{{length}}",
      "{{- enteredCount}}",
      "{{",
      "}}",
      "$t(appName)",
      "$t(",
      ")",
      "$&",
      "$$",
      "$`",
      "<b>",
      "&",
    ),
    fc.string({ unit: "grapheme", maxLength: 2 }),
  ),
});

test("each message has the same placeholders in both languages", () => {
  const mismatchedKeys = [...englishMessages.keys()].filter(
    (key) =>
      listPlaceholders(key, englishMessages.get(key)).join() !==
      listPlaceholders(key, portugueseMessages.get(key)).join(),
  );
  expect(mismatchedKeys).toEqual([]);
});

test.each([
  [0, "other"],
  [1, "one"],
  [2, "other"],
  [1_000_000, "other"],
])("in Portuguese, a count of %i takes each message's _%s form", (count, form) => {
  const translate = getFixedT("pt-BR") as (key: string, options: object) => string;
  const messages = pluralKeys.map((key) => translate(key, { count, skipInterpolation: true }));
  expect(messages).not.toEqual([]);
  expect(messages).toEqual(pluralKeys.map((key) => portugueseMessages.get(`${key}_${form}`)));
});

test("a user's text in a placeholder stays text", () => {
  fc.assert(
    fc.property(userText, (name) => {
      expect(t("phones.namedSheetTitle", { ns: "settings", name })).toBe(`Sign out ${name}?`);
    }),
  );
});

test("users' texts in two placeholders stay text", () => {
  fc.assert(
    fc.property(userText, userText, (enteredCount, length) => {
      expect(t("pinPad.progress", { ns: "signing", enteredCount, length })).toBe(
        `${enteredCount} of ${length} digits entered`,
      );
    }),
    { numRuns: 1000 },
  );
});
