import { defineTranslations } from "../../i18n/defineTranslations";

export const authTranslations = defineTranslations({
  en: {
    signIn: {
      subtitle: "Clinical documents, signed and sent from your phone.",
      submit: "Sign in",
      forgotPassword: "Forgot password?",
      createAccount: "Create an account",
    },
    signUp: {
      title: "Create your account",
      registrationStep: "Step 1 of 2 · As printed on documents",
      credentialsStep: "Step 2 of 2 · How you sign in",
      emailHint: "We send a code here each time you sign in.",
      submit: "Create account",
    },
    registration: {
      name: "Full name",
      profession: "Profession",
      doctor: "Doctor",
      dentist: "Dentist",
      councilNumber: "Council number",
      councilNumberHint: "CRM or CRO",
      councilState: "Council state",
      councilStateHint: "Such as SP",
      specialty: "Specialty (optional)",
    },
    emailCode: {
      title: "Check your e-mail",
      instruction: "Enter the 6-digit code sent to {{email}}.",
      lifetime: "It lasts {{minutes}} minutes.",
      resend: "Send a new code",
      resent: "A new code is on its way.",
    },
    passwordRecovery: {
      title: "Forgot your password?",
      subtitle: "A new one takes an e-mailed code and your PIN, if you have set one.",
      submit: "Send code",
    },
    passwordReset: {
      title: "Set a new password",
      pin: "Signing PIN",
      pinHint: "Leave it empty if you have never set one.",
      password: "New password",
      submit: "Save and sign in",
      forgotPinTitle: "Forgot the PIN too?",
      forgotPinMessage:
        "Ask whoever runs Rubrica for you to reset your access. Your records are kept.",
    },
    signOutSheet: {
      title: "Sign out?",
      message:
        "Signing in again takes a connection, your password and an e-mailed code. Work that has not synced stays on this phone until you return.",
      fileWarning_one:
        "Signing out deletes {{count}} file from an unfinished note. Save the note first to keep it. Other work that has not synced stays on this phone. Signing in again takes a connection, your password and an e-mailed code.",
      fileWarning_other:
        "Signing out deletes {{count}} files from unfinished notes. Save the notes first to keep them. Other work that has not synced stays on this phone. Signing in again takes a connection, your password and an e-mailed code.",
      confirm: "Sign out",
    },
    session: {
      expired: "You were signed out. Sign in again to continue.",
    },
  },
  "pt-BR": {
    signIn: {
      subtitle: "Documentos clínicos, assinados e enviados pelo celular.",
      submit: "Entrar",
      forgotPassword: "Esqueceu a senha?",
      createAccount: "Criar uma conta",
    },
    signUp: {
      title: "Crie sua conta",
      registrationStep: "Passo 1 de 2 · Como sai nos documentos",
      credentialsStep: "Passo 2 de 2 · Dados de acesso",
      emailHint: "A cada acesso, enviamos um código para este e-mail.",
      submit: "Criar conta",
    },
    registration: {
      name: "Nome completo",
      profession: "Profissão",
      doctor: "Medicina",
      dentist: "Odontologia",
      councilNumber: "Nº do conselho",
      councilNumberHint: "CRM ou CRO",
      councilState: "UF do conselho",
      councilStateHint: "Ex.: SP",
      specialty: "Especialidade (opcional)",
    },
    emailCode: {
      title: "Confira seu e-mail",
      instruction: "Digite o código de 6 dígitos enviado para {{email}}.",
      lifetime: "Ele vale por {{minutes}} minutos.",
      resend: "Enviar novo código",
      resent: "Um novo código está a caminho.",
    },
    passwordRecovery: {
      title: "Esqueceu sua senha?",
      subtitle:
        "Para criar outra, você precisa de um código enviado por e-mail e do seu PIN, se tiver um.",
      submit: "Enviar código",
    },
    passwordReset: {
      title: "Crie uma nova senha",
      pin: "PIN de assinatura",
      pinHint: "Deixe em branco se nunca criou um.",
      password: "Nova senha",
      submit: "Salvar e entrar",
      forgotPinTitle: "Esqueceu o PIN também?",
      forgotPinMessage:
        "Peça a quem administra o Rubrica que redefina seu acesso. Seus registros continuam guardados.",
    },
    signOutSheet: {
      title: "Sair da conta?",
      message:
        "Para entrar de novo, você precisa de conexão, da senha e de um código enviado por e-mail. O que não foi sincronizado fica neste celular até você voltar.",
      fileWarning_one:
        "Sair apaga {{count}} arquivo de uma anotação não concluída. Salve a anotação antes para mantê-lo. O restante do que não foi sincronizado fica neste celular. Para entrar de novo, você precisa de conexão, da senha e de um código enviado por e-mail.",
      fileWarning_other:
        "Sair apaga {{count}} arquivos de anotações não concluídas. Salve as anotações antes para mantê-los. O restante do que não foi sincronizado fica neste celular. Para entrar de novo, você precisa de conexão, da senha e de um código enviado por e-mail.",
      confirm: "Sair",
    },
    session: {
      expired: "Sua sessão foi encerrada. Entre de novo para continuar.",
    },
  },
});
