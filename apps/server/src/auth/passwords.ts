import type { SignInRequest } from "@rubrica/clinical/accounts";
import type { FastifyRequest } from "fastify";
import {
  findProfessionalRowByEmail,
  getProfessionalRow,
  type ProfessionalRow,
} from "../account/professionals";
import { ApiError } from "../common/errors";
import type { ServerContext } from "../context";
import { createRateLimit } from "../http/rateLimit";
import { hashPassword, verifyPassword } from "./secretHashing";

const PASSWORD_ATTEMPT_LIMIT = {
  name: "password",
  maxCount: 10,
  windowSeconds: 15 * 60,
  message: {
    en: "Too many wrong passwords. Try again in 15 minutes.",
    "pt-BR": "Muitas tentativas com senha incorreta. Tente de novo em 15 minutos.",
  },
};

/** An unknown address takes the same work and gets the same error as a wrong password. */
export async function authenticateWithPassword(
  context: ServerContext,
  { email, password }: SignInRequest,
): Promise<ProfessionalRow> {
  const attemptLimit = createRateLimit(context, PASSWORD_ATTEMPT_LIMIT);
  await attemptLimit.consume(email);

  const professional = await findProfessionalRowByEmail(context.ownerDb, email);
  if (!professional) await hashPassword(password);
  if (!professional || !(await verifyPassword(professional.password_hash, password))) {
    throw new ApiError(403, {
      code: "wrong_password",
      message: { en: "Wrong e-mail or password.", "pt-BR": "E-mail ou senha incorretos." },
    });
  }

  await attemptLimit.reset(email);
  return professional;
}

/** Checks the signed-in professional's password. Call it outside a tenant scope. */
export async function confirmPassword(
  request: FastifyRequest,
  context: ServerContext,
  password: string,
  fieldName = "password",
): Promise<ProfessionalRow> {
  const professional = await request.runAsTenant(getProfessionalRow);
  // Keyed by id, so that failed sign-ins by a stranger cannot block a signed-in professional.
  const attemptLimit = createRateLimit(context, PASSWORD_ATTEMPT_LIMIT);
  await attemptLimit.consume(professional.id);

  if (!(await verifyPassword(professional.password_hash, password))) {
    const message = { en: "Wrong password.", "pt-BR": "Senha incorreta." };
    throw new ApiError(403, { code: "wrong_password", message, fields: { [fieldName]: message } });
  }

  await attemptLimit.reset(professional.id);
  return professional;
}
