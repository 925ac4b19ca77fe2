import { defineTranslations } from "../../i18n/defineTranslations";

export const attachmentsTranslations = defineTranslations({
  en: {
    cameraDenied: {
      message: "Allow the camera for Rubrica in this phone's settings, or choose from the library.",
      openSettings: "Open settings",
      title: "Rubrica cannot use the camera",
    },
    form: {
      date: "Date",
      dateHint: "When the exam was done or the photo was taken.",
      hint: "A result, an x-ray or a letter, as photos or as a PDF of up to 10 MB. Camera photos stay out of this phone's library.",
      teeth: "Teeth",
      title: "Add files",
    },
    picker: {
      missing: "This file is no longer on this phone. Remove it and add it again.",
      offline: "Adding files needs a connection.",
      percent: "{{percent}}%",
      preparing: "Preparing the files",
      progress: "Sending file {{position}}",
      remove: "Remove file {{position}}",
      saved_one: "{{count}} file saved",
      saved_other: "{{count}} files saved",
      title: "Title of file {{position}}",
      titles_one: "Title",
      titles_other: "Titles",
      unsyncedPatient: "Files can be added once this patient has synced.",
    },
    pickerFailed: {
      message: "Try again, or add the file in another way.",
      title: "This phone could not provide the file",
    },
    sources: { camera: "Camera", library: "Library", pdf: "PDF" },
    tooLarge: {
      message: "“{{name}}” was left out. Scan it at a lower resolution, or photograph its pages.",
      title: "This PDF is over 10 MB",
    },
    unreadablePhoto: {
      message: "It was left out. Take it again, or choose another.",
      title: "A photo could not be read",
    },
    viewer: {
      openPdf: "Open PDF",
      pdfHint: "A PDF opens in another app. Tap Open PDF, then choose the app.",
      share: "Share",
      subject: "the photo",
      zoomIn: "Zoom in",
      zoomOut: "Zoom out",
    },
    withdrawal: {
      confirm: "Withdraw file",
      done: "File withdrawn",
      open: "Withdraw",
      title: "Withdraw this file?",
      warning:
        "For a file in the wrong record. It is deleted with its title, and leaves the timeline and exports. This cannot be undone.",
    },
  },
  "pt-BR": {
    cameraDenied: {
      message: "Libere a câmera para o Rubrica nas configurações do celular ou use a galeria.",
      openSettings: "Abrir configurações",
      title: "O Rubrica não tem acesso à câmera",
    },
    form: {
      date: "Data",
      dateHint: "Quando o exame foi feito ou a foto foi tirada.",
      hint: "Um exame, uma radiografia ou uma carta, em fotos ou em PDF de até 10 MB. As fotos da câmera não vão para a galeria do celular.",
      teeth: "Dentes",
      title: "Adicionar arquivos",
    },
    picker: {
      missing: "Este arquivo não está mais neste celular. Remova-o e adicione-o de novo.",
      offline: "É preciso ter conexão para adicionar arquivos.",
      percent: "{{percent}}%",
      preparing: "Preparando os arquivos",
      progress: "Enviando o arquivo {{position}}",
      remove: "Remover o arquivo {{position}}",
      saved_one: "{{count}} arquivo salvo",
      saved_other: "{{count}} arquivos salvos",
      title: "Título do arquivo {{position}}",
      titles_one: "Título",
      titles_other: "Títulos",
      unsyncedPatient: "Será possível adicionar arquivos depois de sincronizar este paciente.",
    },
    pickerFailed: {
      message: "Tente de novo ou adicione o arquivo de outra forma.",
      title: "O celular não conseguiu obter o arquivo",
    },
    sources: { camera: "Câmera", library: "Galeria", pdf: "PDF" },
    tooLarge: {
      message: "“{{name}}” ficou de fora. Digitalize em resolução menor ou fotografe as páginas.",
      title: "Este PDF tem mais de 10 MB",
    },
    unreadablePhoto: {
      message: "Ela ficou de fora. Tire a foto de novo ou escolha outra.",
      title: "Não foi possível ler uma foto",
    },
    viewer: {
      openPdf: "Abrir PDF",
      pdfHint: "O PDF abre em outro aplicativo. Toque em Abrir PDF e escolha o aplicativo.",
      share: "Compartilhar",
      subject: "a foto",
      zoomIn: "Ampliar",
      zoomOut: "Reduzir",
    },
    withdrawal: {
      confirm: "Retirar arquivo",
      done: "Arquivo retirado",
      open: "Retirar",
      title: "Retirar este arquivo?",
      warning:
        "Para um arquivo no prontuário errado. Ele é excluído com o título e sai da linha do tempo e das exportações. Não é possível desfazer.",
    },
  },
});
