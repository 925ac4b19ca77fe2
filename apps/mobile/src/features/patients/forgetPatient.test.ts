import { randomUUID } from "node:crypto";
import { createTestStore } from "../../../../../test/native/testStore";
import { addUnsentPhoto } from "../../../../../test/native/unsentPhoto";
import { buildPatient } from "../../../../../test/support/people";
import { readRecentPatients, writeRecentPatient } from "../../store/persistence/recentPatients";
import { evictPatients, forgetPatient } from "./forgetPatient";

test("only the deleted patient's unsent photo is deleted", async () => {
  const deletePickedFile = jest.fn();
  const { store } = await createTestStore({ services: { deletePickedFile } });
  const patientId = randomUUID();
  const uri = addUnsentPhoto(store, patientId);
  addUnsentPhoto(store);

  await store.dispatch(forgetPatient(patientId));

  expect(deletePickedFile.mock.calls).toEqual([[uri]]);
});

test("evicting 20,000 patients erases only what names them", async () => {
  const { store } = await createTestStore();
  const cache = store.dispatch((_dispatch, _getState, { persistence }) =>
    persistence.getResponseCache(),
  )!;
  const [evicted, kept] = [buildPatient({ id: randomUUID() }), buildPatient({ id: randomUUID() })];
  for (const patient of [evicted, kept]) {
    await writeRecentPatient(cache, patient);
    cache.writeResponse(patient.id, patient);
  }

  await store.dispatch(
    evictPatients([...Array.from({ length: 19_999 }, () => randomUUID()), evicted.id]),
  );

  expect(await cache.readResponse(evicted.id)).toBeUndefined();
  expect(await cache.readResponse(kept.id)).toBeDefined();
  expect(await readRecentPatients(cache)).toMatchObject([{ id: kept.id }]);
});
