import type { SetPinRequest } from "@rubrica/clinical/accounts";
import type { Localized } from "@rubrica/clinical/common";
import type { FastifyRequest } from "fastify";
import { getCurrentSession, updateCurrentSession } from "../account/currentSession";
import { getProfessionalRow, updateProfessionalRow } from "../account/professionals";
import { ApiError, createConflictError } from "../common/errors";
import type { ServerContext } from "../context";
import type { Tenant } from "../db/tenantScope";
import { confirmPassword } from "./passwords";
import { hashPin, verifyPin } from "./secretHashing";
import { revokeCurrentSession } from "./sessions";

const MAX_PIN_FAILURE_COUNT = 5;
const SIGN_IN_AGAIN_MESSAGE = {
  en: "The PIN was wrong five times. Sign in again with your password.",
  "pt-BR": "PIN incorreto cinco vezes. Entre de novo com sua senha.",
};

export type TenantRunner = Pick<FastifyRequest, "runAsTenant">;

/**
 * Returns the attempts that remain. One conditional UPDATE orders parallel attempts: past the limit
 * it matches no row, and a right PIN gets the same reply as a wrong one.
 */
async function recordPinAttempt(tenant: Tenant, isCorrect: boolean): Promise<number> {
  const row = await tenant.db
    .updateTable("professionals")
    .set((expression) => ({
      pin_failure_count: isCorrect ? 0 : expression("pin_failure_count", "+", 1),
    }))
    .where("id", "=", tenant.professionalId)
    .where("pin_failure_count", "<", MAX_PIN_FAILURE_COUNT)
    .returning("pin_failure_count")
    .executeTakeFirst();

  const remainingCount = row ? MAX_PIN_FAILURE_COUNT - row.pin_failure_count : 0;
  if (remainingCount === 0) await revokeCurrentSession(tenant);
  return remainingCount;
}

function describeWrongPin(remainingCount: number): Localized {
  if (remainingCount === 1)
    return { en: "Wrong PIN. 1 try left.", "pt-BR": "PIN incorreto. Resta 1 tentativa." };
  return {
    en: `Wrong PIN. ${remainingCount} tries left.`,
    "pt-BR": `PIN incorreto. Restam ${remainingCount} tentativas.`,
  };
}

/** Commits the attempt in its own transaction, so call it outside a tenant scope. */
export async function confirmPin(
  runner: TenantRunner,
  context: ServerContext,
  pin: string,
  { fieldName = "pin", limitMessage = SIGN_IN_AGAIN_MESSAGE } = {},
): Promise<void> {
  const { pin_hash: pinHash } = await runner.runAsTenant(getProfessionalRow);
  if (!pinHash)
    throw createConflictError("pin_not_set", {
      en: "Set your PIN first.",
      "pt-BR": "Crie seu PIN primeiro.",
    });

  const isCorrect = await verifyPin(pinHash, pin, context.settings.appSecret);
  const remainingCount = await runner.runAsTenant((tenant) => recordPinAttempt(tenant, isCorrect));
  if (remainingCount === 0) {
    throw new ApiError(401, { code: "too_many_wrong_pins", message: limitMessage });
  }
  if (!isCorrect) {
    const message = describeWrongPin(remainingCount);
    throw new ApiError(403, { code: "wrong_pin", message, fields: { [fieldName]: message } });
  }
}

/** True when this session has already changed the PIN from `currentPin` to `pin`. */
async function isRepeatedPinChange(
  request: FastifyRequest,
  { settings }: ServerContext,
  { pin, currentPin }: SetPinRequest,
  pinHash: string,
): Promise<boolean> {
  const { replaced_pin_hash: replacedPinHash } = await request.runAsTenant(getCurrentSession);
  if (!currentPin || !replacedPinHash) return false;
  return (
    (await verifyPin(replacedPinHash, currentPin, settings.appSecret)) &&
    (await verifyPin(pinHash, pin, settings.appSecret))
  );
}

export async function setPin(
  request: FastifyRequest,
  context: ServerContext,
  change: SetPinRequest,
): Promise<void> {
  const { pin, password, currentPin } = change;
  const { pin_hash: storedPinHash } = await confirmPassword(request, context, password);
  if (storedPinHash) {
    if (await isRepeatedPinChange(request, context, change, storedPinHash)) {
      // The limit on wrong PINs applies to a retry too.
      return confirmPin(request, context, pin);
    }
    // A retried first set-up has no `currentPin`, and its `pin` is the one already stored.
    await confirmPin(request, context, currentPin ?? pin, { fieldName: "currentPin" });
  }

  const pinHash = await hashPin(pin, context.settings.appSecret);
  await request.runAsTenant(async (tenant) => {
    await updateProfessionalRow(tenant, { pin_hash: pinHash });
    await updateCurrentSession(tenant, { replaced_pin_hash: storedPinHash });
    // The previous PIN enrolled the signing secrets of the other sessions.
    await tenant.db
      .updateTable("sessions")
      .set({ signing_secret_hash: null })
      .where("professional_id", "=", tenant.professionalId)
      .where("id", "!=", tenant.sessionId)
      .execute();
  });
}
