import type { SecretStore } from "../../services/secretStore";

const SECRET_NAME = "rubrica.session";

type StoredSession = { token: string; professionalId: string };

export async function readStoredSession(secretStore: SecretStore): Promise<StoredSession | null> {
  const json = await secretStore.getSecret(SECRET_NAME);
  return json ? (JSON.parse(json) as StoredSession) : null;
}

export function writeStoredSession(
  secretStore: SecretStore,
  session: StoredSession,
): Promise<void> {
  return secretStore.setSecret(SECRET_NAME, JSON.stringify(session));
}

export function deleteStoredSession(secretStore: SecretStore): Promise<void> {
  return secretStore.deleteSecret(SECRET_NAME);
}
