import { fireEventAsync, screen } from "@testing-library/react-native";
import { renderInApp } from "../../../../../test/native/renderInApp";
import { buildProfessional } from "../../../../../test/support/people";
import type { MainScreenProps } from "../../types/navigation";
import { CancelDocumentScreen } from "./CancelDocumentScreen";

const params = { documentId: "exam", type: "exam", label: "Exam request", patientName: "Ana" };

test("a one-tap reason is in the document language", async () => {
  const props = { route: { params } } as MainScreenProps<"CancelDocument">;
  await renderInApp(<CancelDocumentScreen {...props} />, {
    professional: buildProfessional({ documentLanguage: "pt-BR" }),
  });
  await fireEventAsync.press(screen.getByRole("button", { name: "Paciente errado" }));
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Paciente errado");
});
