import { isSignedOutError } from "../../api/errors";
import type { HttpClient, HttpResult } from "../../api/httpClient";
import type { SecretStore } from "../../services/secretStore";
import type { AppThunk } from "../../store/createStore";
import { createTaskQueue } from "../../utils/taskQueue";

/** The tokens that the server has not revoked yet, separated by spaces. */
const SECRET_NAME = "rubrica.pendingSignOuts";

const enqueueUpdate = createTaskQueue();

async function readTokens(secretStore: SecretStore): Promise<string[]> {
  return (await secretStore.getSecret(SECRET_NAME))?.split(" ") ?? [];
}

function updateTokens(
  secretStore: SecretStore,
  update: (tokens: string[]) => string[],
): Promise<void> {
  return enqueueUpdate(async () => {
    const tokens = update(await readTokens(secretStore));
    if (tokens.length === 0) await secretStore.deleteSecret(SECRET_NAME);
    else await secretStore.setSecret(SECRET_NAME, tokens.join(" "));
  });
}

export function addPendingSignOut(secretStore: SecretStore, token: string): Promise<void> {
  return updateTokens(secretStore, (tokens) => [...tokens, token]);
}

export function requestSignOut(httpClient: HttpClient, token: string): Promise<HttpResult> {
  return httpClient({ url: "/auth/signout", method: "POST", body: {} }, token);
}

/** Resolves to true when no sign-out remains to be sent. */
export function sendPendingSignOuts(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { httpClient, services: { secretStore } }) => {
    for (const token of await readTokens(secretStore)) {
      const { error } = await requestSignOut(httpClient, token);
      if (error && !isSignedOutError(error)) return false;
      await updateTokens(secretStore, (tokens) => tokens.filter((other) => other !== token));
    }
    return true;
  };
}
