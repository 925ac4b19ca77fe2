import { expect, test } from "vitest";
import { localizeFieldErrors } from "../common";
import { validateProtocol } from "./protocol";

test("an empty protocol is refused in Portuguese", () => {
  const protocol = {
    name: "",
    indication: "",
    prescriptionItems: [],
    examItems: [],
    templateIds: [],
  };

  expect(localizeFieldErrors(validateProtocol(protocol), "pt-BR")).toEqual({
    name: "Dê um nome a este protocolo.",
    indication: "Informe a indicação deste protocolo.",
    parts: "Adicione ao menos um medicamento, exame ou documento geral a este protocolo.",
  });
});
