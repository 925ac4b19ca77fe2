import type { Language } from "@rubrica/clinical/common";
import { ApiError } from "../common/errors";
import type { ServerContext } from "../context";
import type { ChallengePurpose } from "../db/tables/account";
import { SendError } from "../messaging/sendError";
import { MAIL_WORDING, type MailContent } from "./mailWording";

type MailRequest = { email: string; purpose: ChallengePurpose; language: Language };

function buildMailContent({ purpose, language }: MailRequest, code: string | null): MailContent {
  const wording = MAIL_WORDING[language];
  if (!code) return purpose === "sign_up" ? wording.existingAccount : wording.noAccount;
  return wording.buildCodeMail(code, wording.codeInstructions[purpose]);
}

/** A null `code` sends an explanation instead, so that timing and failures reveal no account. */
export async function sendChallengeMail(
  context: ServerContext,
  request: MailRequest,
  code: string | null,
): Promise<void> {
  try {
    await context.mailer.send({ to: request.email, ...buildMailContent(request, code) });
  } catch (error) {
    if (!(error instanceof SendError)) throw error;
    context.logger.warn(error.details, "Challenge mail failed");
    const message =
      error.details.reason === "refused"
        ? {
            en: "The code could not be e-mailed. Check the address and try again.",
            "pt-BR": "Não foi possível enviar o código. Confira o e-mail e tente de novo.",
          }
        : {
            en: "The code could not be e-mailed just now. Try again in a few minutes.",
            "pt-BR": "Não foi possível enviar o código agora. Tente de novo em alguns minutos.",
          };
    throw new ApiError(503, { code: "mail_failed", message });
  }
}
