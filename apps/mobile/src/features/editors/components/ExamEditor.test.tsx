import { createEmptyBody, MAX_EXAM_ITEM_COUNT, type ExamItem } from "@rubrica/clinical/documents";
import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildPatient, buildProfessional } from "../../../../../../test/support/people";
import { ExamEditor } from "./ExamEditor";

const REPEAT_BUTTON = { name: "Repeat last request" };

const patient = buildPatient();
const context = { patient, professional: buildProfessional(), today: "2027-03-01", medicines: [] };
const target = { patientId: patient.id, replacesId: null, context };

function buildItems(examNames: string[]): ExamItem[] {
  return examNames.map((examName) => ({ examName, indication: "" }));
}

function EditorHarness({ examNames }: { examNames: string[] }) {
  const [body, setBody] = useState({
    ...createEmptyBody("exam"),
    examItems: buildItems(examNames),
  });
  return (
    <ExamEditor
      body={body}
      errors={{}}
      target={target}
      onChange={(changes) => setBody({ ...body, ...changes })}
    />
  );
}

async function renderEditor(examNames: string[]): Promise<void> {
  const request = { date: "2026-12-01", examItems: buildItems(["HbA1c", "Ácido úrico"]) };
  const suggestions = { examNames: ["Ferritin", "Fasting glucose", "Fasting insulin"] };
  await renderInApp(<EditorHarness examNames={examNames} />, {
    httpClient: async ({ url }) => ({ data: url === "/suggestions" ? suggestions : { request } }),
  });
  await screen.findByText(REPEAT_BUTTON.name);
}

function listExamNames(): string[] {
  return screen.queryAllByLabelText("Exam name").map((input) => input.props.value);
}

test("no exam is filled in by default", async () => {
  await renderEditor([]);
  expect(listExamNames()).toEqual([]);
});

test("repeating the last request doubles no typed exam and leaves no blank one", async () => {
  await renderEditor(["acido urico ", ""]);
  fireEvent.press(screen.getByRole("button", REPEAT_BUTTON));
  expect(listExamNames()).toEqual(["acido urico ", "HbA1c"]);
});

test("a last request that does not fit is refused whole", async () => {
  await renderEditor(Array(MAX_EXAM_ITEM_COUNT - 1).fill("TSH"));
  expect(screen.getByLabelText(REPEAT_BUTTON.name)).toBeDisabled();
});

test("typing suggests the matching names that the request lacks", async () => {
  await renderEditor(["Fasting glucose", ""]);
  fireEvent.changeText(screen.getAllByLabelText("Exam name")[1]!, "fast");
  const chips = screen.getAllByRole("button", { name: /^F/ });
  expect(chips.map((chip) => chip.props.accessibilityLabel)).toEqual(["Fasting insulin"]);
});

test("a tapped suggestion becomes the name", async () => {
  await renderEditor([""]);
  fireEvent.changeText(screen.getByLabelText("Exam name"), "ferr");
  fireEvent.press(screen.getByRole("button", { name: "Ferritin" }));
  expect(listExamNames()).toEqual(["Ferritin"]);
});
