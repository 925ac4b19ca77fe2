import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildPatient, buildPatientFields } from "../../../../../../test/support/people";
import { createItem } from "../../../store/outboxItems";
import { putItem } from "../../../store/outboxSlice";
import { updatePreferences } from "../../../store/preferencesSlice";
import { usePatient } from "./usePatient";
import { usePatientSearch } from "./usePatientSearch";

const DUPLICATE_ID = "duplicate";
const KEPT = buildPatient({ name: "Ana Teste", allergies: ["latex"] });

function DuplicateAllergies() {
  return <Text>{usePatient(DUPLICATE_ID).patient?.allergies.join()}</Text>;
}

function PatientNames() {
  const { patients } = usePatientSearch("");
  return <Text>{patients.map(({ name }) => name).join()}</Text>;
}

test("a merged duplicate's id shows the kept record's unsynced edit", async () => {
  const { store } = await renderInApp(<DuplicateAllergies />, {
    httpClient: async () => ({ data: KEPT }),
  });
  await screen.findByText("latex");
  const edit = createItem("patient", KEPT.id, buildPatientFields({ allergies: ["iodine"] }));

  await act(async () => store.dispatch(putItem({ ...edit, baseRevision: KEPT.revision })));

  expect(screen.getByText("iodine")).toBeOnTheScreen();
});

test("a merged duplicate with an unsynced edit leaves the list", async () => {
  const { store } = await renderInApp(<PatientNames />, {
    httpClient: async () => ({ data: { items: [KEPT], nextCursor: null } }),
  });
  const edit = createItem("patient", DUPLICATE_ID, buildPatientFields({ name: "Bia Teste" }));
  await act(async () => store.dispatch(putItem({ ...edit, baseRevision: 1 })));
  await screen.findByText("Ana Teste,Bia Teste");

  const keptPatientIds = { [DUPLICATE_ID]: KEPT.id };
  await act(async () => store.dispatch(updatePreferences({ keptPatientIds })));

  expect(screen.getByText("Ana Teste")).toBeOnTheScreen();
});
