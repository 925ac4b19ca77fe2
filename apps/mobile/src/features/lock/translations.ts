import { defineTranslations } from "../../i18n/defineTranslations";

export const lockTranslations = defineTranslations({
  en: {
    lockScreen: {
      name: "Lock screen",
      pinTitle: "Enter your PIN",
      lockedTitle: "Rubrica is locked",
      devicePrompt: "Unlock Rubrica",
      forgotPin: "Forgot PIN?",
      signOut: "Sign out",
    },
    deviceUnlock: {
      unlock: "Unlock",
      instruction: "Use the fingerprint, face or passcode that unlocks this phone.",
      offlineTitle: "You are offline",
      slowTitle: "Rubrica is slow to answer",
      slowMessage: "This phone's own lock works too.",
      noScreenLockTitle: "Connect to unlock",
      noScreenLockMessage:
        "Your PIN is never kept on this phone, so it cannot be checked offline. To unlock offline in future, set a screen lock in the phone's settings.",
    },
  },
  "pt-BR": {
    lockScreen: {
      name: "Tela de bloqueio",
      pinTitle: "Digite seu PIN",
      lockedTitle: "Rubrica bloqueado",
      devicePrompt: "Desbloquear o Rubrica",
      forgotPin: "Esqueceu o PIN?",
      signOut: "Sair",
    },
    deviceUnlock: {
      unlock: "Desbloquear",
      instruction: "Use a digital, o rosto ou o código que desbloqueia este celular.",
      offlineTitle: "Você está sem conexão",
      slowTitle: "O Rubrica está demorando para responder",
      slowMessage: "O desbloqueio do próprio celular também serve.",
      noScreenLockTitle: "Conecte-se para desbloquear",
      noScreenLockMessage:
        "Seu PIN nunca fica guardado neste celular, por isso não pode ser conferido sem conexão. Para desbloquear sem conexão no futuro, ative o bloqueio de tela nas configurações do celular.",
    },
  },
});
