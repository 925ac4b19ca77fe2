import type { AppThunk } from "../../store/createStore";
import { endSession } from "../session/sessionThunks";

/** Does not wait for the server, so it works offline. The token then expires unused. */
export function signOut(): AppThunk {
  return (dispatch, getState, { httpClient }) => {
    void httpClient({ url: "/auth/signout", method: "POST", body: {} }, getState().session.token);
    return dispatch(endSession());
  };
}
