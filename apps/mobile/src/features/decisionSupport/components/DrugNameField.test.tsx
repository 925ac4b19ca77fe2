import { screen, userEvent } from "@testing-library/react-native";
import { changeLanguage } from "i18next";
import { useState } from "react";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildProfessional } from "../../../../../../test/support/people";
import { DrugNameField } from "./DrugNameField";

function ControlledField() {
  const [text, setText] = useState("");
  return <DrugNameField label="Drug" value={text} onChangeText={setText} />;
}

test.each([
  ["en", "pt-BR", "Amoxicilina"],
  ["pt-BR", "en", "Amoxicillin"],
] as const)(
  "with the app in %s and documents in %s, the first suggestion is %s",
  async (language, documentLanguage, expected) => {
    await changeLanguage(language);
    await renderInApp(<ControlledField />, {
      professional: buildProfessional({ documentLanguage }),
    });

    await userEvent.paste(screen.getByLabelText("Drug"), "amoxi");

    expect(screen.getAllByRole("button")[0]).toHaveTextContent(expected);
  },
);
