import { fireEvent, screen } from "@testing-library/react-native";
import { changeLanguage } from "i18next";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildProfessional } from "../../../../../../test/support/people";
import { MergeToolbar } from "./MergeToolbar";

test.each([
  ["en", "pt-BR", "Insert Tooth", "[[Dente]]"],
  ["en", "pt-BR", "Insert Blank", "[[Nome da lacuna]]"],
  ["pt-BR", "en", "Inserir Lacuna", "[[Name of the blank]]"],
  ["pt-BR", "pt-BR", "Inserir Nome do paciente", "{{patient.name}}"],
] as const)(
  "with the app in %s and documents in %s, %s inserts %s",
  async (language, documentLanguage, name, expectedText) => {
    const onInsert = jest.fn();
    await changeLanguage(language);
    await renderInApp(<MergeToolbar offersBlanks fieldLabel="Text" onInsert={onInsert} />, {
      professional: buildProfessional({ profession: "dentist", documentLanguage }),
    });

    fireEvent.press(screen.getByRole("button", { name }));

    expect(onInsert).toHaveBeenCalledWith(expect.objectContaining({ text: expectedText }));
  },
);

test("a template's toolbar inserts any value of the catalogue from one chip", async () => {
  const onInsert = jest.fn();
  await changeLanguage("en");
  await renderInApp(<MergeToolbar offersBlanks fieldLabel="Text" onInsert={onInsert} />, {
    professional: buildProfessional(),
  });

  fireEvent.press(screen.getByRole("button", { name: "Insert Latest value" }));
  fireEvent.press(screen.getByRole("button", { name: "Blood pressure" }));

  expect(onInsert).toHaveBeenCalledWith({ text: "{{latest.blood-pressure}}" });
});
