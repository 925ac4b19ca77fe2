import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildPatient } from "../../../../../../test/support/people";
import type { HttpResult } from "../../../api/httpClient";
import { Button } from "../../../components/buttons/Button";
import { expoFilePicker } from "../../../services/filePicker";
import { AttachmentPicker } from "../../attachments/components/AttachmentPicker";
import { useVisitForm } from "./useVisitForm";

const patient = buildPatient();

function VisitFiles() {
  const { uploads, saveVisit } = useVisitForm({ patient }, () => {});
  return (
    <>
      <AttachmentPicker uploads={uploads} onRetry={saveVisit} />
      <Button label="Save" onPress={saveVisit} />
    </>
  );
}

function ReopenableForm() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      {isOpen && <VisitFiles />}
      <Button label={isOpen ? "Close" : "Open"} onPress={() => setIsOpen(!isOpen)} />
    </>
  );
}

async function pressButtons(...labels: string[]) {
  for (const label of labels) await act(async () => void fireEvent.press(screen.getByText(label)));
}

test("a file added to a reopened visit stays when an earlier upload ends", async () => {
  let finishUpload: (result: HttpResult) => void;
  const pickFiles = jest.fn();
  for (const name of ["First", "Second"])
    pickFiles.mockResolvedValueOnce([{ uri: name, name, byteCount: 1 }]);
  await renderInApp(<ReopenableForm />, {
    httpClient: () => new Promise((resolve) => (finishUpload = resolve)),
    services: {
      filePicker: { ...expoFilePicker, pickFiles, readFile: async () => new ArrayBuffer(1) },
      deletePickedFile: () => {},
    },
  });
  await pressButtons("PDF", "Save", "Close", "Open", "PDF");

  await act(async () => finishUpload({ data: { summary: "" } }));

  expect(screen.getByLabelText(/^Title of file/)).toHaveDisplayValue("Second");
});
