import type { PasswordChange } from "@rubrica/clinical/accounts";
import type { FastifyRequest } from "fastify";
import { getCurrentSession, updateCurrentSession } from "../account/currentSession";
import { updateProfessionalRow } from "../account/professionals";
import { createValidationError } from "../common/errors";
import type { ServerContext } from "../context";
import { confirmPassword } from "./passwords";
import { hashPassword, verifyPassword } from "./secretHashing";
import { endSignIns } from "./sessions";

/** Ends every other session. A retry from the same session succeeds and changes nothing. */
export async function changePassword(
  request: FastifyRequest,
  context: ServerContext,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  const session = await request.runAsTenant(getCurrentSession);
  const replacedHash = session.replaced_password_hash;
  if (replacedHash && (await verifyPassword(replacedHash, currentPassword))) {
    await confirmPassword(request, context, password, "currentPassword");
    return;
  }

  const professional = await confirmPassword(request, context, currentPassword, "currentPassword");
  if (password === currentPassword) {
    throw createValidationError({
      password: {
        en: "Choose a password other than your current one.",
        "pt-BR": "Escolha uma senha diferente da atual.",
      },
    });
  }

  const passwordHash = await hashPassword(password);
  await context.ownerDb.transaction().execute(async (db) => {
    const scope = { db, professionalId: professional.id, sessionId: session.id };
    await updateProfessionalRow(scope, { password_hash: passwordHash });
    // Of two parallel changes, the first ends the other's session, which rolls back here.
    await getCurrentSession(scope);
    await updateCurrentSession(scope, { replaced_password_hash: professional.password_hash });
    await endSignIns(db, professional.id, { sessionId: session.id });
  });
}
