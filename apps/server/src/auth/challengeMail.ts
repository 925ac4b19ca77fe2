import { EMAIL_CODE_LIFETIME_MINUTES } from "@rubrica/clinical/accounts";
import { ApiError } from "../common/errors";
import type { ServerContext } from "../context";
import type { ChallengePurpose } from "../db/tables/account";
import type { MailMessage } from "../messaging/mailer";
import { SendError } from "../messaging/sendError";

type MailContent = Omit<MailMessage, "to">;

const ACTION_DESCRIPTIONS: Record<ChallengePurpose, string> = {
  sign_up: "create your account",
  sign_in: "sign in",
  password_reset: "reset your password",
  pin_reset: "reset your PIN",
  email_change: "make this your sign-in address",
};

const EXISTING_ACCOUNT_MAIL: MailContent = {
  subject: "You already have a Rubrica account",
  text: 'Someone tried to create a Rubrica account with this address, which already has one. If it was you, sign in instead, or choose "Forgot password?".\n\nIf it was not you, ignore this message.',
};

const NO_ACCOUNT_MAIL: MailContent = {
  subject: "No Rubrica account uses this address",
  text: "Someone asked to reset a Rubrica password, but no active account uses this address. If it was you, try the address that you signed up with.\n\nIf it was not you, ignore this message.",
};

function buildMailContent(purpose: ChallengePurpose, code: string | null): MailContent {
  if (!code) return purpose === "sign_up" ? EXISTING_ACCOUNT_MAIL : NO_ACCOUNT_MAIL;
  return {
    subject: "Your Rubrica code",
    text: `Your code is ${code}\n\nEnter it in Rubrica to ${ACTION_DESCRIPTIONS[purpose]}. It works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it.\n\nIf you did not ask for it, do not enter it anywhere.`,
  };
}

/** A null `code` sends an explanation instead, so that timing and failures reveal no account. */
export async function sendChallengeMail(
  context: ServerContext,
  { email, purpose }: { email: string; purpose: ChallengePurpose },
  code: string | null,
): Promise<void> {
  try {
    await context.mailer.send({ to: email, ...buildMailContent(purpose, code) });
  } catch (error) {
    if (!(error instanceof SendError)) throw error;
    context.logger.warn(error.details, "Challenge mail failed");
    const message =
      error.details.reason === "refused"
        ? "The code could not be e-mailed. Check the address and try again."
        : "The code could not be e-mailed just now. Try again in a few minutes.";
    throw new ApiError(503, { code: "mail_failed", message });
  }
}
