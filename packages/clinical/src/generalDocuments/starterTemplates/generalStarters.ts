import { MEDICINE_AT_SCHOOL } from "./medicineAtSchool";
import { SOCIAL_SECURITY_REPORT } from "./socialSecurityReport";
import { defineStarter, joinLines } from "./starterTemplate";
import { SURGICAL_RISK } from "./surgicalRisk";

export const GENERAL_STARTERS = [
  defineStarter({
    id: "attendance",
    name: { en: "Attendance for treatment", "pt-BR": "Comparecimento para tratamento" },
    professions: ["doctor", "dentist"],
    kind: "attendance",
    wording: {
      en: { fields: { purpose: "Consultation and treatment" } },
      "pt-BR": { fields: { purpose: "Consulta e tratamento" } },
    },
  }),
  defineStarter({
    id: "under-care",
    name: { en: "Patient under my care", "pt-BR": "Paciente sob meus cuidados" },
    professions: ["doctor", "dentist"],
    kind: "letter",
    wording: {
      en: {
        title: "Declaration of ongoing care",
        bodyText:
          "To whom it may concern,\n\nI declare that {{patient.name}}, born on {{patient.birthDate}}, has been under my care since [[Under care since]].\n\nThis declaration is issued at the patient's request.",
      },
      "pt-BR": {
        title: "Declaração de acompanhamento clínico",
        bodyText:
          "A quem possa interessar,\n\nDeclaro, para os devidos fins, que {{patient.name}}, com nascimento em {{patient.birthDate}}, está sob meus cuidados desde [[Em acompanhamento desde]].\n\nDeclaração emitida a pedido do(a) paciente.",
      },
    },
  }),
  MEDICINE_AT_SCHOOL,
  defineStarter({
    id: "wound-aftercare",
    name: { en: "Stitches aftercare", "pt-BR": "Cuidados após sutura" },
    professions: ["doctor"],
    kind: "aftercare",
    wording: {
      en: {
        fields: {
          procedure: "Wound closure with stitches",
          site: "[[Site]]",
          instructions: joinLines(
            "Keep the dressing clean and dry for 48 hours.",
            "Then wash gently with soap and water once a day, pat dry and cover again.",
            "Come back in [[Days until removal]] days to have the stitches removed.",
          ),
          avoid: joinLines(
            "Swimming and soaking until the stitches are out",
            "Exercise that stretches the wound",
            "Sun on the scar for three months",
          ),
          warningSigns: joinLines(
            "Bleeding that does not stop after 10 minutes of firm pressure",
            "Spreading redness, pus, increasing pain or fever",
            "The wound opening",
          ),
        },
      },
      "pt-BR": {
        fields: {
          procedure: "Sutura de ferimento",
          site: "[[Local da sutura]]",
          instructions: joinLines(
            "Mantenha o curativo limpo e seco por 48 horas.",
            "Depois, lave delicadamente com água e sabonete uma vez ao dia, seque e cubra novamente.",
            "Retorne em [[Dias até a retirada]] dias para a retirada dos pontos.",
          ),
          avoid: joinLines(
            "Piscina, mar e banheira até a retirada dos pontos",
            "Esforços que estiquem a região",
            "Sol na cicatriz por três meses",
          ),
          warningSigns: joinLines(
            "Sangramento que não cessa após 10 minutos de compressão",
            "Vermelhidão que se espalha, pus, dor crescente ou febre",
            "Abertura dos pontos",
          ),
        },
      },
    },
  }),
  defineStarter({
    id: "cardiology-referral",
    name: { en: "Cardiology referral", "pt-BR": "Encaminhamento à cardiologia" },
    professions: ["doctor"],
    kind: "referral",
    wording: {
      en: {
        fields: {
          specialty: "Cardiology",
          question: "Please assess [[Main problem]] and advise on investigation and treatment.",
          summary:
            "{{patient.name}}, aged {{patient.age}}, has had [[Main problem]] for [[Duration]]. Blood pressure today: [[Blood pressure]] mmHg.",
        },
      },
      "pt-BR": {
        fields: {
          specialty: "Cardiologia",
          question:
            "Solicito avaliação de [[Queixa principal]] e orientação quanto à investigação e ao tratamento.",
          summary:
            "{{patient.name}}, {{patient.age}}, apresenta [[Queixa principal]] há [[Tempo de evolução]]. Pressão arterial hoje: [[Pressão arterial]] mmHg.",
        },
      },
    },
  }),
  defineStarter({
    id: "imaging-authorisation",
    name: { en: "Imaging authorisation", "pt-BR": "Autorização de exame de imagem" },
    professions: ["doctor", "dentist"],
    kind: "insurer-letter",
    wording: {
      en: {
        fields: {
          item: "[[Imaging study]]",
          justification:
            "The study is needed to [[Purpose of the study]]. Its result will decide the treatment.",
          risk: "Without it, diagnosis and the right treatment may be delayed.",
        },
      },
      "pt-BR": {
        fields: {
          item: "[[Exame de imagem]]",
          justification:
            "O exame é necessário para [[Finalidade do exame]]. O resultado definirá a conduta.",
          risk: "A não realização pode atrasar o diagnóstico e o tratamento adequado.",
        },
      },
    },
  }),
  defineStarter({
    id: "exercise-fitness",
    name: { en: "Fitness for exercise", "pt-BR": "Aptidão para atividade física" },
    professions: ["doctor"],
    kind: "fitness",
    wording: {
      en: {
        fields: { activity: "Recreational physical exercise" },
        bodyText: "Stop and seek care in case of chest pain, fainting or unusual breathlessness.",
      },
      "pt-BR": {
        fields: { activity: "Atividade física recreativa" },
        bodyText:
          "Em caso de dor no peito, desmaio ou falta de ar fora do habitual, interrompa a atividade e procure atendimento.",
      },
    },
  }),
  SURGICAL_RISK,
  SOCIAL_SECURITY_REPORT,
];
