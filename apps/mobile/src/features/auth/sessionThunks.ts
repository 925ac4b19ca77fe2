import { t } from "i18next";
import { showToast } from "../../components/feedback/Toast";
import { baseApi } from "../../store/baseApi";
import type { AppDispatch, AppThunk } from "../../store/createStore";
import { restoreOutbox } from "../../store/outboxSlice";
import type { StoredAccountState } from "../../store/persistence/accountPersistence";
import { updatePreferences } from "../../store/preferencesSlice";
import { restoreRecentWrites } from "../../store/recentWritesSlice";
import {
  beginClosingSession,
  clearSession,
  setSession,
  type Session,
} from "../../store/sessionSlice";
import { parseOutboxRecords } from "../sync/storedItems";
import { deleteStoredSession, readStoredSession, writeStoredSession } from "./storedSession";

function hydrateStore(dispatch: AppDispatch, storedState: StoredAccountState): void {
  const { preferences, recentWrites, outboxRecords } = storedState;
  if (preferences) dispatch(updatePreferences(preferences));
  dispatch(restoreRecentWrites(recentWrites));
  dispatch(restoreOutbox(parseOutboxRecords(outboxRecords)));
}

export function startSession({ token, professional }: Session): AppThunk {
  return async (dispatch, _getState, { services, persistence, enqueueUpload }) => {
    // An upload that the previous account started must end before this token is in use.
    await enqueueUpload(async () => {});
    const storedState = await persistence.openAccount(professional.id);
    await writeStoredSession(services.secretStore, { token, professionalId: professional.id });
    hydrateStore(dispatch, storedState);
    dispatch(setSession({ token, professional, locksOnMount: false }));
    await persistence.flushWrites();
  };
}

/** Local cleanup only; the caller revokes the token. */
export function endSession({ keepUnsyncedWork } = { keepUnsyncedWork: true }): AppThunk {
  return async (dispatch, getState, { services, persistence }) => {
    if (getState().session.status === "closing") return;
    dispatch(beginClosingSession());
    // One failed step must not skip the others or leave the user signed in.
    await Promise.allSettled([
      deleteStoredSession(services.secretStore),
      services.deviceLock.deleteSigningSecret(),
      services.files.deleteLocalFiles(),
      persistence.closeAccount({ keepUnsyncedWork }),
    ]);
    dispatch(clearSession());
    dispatch(baseApi.util.resetApiState());
  };
}

export function endExpiredSession(): AppThunk {
  return (dispatch) => {
    showToast(t("session.expired", { ns: "auth" }), "error");
    return dispatch(endSession());
  };
}

/** While signed out: erases the unsynced work that a sign-out kept for `professionalId`. */
export function eraseStoredAccount(professionalId: string): AppThunk {
  return async (_dispatch, _getState, { persistence }) => {
    await persistence.openAccount(professionalId);
    await persistence.closeAccount({ keepUnsyncedWork: false });
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services, persistence }) => {
    const storedSession = await readStoredSession(services.secretStore);
    if (!storedSession) return void dispatch(clearSession());

    const storedState = await persistence.openAccount(storedSession.professionalId);
    // The iOS keychain outlives a reinstall, but the stored profile does not.
    if (!storedState.professional) return dispatch(endSession());

    hydrateStore(dispatch, storedState);
    dispatch(
      setSession({
        token: storedSession.token,
        professional: storedState.professional,
        locksOnMount: true,
      }),
    );
  };
}
