import { MISSING_PIN_MESSAGE, type SigningCredential } from "@rubrica/clinical/accounts";
import type { FastifyRequest } from "fastify";
import { getCurrentSession, updateCurrentSession } from "../account/currentSession";
import { ApiError, createValidationError } from "../common/errors";
import { generateToken, hashToken } from "../common/tokens";
import type { ServerContext } from "../context";
import type { Tenant } from "../db/tenantScope";
import { confirmPin } from "./pins";

async function confirmSigningSecret(tenant: Tenant, signingSecret: string): Promise<void> {
  const session = await getCurrentSession(tenant);
  if (!session.signing_secret_hash?.equals(hashToken(signingSecret))) {
    const message = {
      en: "Biometrics must be set up again. Enter your PIN.",
      "pt-BR": "É preciso configurar a biometria de novo. Digite seu PIN.",
    };
    throw new ApiError(403, { code: "wrong_signing_secret", message });
  }
}

/** Runs its own transactions, so that a wrong PIN stays counted. Call it before the issuing one. */
export async function verifySigningCredential(
  request: FastifyRequest,
  context: ServerContext,
  { pin, signingSecret }: SigningCredential,
): Promise<void> {
  if (pin) return confirmPin(request, context, pin);
  if (!signingSecret) throw createValidationError({ pin: MISSING_PIN_MESSAGE });
  return request.runAsTenant((tenant) => confirmSigningSecret(tenant, signingSecret));
}

/** Replaces the signing secret of the current session. Only its hash is stored. */
export async function createSigningSecret(tenant: Tenant): Promise<string> {
  const signingSecret = generateToken();
  await updateCurrentSession(tenant, { signing_secret_hash: hashToken(signingSecret) });
  return signingSecret;
}
