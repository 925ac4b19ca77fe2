import type { PasswordConfirmation } from "@rubrica/clinical/accounts";
import { isRetryableError, isSignedOutError } from "../../api/errors";
import { showToast } from "../../components/Toast";
import type { AppThunk } from "../../store/createStore";
import { updatePreferences } from "../../store/preferencesSlice";
import { expireSession } from "../../store/sessionSlice";
import { endSession } from "../session/sessionThunks";

/** Locks the account and wipes this phone, or throws the ApiError. */
export function requestDeletion(body: PasswordConfirmation): AppThunk {
  return async (dispatch, getState, { httpClient, persistence }) => {
    const { token } = getState().session;
    const wasUnconfirmed = getState().preferences.isDeletionUnconfirmed;
    // Stored first, so that the phone is also wiped after a lost response or a crash.
    dispatch(updatePreferences({ isDeletionUnconfirmed: true }));
    await persistence.flushWrites();

    // RTK Query would expire the session on a 401 before `isDeletionUnconfirmed` is restored.
    const { error } = await httpClient({ url: "/me/deletion", method: "POST", body }, token);
    if (error) {
      if (!isRetryableError(error)) {
        dispatch(updatePreferences({ isDeletionUnconfirmed: wasUnconfirmed }));
      }
      if (token && isSignedOutError(error)) dispatch(expireSession(token));
      throw error;
    }

    await dispatch(endSession({ keepUnsyncedWork: false }));
    showToast("Deletion requested. Your account is locked.");
  };
}
