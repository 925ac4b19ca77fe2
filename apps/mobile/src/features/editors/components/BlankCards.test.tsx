import { createEmptyBody, type DocumentBody } from "@rubrica/clinical/documents";
import { formatBlank, type BlankDefinition } from "@rubrica/clinical/generalDocuments";
import { screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { DraftBlanksCard, TemplateBlanksCard } from "./BlankCards";

const LEAVE_BLANKS: BlankDefinition[] = [
  { name: "First day", type: "date", role: "leaveStart" },
  { name: "Days", type: "number", role: "leaveDays" },
];

async function renderCard(
  Card: typeof DraftBlanksCard,
  blanks: BlankDefinition[],
  blankValues: DocumentBody["blankValues"] = {},
) {
  const onChange = jest.fn();
  const bodyText = blanks.map(({ name }) => formatBlank(name)).join("\n");
  const body = { ...createEmptyBody("other"), bodyText, blanks, blankValues };
  await renderInApp(<Card body={body} errors={{}} onChange={onChange} />);
  return onChange;
}

test("a number has a keypad with a minus sign", async () => {
  await renderCard(DraftBlanksCard, [{ name: "T-score", type: "number" }]);

  const expectedType = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  expect(screen.getByLabelText("T-score")).toHaveProp("keyboardType", expectedType);
});

test("a paragraph takes several lines", async () => {
  await renderCard(DraftBlanksCard, [{ name: "Remarks", type: "paragraph" }]);

  expect(screen.getByLabelText("Remarks")).toHaveProp("multiline", true);
});

test("teeth are chosen on the chart, whatever the blank is named", async () => {
  const onChange = await renderCard(DraftBlanksCard, [{ name: "Site", type: "teeth" }], {
    Site: "36",
  });

  await userEvent.press(screen.getByRole("button", { name: "Chart" }));
  await userEvent.press(screen.getByRole("checkbox", { name: /^Tooth 37/ }));

  expect(onChange).toHaveBeenCalledWith({ blankValues: { Site: "36, 37" } });
});

test("a second tap clears a choice", async () => {
  const side: BlankDefinition = { name: "Side", type: "choice", options: ["Left", "Right"] };
  const onChange = await renderCard(DraftBlanksCard, [side], { Side: "Left" });

  await userEvent.press(screen.getByRole("radio", { name: "Left" }));

  expect(onChange).toHaveBeenCalledWith({ blankValues: { Side: "" } });
});

describe.each<BlankDefinition>([
  { name: "Return", type: "date", isOptional: true },
  { name: "Return", type: "choice", options: ["In a month", "In a year"], isOptional: true },
])("a value that a $type cannot hold", (blank) => {
  test("is shown", async () => {
    await renderCard(DraftBlanksCard, [blank], { Return: "next week" });

    expect(screen.getByText(/^The earlier answer, “next week”/)).toBeOnTheScreen();
  });

  test("can be cleared", async () => {
    const onChange = await renderCard(DraftBlanksCard, [blank], { Return: "next week" });

    await userEvent.press(screen.getByRole("button", { name: "Clear the earlier answer" }));

    expect(onChange).toHaveBeenCalledWith({ blankValues: { Return: "" } });
  });
});

test("a choice tells apart two options that differ only in an accent", async () => {
  const relative: BlankDefinition = { name: "Relative", type: "choice", options: ["Avó", "Avô"] };
  await renderCard(DraftBlanksCard, [relative], { Relative: "Avô" });

  expect(screen.getByRole("radio", { name: "Avô" })).toBeChecked();
});

test("a period of leave shows its last day", async () => {
  await renderCard(DraftBlanksCard, LEAVE_BLANKS, { "First day": "2027-03-01", Days: "30" });

  expect(screen.getByText("Last day of leave: 30 March 2027")).toBeOnTheScreen();
});

test("the sheet of a leave's blank offers no other type", async () => {
  await renderCard(TemplateBlanksCard, LEAVE_BLANKS);

  await userEvent.press(screen.getByRole("button", { name: "Days, Number" }));

  expect(screen.getByLabelText("Name of the blank")).toHaveDisplayValue("Days");
  expect(screen.queryByRole("radio")).toBeNull();
});

test("the sheet of a leave's blank offers no removal", async () => {
  await renderCard(DraftBlanksCard, LEAVE_BLANKS);

  await userEvent.press(screen.getByRole("button", { name: "Change these blanks" }));
  await userEvent.press(screen.getByRole("button", { name: "Days, Number" }));

  expect(screen.getByRole("button", { name: "Save blank" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Remove blank" })).toBeNull();
});

test("an edit passes no signature, so that the patient signs the new wording again", async () => {
  const onChange = await renderCard(TemplateBlanksCard, [{ name: "Side", type: "text" }]);

  await userEvent.press(screen.getByRole("button", { name: "Side, Text" }));
  await userEvent.press(screen.getByRole("button", { name: "Save blank" }));

  expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ bodyText: "[[Side]]" }));
  expect(onChange.mock.calls[0][0]).not.toHaveProperty("patientSignature");
});
