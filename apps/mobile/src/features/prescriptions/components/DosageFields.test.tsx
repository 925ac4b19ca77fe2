import { prescriptionItemSchema } from "@rubrica/clinical/documents";
import { screen, userEvent, within } from "@testing-library/react-native";
import { changeLanguage } from "i18next";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildProfessional } from "../../../../../../test/support/people";
import { DosageFields } from "./DosageFields";

test.each([
  ["en", "pt-BR", "Frequency choices", "Uma vez ao dia"],
  ["pt-BR", "en", "Frequência: opções", "Once a day"],
] as const)(
  "with the app in %s and documents in %s, “%s” fills in “%s”",
  async (language, documentLanguage, groupName, frequency) => {
    const onChange = jest.fn();
    await changeLanguage(language);
    await renderInApp(
      <DosageFields item={prescriptionItemSchema.parse({})} errors={{}} onChange={onChange} />,
      { professional: buildProfessional({ documentLanguage }) },
    );

    const choices = within(screen.getByLabelText(groupName));
    await userEvent.press(choices.getByRole("radio", { name: frequency }));

    expect(onChange).toHaveBeenCalledWith({ frequency });
  },
);
