import { fireEventAsync, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildPatientFields } from "../../../../../../test/support/people";
import { toFormValues } from "../patientFormSchema";
import { PatientFormFields } from "./PatientFormFields";

const PATIENT = buildPatientFields({ email: "ana@example.test" });

function EditedPatient() {
  return <PatientFormFields form={useForm({ defaultValues: toFormValues(PATIENT) })} />;
}

test("a contact that is changed after another field warns about the links sent to it", async () => {
  await renderInApp(<EditedPatient />);

  await fireEventAsync.changeText(screen.getByLabelText("Full name"), "Ana Lima");
  await fireEventAsync.changeText(screen.getByLabelText("E-mail"), "lima@example.test");

  expect(screen.getByText("Links sent to the old contact will stop working.")).toBeOnTheScreen();
});
