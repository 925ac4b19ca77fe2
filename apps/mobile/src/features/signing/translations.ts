import { defineTranslations } from "../../i18n/defineTranslations";

export const signingTranslations = defineTranslations({
  en: {
    signingSheet: {
      subtitle: "Enter your 6-digit PIN",
      pinSaved: "Your PIN is saved",
      progress: "Signing",
      forgotPin: "Forgot PIN?",
    },
    pinPad: {
      name: "PIN pad",
      checking: "Checking",
      progress: "{{enteredCount}} of {{length}} digits entered",
      useBiometrics: "Use biometrics",
      deleteDigit: "Delete last digit",
    },
    biometrics: {
      offer: "Use biometrics next time",
      enrolmentPrompt: "Turn on biometrics for Rubrica",
      enrolmentFailed: "Biometrics were not turned on. Your PIN still works.",
    },
    newPin: {
      label: "New PIN",
      hint: "6 digits that only you know.",
      repeatLabel: "Repeat the PIN",
    },
    firstPin: {
      title: "Set your signing PIN",
      subtitle: "Your draft is saved",
      explanation: "The PIN signs documents in your name and unlocks Rubrica.",
      passwordHint: "The one you sign in with, to confirm it is you.",
      submit: "Set PIN and sign",
    },
    pinRecovery: {
      title: "Reset PIN",
      firstStep: "Step 1 of 2",
      secondStep: "Step 2 of 2",
      explanation:
        "A new PIN takes your password and an e-mailed code. Your other phones will be signed out.",
      sendCode: "Send code",
      codeHint: "Sent to {{email}}.",
      submit: "Save PIN",
      saved: "PIN saved.",
    },
  },
  "pt-BR": {
    signingSheet: {
      subtitle: "Digite seu PIN de 6 dígitos",
      pinSaved: "Seu PIN foi salvo",
      progress: "Assinando",
      forgotPin: "Esqueceu o PIN?",
    },
    pinPad: {
      name: "Teclado do PIN",
      checking: "Verificando",
      progress: "{{enteredCount}} de {{length}} dígitos preenchidos",
      useBiometrics: "Usar biometria",
      deleteDigit: "Apagar último dígito",
    },
    biometrics: {
      offer: "Usar biometria da próxima vez",
      enrolmentPrompt: "Ativar a biometria no Rubrica",
      enrolmentFailed: "A biometria não foi ativada. Seu PIN continua valendo.",
    },
    newPin: {
      label: "Novo PIN",
      hint: "6 dígitos que só você conhece.",
      repeatLabel: "Repita o PIN",
    },
    firstPin: {
      title: "Crie seu PIN de assinatura",
      subtitle: "Seu rascunho está salvo",
      explanation: "O PIN assina documentos em seu nome e desbloqueia o Rubrica.",
      passwordHint: "A mesma que você usa para entrar, para confirmar que é você.",
      submit: "Criar PIN e assinar",
    },
    pinRecovery: {
      title: "Redefinir PIN",
      firstStep: "Passo 1 de 2",
      secondStep: "Passo 2 de 2",
      explanation:
        "Para criar um novo PIN, você precisa da senha e de um código enviado por e-mail. Seus outros celulares serão desconectados.",
      sendCode: "Enviar código",
      codeHint: "Enviado para {{email}}.",
      submit: "Salvar PIN",
      saved: "PIN salvo.",
    },
  },
});
