import type { PasswordConfirmation } from "@rubrica/clinical/accounts";
import { t } from "i18next";
import { isSignedOutError } from "../../api/errors";
import { showToast } from "../../components/feedback/Toast";
import type { AppThunk } from "../../store/createStore";
import { expireSession } from "../../store/sessionSlice";
import { endSession } from "../auth/sessionThunks";

/** Locks the account and, once the server confirms it, wipes this phone. Throws the RequestError. */
export function requestDeletion(body: PasswordConfirmation): AppThunk {
  return async (dispatch, getState, { httpClient }) => {
    const { token, professional } = getState().session;

    async function isAccountLocked(): Promise<boolean> {
      const credentials = { ...body, email: professional?.email };
      const { error } = await httpClient(
        { url: "/auth/signin", method: "POST", body: credentials },
        null,
      );
      return error?.code === "account_locked";
    }

    // RTK Query would end the session on a 401, before its cause is known.
    const { error } = await httpClient({ url: "/me/deletion", method: "POST", body }, token);
    if (error && !isSignedOutError(error)) throw error;
    // The token is refused also when an earlier request succeeded and its response was lost.
    if (error && !(await isAccountLocked())) {
      if (token) dispatch(expireSession(token));
      throw error;
    }

    await dispatch(endSession({ keepUnsyncedWork: false }));
    showToast(t("deletion.requested", { ns: "settings" }));
  };
}
