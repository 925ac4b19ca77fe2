import { patientFieldsSchema } from "@rubrica/clinical/patients";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { toFormValues } from "../patientFormSchema";
import { PatientFormFields } from "./PatientFormFields";

const PATIENT = patientFieldsSchema.parse({
  name: "Ana Souza",
  birthDate: "1990-01-01",
  sex: "female",
  taxId: null,
  email: "ana@example.test",
  phone: null,
  allergies: [],
  noKnownAllergies: false,
  notes: null,
  archived: false,
});

function EditedPatient() {
  return <PatientFormFields form={useForm({ defaultValues: toFormValues(PATIENT) })} />;
}

test("a contact that is changed after another field warns about the links sent to it", async () => {
  await renderInApp(<EditedPatient />);

  await fireEventAsync.changeText(screen.getByLabelText("Full name"), "Ana Lima");
  await fireEventAsync.changeText(screen.getByLabelText("E-mail"), "lima@example.test");

  expect(screen.getByText("Links sent to the old contact will stop working.")).toBeOnTheScreen();
});
