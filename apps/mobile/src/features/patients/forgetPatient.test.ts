import { randomUUID } from "node:crypto";
import { createTestStore } from "../../../../../test/native/testStore";
import { addUnsentPhoto } from "../../../../../test/native/unsentPhoto";
import { forgetPatient } from "./forgetPatient";

test("only the deleted patient's unsent photo is deleted", async () => {
  const deletePickedFile = jest.fn();
  const { store } = await createTestStore({ services: { deletePickedFile } });
  const patientId = randomUUID();
  const uri = addUnsentPhoto(store, patientId);
  addUnsentPhoto(store);

  await store.dispatch(forgetPatient(patientId));

  expect(deletePickedFile.mock.calls).toEqual([[uri]]);
});
