import { createEmptyBody, type DocumentBody } from "@rubrica/clinical/documents";
import { findBlankOption, listBlanks } from "@rubrica/clinical/generalDocuments";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BlankFields } from "./BlankFields";

jest.mock("@rubrica/clinical/generalDocuments", () => {
  const actual = jest.requireActual("@rubrica/clinical/generalDocuments");
  return { ...actual, findBlankOption: jest.fn(actual.findBlankOption) };
});

const BODY: DocumentBody = {
  ...createEmptyBody("other"),
  bodyText: "[[Remarks]] [[Side]]",
  blanks: [{ name: "Side", type: "choice", options: ["Left", "Right"] }],
};

function FormHarness() {
  const [blankValues, setBlankValues] = useState(BODY.blankValues);
  return (
    <BlankFields
      blanks={listBlanks({ ...BODY, blankValues })}
      values={blankValues}
      errors={{}}
      getHint={() => undefined}
      onChange={setBlankValues}
    />
  );
}

test("a keystroke in one blank does not render another", () => {
  render(<FormHarness />);
  expect(findBlankOption).toHaveBeenCalled();
  jest.mocked(findBlankOption).mockClear();

  fireEvent.changeText(screen.getByLabelText("Remarks"), "a");

  expect(findBlankOption).not.toHaveBeenCalled();
});

test("a choice keeps the text that was typed since it rendered", () => {
  render(<FormHarness />);
  fireEvent.changeText(screen.getByLabelText("Remarks"), "Swollen");

  fireEvent.press(screen.getByRole("radio", { name: "Left" }));

  expect(screen.getByLabelText("Remarks")).toHaveDisplayValue("Swollen");
});
