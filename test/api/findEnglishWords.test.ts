import { expect, test } from "vitest";
import { findEnglishWords } from "../support/findEnglishWords";

test.each([
  ["Atestado: 3 days of leave from 5 Feb 2027", ["days", "of", "leave", "from", "Feb"]],
  ["Urgência: Soon", ["Soon"]],
  ["Don’t enviar", ["Don’t"]],
  ["Toque em deleteSheet.title", ["deleteSheet.title"]],
  ["common:actions.retry", ["common:actions.retry"]],
  ["Tipo: exam_request", ["exam_request"]],
  ["Faltam {{count}} dias", ["{{count}}"]],
  ["Olá, undefined: [object Object]", ["undefined", "[object Object]"]],
])("finds what is not Portuguese in %j", (text, expectedWords) => {
  expect(findEnglishWords(text)).toEqual(expectedWords);
});

test.each([
  "Use a dose total se for preciso, com um copo d’água. O PIN não vai no e-mail.",
  "Emitido às 14:30 de 31/01/2027, por via oral, no iPhone.",
  "Abra https://rubrica.example/d/the-link ou escreva para the.clinic@example.com.",
  "Código de verificação: 7THE-4AND-WHEN",
])("accepts %j", (text) => {
  expect(findEnglishWords(text)).toEqual([]);
});
