import type { AppThunk } from "../../store/createStore";
import { addPendingSignOut, requestSignOut } from "./pendingSignOuts";
import { endSession } from "./sessionThunks";

/** Does not wait for the server, so it works offline. `usePendingSignOuts` sends the token. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { httpClient, services }) => {
    const { token } = getState().session;
    if (token) {
      // A keychain failure must not leave the user signed in.
      await addPendingSignOut(services.secretStore, token).catch(
        () => void requestSignOut(httpClient, token),
      );
    }
    await dispatch(endSession());
  };
}
