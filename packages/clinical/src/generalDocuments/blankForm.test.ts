import { expect, it } from "vitest";
import { localizeFieldErrors, toFieldErrors } from "../common";
import { createBlankFormSchema, toBlankFormValues, type BlankFormValues } from "./blankForm";

function parseForm(values: Partial<BlankFormValues>) {
  const defaultValues = toBlankFormValues({ name: "Side", type: "text" });
  return createBlankFormSchema(["Região"], undefined).safeParse({ ...defaultValues, ...values });
}

it("reads one option from each line that has text", () => {
  const { data } = parseForm({ type: "choice", options: " Left \r\n\n Right\n" });
  expect(data).toEqual({ name: "Side", type: "choice", options: ["Left", "Right"] });
});

it("accepts two options that differ only in an accent", () => {
  expect(parseForm({ type: "choice", options: "Avó\nAvô" }).data?.options).toEqual(["Avó", "Avô"]);
});

it("drops the options of a blank that is no longer a choice", () => {
  expect(parseForm({ options: "Left\nRight" }).data).toEqual({ name: "Side", type: "text" });
});

it("keeps a renamed blank in the period of leave", () => {
  const blank = { name: "Days off", type: "number", role: "leaveDays" } as const;
  expect(createBlankFormSchema([], blank.role).parse(toBlankFormValues(blank))).toEqual(blank);
});

it.each<[Partial<BlankFormValues>, object]>([
  [{ name: "  " }, { name: "Dê um nome a esta lacuna." }],
  [{ name: "[[Side]]" }, { name: "Escreva o nome sem colchetes." }],
  [{ name: " REGIAO" }, { name: "Já existe uma lacuna chamada “Região”." }],
  [{ type: "choice", options: "Left" }, { options: "Dê ao menos duas opções a “Side”." }],
  [{ type: "choice", options: "Left\nleft" }, { options: "“left” aparece duas vezes." }],
  [
    { type: "choice", options: `Left\n${"x".repeat(201)}` },
    { options: "Use no máximo 200 caracteres." },
  ],
])("refuses %j beside its field, in the reader's language", (values, expectedErrors) => {
  const issues = parseForm(values).error?.issues ?? [];
  expect(localizeFieldErrors(toFieldErrors(issues), "pt-BR")).toEqual(expectedErrors);
});
