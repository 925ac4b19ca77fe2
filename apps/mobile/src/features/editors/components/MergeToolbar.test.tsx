import { fireEvent, screen } from "@testing-library/react-native";
import { changeLanguage } from "i18next";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildProfessional } from "../../../../../../test/support/people";
import { MergeToolbar } from "./MergeToolbar";

test.each([
  ["en", "pt-BR", "Insert Tooth", "[[Dente]]"],
  ["pt-BR", "en", "Inserir Dente", "[[Tooth]]"],
  ["pt-BR", "pt-BR", "Inserir Nome do paciente", "{{patient.name}}"],
] as const)(
  "with the app in %s and documents in %s, %s inserts %s",
  async (language, documentLanguage, name, expectedText) => {
    const onInsert = jest.fn();
    await changeLanguage(language);
    await renderInApp(
      <MergeToolbar fieldLabel="Text" onInsert={onInsert} onNewBlank={jest.fn()} />,
      {
        professional: buildProfessional({ profession: "dentist", documentLanguage }),
      },
    );

    fireEvent.press(screen.getByRole("button", { name }));

    expect(onInsert).toHaveBeenCalledWith(expectedText);
  },
);

test("a template's toolbar inserts any value of the catalogue from one chip", async () => {
  const onInsert = jest.fn();
  await changeLanguage("en");
  await renderInApp(<MergeToolbar fieldLabel="Text" onInsert={onInsert} onNewBlank={jest.fn()} />, {
    professional: buildProfessional(),
  });

  fireEvent.press(screen.getByRole("button", { name: "Insert Latest value" }));
  fireEvent.press(screen.getByRole("button", { name: "Blood pressure" }));

  expect(onInsert).toHaveBeenCalledWith("{{latest.blood-pressure}}");
});
