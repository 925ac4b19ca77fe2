import {
  createEmptyBody,
  validateDocumentBody,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import { listTickedMedicines, type DocumentKind } from "@rubrica/clinical/generalDocuments";
import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { UNREACHABLE } from "../../../../../../test/support/appFakes";
import { buildPrescription, deriveList } from "../../../../../../test/support/medicineHistory";
import { buildPatient, buildProfessional } from "../../../../../../test/support/people";
import { GeneralDocumentEditor } from "./GeneralDocumentEditor";

jest.mock("@rubrica/clinical/documents", () => {
  const actual = jest.requireActual("@rubrica/clinical/documents");
  return { ...actual, validateDocumentBody: jest.fn(actual.validateDocumentBody) };
});
jest.mock("@rubrica/clinical/generalDocuments", () => {
  const actual = jest.requireActual("@rubrica/clinical/generalDocuments");
  return { ...actual, listTickedMedicines: jest.fn(actual.listTickedMedicines) };
});

const TODAY = "2027-03-01";
const professional = buildProfessional();
const patient = buildPatient({ professionalId: professional.id });
const target = {
  patientId: patient.id,
  replacesId: null,
  context: { patient, professional, today: TODAY, medicines: [] },
};
const responses: Record<string, unknown> = {
  [`/patients/${patient.id}`]: patient,
  [`/patients/${patient.id}/medications`]: deriveList(TODAY, [
    buildPrescription("2027-02-20", { drugName: "Losartan", continuousUse: true }),
  ]),
  "/documents": { items: [], nextCursor: null },
};

function EditorHarness({ kind }: { kind: DocumentKind }) {
  const [body, setBody] = useState<DocumentBody>({ ...createEmptyBody("other"), kind });
  return (
    <GeneralDocumentEditor
      body={body}
      errors={{}}
      target={target}
      onChange={(changes) => setBody((current) => ({ ...current, ...changes }))}
    />
  );
}

function renderEditor(kind: DocumentKind) {
  return renderInApp(<EditorHarness kind={kind} />, {
    professional,
    httpClient: async ({ url }) => (url in responses ? { data: responses[url] } : UNREACHABLE),
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a keystroke in a referral's question does not render its medicine ticks", async () => {
  await renderEditor("referral");
  await screen.findByLabelText(/^Losartan/);
  jest.mocked(listTickedMedicines).mockClear();
  fireEvent.changeText(screen.getByLabelText("Question"), "Chest pain");
  expect(listTickedMedicines).not.toHaveBeenCalled();
});

test("unticking a medicine keeps the question that was typed before it", async () => {
  await renderEditor("referral");
  const tick = await screen.findByLabelText(/^Losartan/);
  fireEvent.changeText(screen.getByLabelText("Question"), "Chest pain");
  fireEvent.press(tick);
  expect(tick).not.toBeChecked();
  expect(screen.getByLabelText("Question")).toHaveDisplayValue("Chest pain");
});

test("a consent is not validated before a pause in typing", async () => {
  await renderEditor("consent");
  jest.mocked(validateDocumentBody).mockClear();
  fireEvent.changeText(screen.getByLabelText("Notes to print"), "Read aloud");
  expect(validateDocumentBody).not.toHaveBeenCalled();
});
