import type { SigningCredential } from "@rubrica/clinical/accounts";
import { isNotFoundError } from "../../api/errors";
import { UNTRACKED } from "../../store/baseApi";
import type { AppThunk, RootState } from "../../store/createStore";
import { mayExistOnServer } from "../../store/outboxItems";
import { unlockWithPin } from "../signing/api";
import { patientsApi } from "./api";
import { forgetPatient } from "./forgetPatient";

const { endpoints } = patientsApi;

export function selectIsLocalOnly({ outbox }: RootState, id: string): boolean {
  const item = outbox.items[id];
  return item !== undefined && !mayExistOnServer(item);
}

/** Deletes the patient on the server, then what this phone stores about them. */
export function deletePatient(id: string, credential?: SigningCredential): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsLocalOnly(getState(), id)) {
      const { error } = await dispatch(
        endpoints.deletePatient.initiate({ id, credential }, UNTRACKED),
      );
      // A retry after a lost response finds the patient already deleted.
      if (error && !isNotFoundError(error)) throw error;
    } else if (credential?.pin) {
      await dispatch(unlockWithPin.initiate(credential.pin, UNTRACKED)).unwrap();
    }
    await dispatch(forgetPatient(id));
  };
}
