import { EMAIL_CODE_LIFETIME_MINUTES } from "@rubrica/clinical/accounts";
import type { Localized } from "@rubrica/clinical/common";
import type { ChallengePurpose } from "../db/tables/account";
import type { MailMessage } from "../messaging/mailer";

export type MailContent = Omit<MailMessage, "to">;

type MailWording = {
  codeInstructions: Record<ChallengePurpose, string>;
  buildCodeMail: (code: string, instruction: string) => MailContent;
  existingAccount: MailContent;
  noAccount: MailContent;
  addressChanged: MailContent;
};

export const MAIL_WORDING: Localized<MailWording> = {
  en: {
    codeInstructions: {
      sign_up: "Enter it in Rubrica to create your account.",
      sign_in: "Enter it in Rubrica to sign in.",
      password_reset: "Enter it in Rubrica to reset your password.",
      pin_reset: "Enter it in Rubrica to reset your PIN.",
      email_change: "Enter it in Rubrica to make this your sign-in address.",
    },
    buildCodeMail: (code, instruction) => ({
      subject: "Your Rubrica code",
      text: `Your code is ${code}\n\n${instruction} It works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it.\n\nIf you did not ask for it, do not enter it anywhere.`,
    }),
    existingAccount: {
      subject: "You already have a Rubrica account",
      text: 'Someone tried to create a Rubrica account with this address, which already has one. If it was you, sign in instead, or choose "Forgot password?".\n\nIf it was not you, ignore this message.',
    },
    noAccount: {
      subject: "No Rubrica account uses this address",
      text: "Someone asked to reset a Rubrica password, but no active account uses this address. If it was you, try the address that you signed up with.\n\nIf it was not you, ignore this message.",
    },
    addressChanged: {
      subject: "Your Rubrica e-mail address was changed",
      text: "Your Rubrica account now signs in with another e-mail address.\n\nIf you did not change it, tell whoever runs Rubrica for you at once.",
    },
  },
  "pt-BR": {
    codeInstructions: {
      sign_up: "Digite-o no Rubrica para criar sua conta.",
      sign_in: "Digite-o no Rubrica para entrar.",
      password_reset: "Digite-o no Rubrica para redefinir sua senha.",
      pin_reset: "Digite-o no Rubrica para redefinir seu PIN.",
      email_change: "Digite-o no Rubrica para passar a entrar com este e-mail.",
    },
    buildCodeMail: (code, instruction) => ({
      subject: "Seu código do Rubrica",
      text: `Seu código é ${code}\n\n${instruction} Ele vale uma única vez e expira em ${EMAIL_CODE_LIFETIME_MINUTES} minutos. Nunca o compartilhe.\n\nSe você não pediu este código, não o digite em lugar nenhum.`,
    }),
    existingAccount: {
      subject: "Você já tem uma conta no Rubrica",
      text: "Alguém tentou criar uma conta no Rubrica com este e-mail, que já tem uma. Se foi você, entre com sua senha ou toque em “Esqueceu a senha?”.\n\nSe não foi você, ignore esta mensagem.",
    },
    noAccount: {
      subject: "Nenhuma conta do Rubrica usa este e-mail",
      text: "Alguém pediu para redefinir uma senha do Rubrica, mas nenhuma conta ativa usa este e-mail. Se foi você, tente o e-mail com que criou sua conta.\n\nSe não foi você, ignore esta mensagem.",
    },
    addressChanged: {
      subject: "Seu e-mail no Rubrica foi alterado",
      text: "O acesso à sua conta do Rubrica agora é feito com outro e-mail.\n\nSe não foi você quem o alterou, avise imediatamente quem administra o Rubrica para você.",
    },
  },
};
