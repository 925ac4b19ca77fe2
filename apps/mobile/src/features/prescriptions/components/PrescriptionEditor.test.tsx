import type { FieldErrors } from "@rubrica/clinical/common";
import { createEmptyBody, prescriptionItemSchema } from "@rubrica/clinical/documents";
import { formatRegimen } from "@rubrica/clinical/medicines";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { useState } from "react";
import { Switch } from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { type TestStoreOptions } from "../../../../../../test/native/testStore";
import { UNREACHABLE } from "../../../../../../test/support/appFakes";
import {
  buildAction,
  buildPrescription,
  deriveList,
} from "../../../../../../test/support/medicineHistory";
import { buildPatientFields, buildProfessional } from "../../../../../../test/support/people";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { PrescriptionEditor } from "./PrescriptionEditor";

jest.mock("@rubrica/clinical/medicines", () => {
  const actual = jest.requireActual("@rubrica/clinical/medicines");
  return { ...actual, formatRegimen: jest.fn(actual.formatRegimen) };
});

const ALLERGIC_TARGET: NonNullable<BodyEditorProps["target"]> = {
  patientId: "6f1c1c1e-6b0a-4c55-9d0e-0c8f4f3f7a11",
  replacesId: null,
  context: {
    patient: buildPatientFields({ allergies: ["penicillin", "dipyrrone"] }),
    professional: buildProfessional(),
    today: "2027-03-01",
    medicines: [],
  },
};

const BLEEDING_ALERT = {
  id: "bleeding",
  kind: "interaction",
  severity: "major",
  message: "Risk of bleeding.",
  itemIndexes: [0],
};

type HarnessProps = {
  drugNames: string[];
  errors?: FieldErrors;
  target?: BodyEditorProps["target"];
  isDoseChange?: boolean;
};

function EditorHarness({ drugNames, errors = {}, target = null, isDoseChange }: HarnessProps) {
  const [body, setBody] = useState({
    ...createEmptyBody("prescription"),
    prescriptionItems: drugNames.map((drugName) => prescriptionItemSchema.parse({ drugName })),
  });
  return (
    <PrescriptionEditor
      body={body}
      errors={errors}
      target={target}
      isDoseChange={isDoseChange}
      onChange={(changes) => setBody({ ...body, ...changes })}
    />
  );
}

function stubReport(report: object): TestStoreOptions {
  return { httpClient: async () => ({ data: { alerts: [], unchecked: [], ...report } }) };
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

async function editItemWithAlert() {
  await renderInApp(
    <EditorHarness drugNames={["Ibuprofen"]} />,
    stubReport({ alerts: [BLEEDING_ALERT] }),
  );
  await screen.findByText(BLEEDING_ALERT.message);
  pressButton("Edit medicine 1");
}

async function editFirstItem(errors: FieldErrors = {}) {
  await renderInApp(
    <EditorHarness drugNames={["Prednisone", "Losartan"]} errors={errors} />,
    stubReport({}),
  );
  pressButton("Edit medicine 1");
}

async function renderOffline(drugName: string) {
  await renderInApp(<EditorHarness drugNames={[drugName]} target={ALLERGIC_TARGET} />);
  await screen.findByText("The full check runs when you are back online.");
}

async function typeEarlierDrugName(target: BodyEditorProps["target"]) {
  const step = { drugName: "Prednisone", durationDays: 5 };
  const taper = buildPrescription(
    "2027-01-10",
    { ...step, strength: "40 mg", quantity: "5 tablets" },
    { ...step, strength: "20 mg", followsPrevious: true },
  );
  const list = deriveList("2027-03-01", [taper]);
  await renderInApp(<EditorHarness drugNames={[""]} target={target} />, {
    httpClient: async ({ url }) => ({
      data: url.endsWith("/medications") ? list : { alerts: [BLEEDING_ALERT], unchecked: [] },
    }),
  });
  fireEvent.changeText(screen.getByLabelText("Drug name"), "Prednisone");
  await screen.findByText(BLEEDING_ALERT.message);
}

// The debounce and the store's batched notifications then fire only while a test waits for them.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("a change of dose", () => {
  async function changeMetforminDose() {
    const items = ["Metformin", "Losartan"].map((drugName) => ({ drugName, continuousUse: true }));
    const list = deriveList("2027-03-01", [buildPrescription("2027-01-10", ...items)]);
    await renderInApp(
      <EditorHarness isDoseChange drugNames={["Metformin"]} target={ALLERGIC_TARGET} />,
      {
        httpClient: async ({ url }) => ({
          data: url.endsWith("/medications") ? list : { alerts: [BLEEDING_ALERT], unchecked: [] },
        }),
      },
    );
    await screen.findByText(BLEEDING_ALERT.message);
    fireEvent.changeText(screen.getByLabelText("Dose"), "2 tablets");
  }

  it("replaces the running dose", async () => {
    await changeMetforminDose();
    expect(screen.getByRole("radio", { name: "Replaces it" })).toBeChecked();
  });

  it("keeps another answer through a further edit", async () => {
    await changeMetforminDose();
    fireEvent.press(screen.getByRole("radio", { name: "Adds to it" }));
    fireEvent.changeText(screen.getByLabelText("Dose"), "3 tablets");
    expect(screen.getByRole("radio", { name: "Adds to it" })).toBeChecked();
  });

  it("answers nothing for another medicine", async () => {
    await changeMetforminDose();
    fireEvent.changeText(screen.getByLabelText("Drug name"), "Losartan");
    expect(screen.getByRole("radio", { name: "Replaces it" })).not.toBeChecked();
  });
});

describe("the patient's last regimen", () => {
  it("is not filled in by default", async () => {
    await typeEarlierDrugName(ALLERGIC_TARGET);
    expect(screen.getByText("Prednisone 40 mg → 20 mg · Tablet")).toBeVisible();
    expect(screen.getByLabelText("Strength")).toHaveDisplayValue("");
  });

  it("is filled in with all its steps by one tap", async () => {
    await typeEarlierDrugName(ALLERGIC_TARGET);
    pressButton("Use last regimen");
    const strengths = screen.getAllByLabelText("Strength").map((input) => input.props.value);
    expect(strengths).toEqual(["40 mg", "20 mg"]);
  });

  it("loses its quantity when the dose is then changed", async () => {
    await typeEarlierDrugName(ALLERGIC_TARGET);
    pressButton("Use last regimen");
    const quantityInput = screen.getByDisplayValue("5 tablets");
    fireEvent.changeText(screen.getAllByLabelText("Dose")[0]!, "2 tablets");
    expect(quantityInput).toHaveDisplayValue("");
    expect(screen.getByText("The dosage changed. Enter the new quantity.")).toBeVisible();
  });

  it("gives the age at which a child had it", async () => {
    const { context } = ALLERGIC_TARGET;
    const patient = { ...context.patient, birthDate: "2022-01-01" };
    await typeEarlierDrugName({ ...ALLERGIC_TARGET, context: { ...context, patient } });
    expect(screen.getByText(/^Age at the time: 5 years\./)).toBeVisible();
  });

  it("is not offered over a typed dose", async () => {
    await typeEarlierDrugName(ALLERGIC_TARGET);
    fireEvent.changeText(screen.getByLabelText("Dose"), "2 tablets");
    expect(screen.queryByText("Use last regimen")).toBeNull();
  });

  it("is not offered in a template", async () => {
    await typeEarlierDrugName(null);
    expect(screen.queryByText("Use last regimen")).toBeNull();
  });

  it("is not offered in a correction", async () => {
    const replacesId = "0b0f6c53-5a0e-4d0c-8a43-3f1f1d6f2c77";
    await typeEarlierDrugName({ ...ALLERGIC_TARGET, replacesId });
    expect(screen.queryByText("Use last regimen")).toBeNull();
  });
});

describe("PrescriptionEditor", () => {
  it("fills in a suggested name and no dose", async () => {
    await renderInApp(<EditorHarness drugNames={[]} />, stubReport({}));
    pressButton("Add medicine");
    fireEvent.changeText(screen.getByLabelText("Drug name"), "amox");
    pressButton("Amoxicillin");
    expect(screen.getByLabelText("Drug name")).toHaveDisplayValue("Amoxicillin");
    expect(screen.getByLabelText("Dose")).toHaveDisplayValue("");
  });

  it("offers one-tap values in the document's language", async () => {
    const professional = buildProfessional({ documentLanguage: "pt-BR" });
    await renderInApp(<EditorHarness drugNames={[""]} />, { professional });
    fireEvent.press(screen.getByRole("radio", { name: "A cada 8 horas" }));
    expect(screen.getByLabelText("Frequency")).toHaveDisplayValue("A cada 8 horas");
  });

  it("keeps an item open when it is moved", async () => {
    await renderInApp(<EditorHarness drugNames={["Losartan", "Metformin"]} />, stubReport({}));
    pressButton("Edit medicine 2");
    pressButton("Move medicine 2 up");
    const firstCard = within(screen.getByLabelText("Medicine 1"));
    expect(firstCard.getByLabelText("Drug name")).toHaveDisplayValue("Metformin");
  });

  it("removes a named item after a confirmation", async () => {
    await renderOffline("Losartan");
    pressButton("Remove medicine 1");
    expect(screen.getByText("Losartan")).toBeOnTheScreen();
    pressButton("Remove");
    expect(screen.queryByText("Losartan")).toBeNull();
  });

  it("adds “as needed” to the frequency with the switch", async () => {
    await editFirstItem();
    fireEvent.press(screen.getByRole("radio", { name: "Every 6 hours" }));
    fireEvent(screen.getByLabelText("As needed"), "valueChange", true);
    pressButton("Done with medicine 1");
    expect(screen.getByText("Every 6 hours, as needed")).toBeVisible();
  });

  it("shows the switch as on for a frequency that says “As needed”", async () => {
    await editFirstItem();
    fireEvent.changeText(screen.getByLabelText("Frequency"), "As needed");
    // The role query does not recognise Android's native switch.
    expect(screen.UNSAFE_getByType(Switch).props).toMatchObject({ value: true });
  });

  it("moves a taper with all its steps", async () => {
    await editFirstItem();
    pressButton("Then…");
    pressButton("Move medicine 1 down");
    expect(within(screen.getByLabelText("Medicine 2")).getByLabelText("Step 2")).toBeVisible();
  });

  it("keeps the later steps when the first is removed", async () => {
    await editFirstItem();
    pressButton("Then…");
    fireEvent.changeText(within(screen.getByLabelText("Step 2")).getByLabelText("Dose"), "½");
    pressButton("Remove step 1");
    pressButton("Remove");
    expect(screen.getByLabelText("Dose")).toHaveDisplayValue("½");
  });

  it("turns a step back into a separate medicine", async () => {
    await editFirstItem();
    pressButton("Then…");
    pressButton("More for step 2");
    pressButton("Make it a separate medicine");
    expect(screen.getByText("One after the other, or together?")).toBeVisible();
  });

  it("takes a template's later start as a number of days", async () => {
    await editFirstItem();
    pressButton("Start later");
    pressButton("After 14 days");
    pressButton("One day later");
    pressButton("Done with medicine 1");
    expect(screen.getByText("Starts after 15 days")).toBeVisible();
  });

  it("shows the errors of a collapsed taper's step", async () => {
    const message = "“7-10” is not a whole number of days.";
    await editFirstItem({ "prescriptionItems.1.rejectedDaysText": message });
    pressButton("Then…");
    pressButton("Done with medicine 1");
    expect(within(screen.getByLabelText("Medicine 1")).getByText(message)).toBeVisible();
  });

  it("shows the errors of a collapsed item", async () => {
    const errors = { "prescriptionItems.1.dose": "Enter the dose." };
    await renderInApp(<EditorHarness drugNames={["Losartan", "Metformin"]} errors={errors} />);
    expect(within(screen.getByLabelText("Medicine 2")).getByText("Enter the dose.")).toBeVisible();
  });

  it("accepts a twentieth item and no more", async () => {
    await renderInApp(<EditorHarness drugNames={Array(19).fill("")} />);
    fireEvent.press(screen.getByLabelText("Add medicine"));
    expect(screen.getByLabelText("Medicine 20")).toBeVisible();
    expect(screen.getByLabelText("Add medicine")).toBeDisabled();
  });

  it("says offline that alerts have not been checked", async () => {
    await renderInApp(<EditorHarness drugNames={["Losartan"]} />);
    expect(await screen.findByText("Alerts have not been checked")).toBeVisible();
  });

  it("raises an allergy alert offline", async () => {
    await renderOffline("Amoxil");
    expect(screen.getByText("Major alert: allergy")).toBeVisible();
  });

  it("raises a reaction's alert for its class from the list that the phone holds", async () => {
    const prescription = buildPrescription("2027-02-01", { drugName: "Enalapril" });
    const stop = buildAction("2027-02-10", prescription, {
      reason: "adverse-reaction",
      reactionGrade: "serious",
    });
    const list = deriveList("2027-03-01", [prescription, stop]);
    await renderInApp(<EditorHarness drugNames={["Captopril"]} target={ALLERGIC_TARGET} />, {
      httpClient: async ({ url }) => (url.endsWith("/medications") ? { data: list } : UNREACHABLE),
    });
    expect(await screen.findByText("Major alert: adverse reaction")).toBeVisible();
  });

  it("marks a misspelt allergy as not checked", async () => {
    await renderOffline("Losartan");
    expect(screen.getByText("Allergy not checked")).toBeVisible();
  });

  it("marks an unrecognised item as not checked", async () => {
    await renderInApp(
      <EditorHarness drugNames={["Zorbamine  5 mg "]} />,
      stubReport({ unchecked: ["Zorbamine 5 mg"] }),
    );
    expect(
      await within(screen.getByLabelText("Medicine 1")).findByText("Not checked"),
    ).toBeVisible();
  });

  it("keeps an alert while the dose is typed", async () => {
    await editItemWithAlert();
    fireEvent.changeText(screen.getByLabelText("Dose"), "1 tablet");
    expect(screen.getByText(BLEEDING_ALERT.message)).toBeVisible();
  });

  it("removes an alert as soon as its drug name changes", async () => {
    await editItemWithAlert();
    fireEvent.changeText(screen.getByLabelText("Drug name"), "Loratadine");
    expect(screen.queryByText(BLEEDING_ALERT.message)).toBeNull();
  });
});

test("a keystroke in one medicine does not render the summary of another", async () => {
  await renderInApp(<EditorHarness drugNames={["Losartan", ""]} />);
  expect(formatRegimen).toHaveBeenCalled();
  jest.mocked(formatRegimen).mockClear();

  fireEvent.changeText(screen.getByLabelText("Dose"), "1");

  expect(formatRegimen).not.toHaveBeenCalled();
});
