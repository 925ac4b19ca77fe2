import { defineStarter, joinLines } from "./starterTemplate";

export const DENTAL_STARTERS = [
  defineStarter({
    id: "extraction-aftercare",
    name: { en: "Extraction aftercare", "pt-BR": "Orientações pós-exodontia" },
    professions: ["dentist"],
    kind: "aftercare",
    wording: {
      en: {
        fields: {
          procedure: "Tooth extraction",
          site: "Tooth [[Tooth]]",
          instructions: joinLines(
            "Bite firmly on the gauze for 30 minutes. If bleeding restarts, bite on fresh gauze for another 30.",
            "On the first day, hold a wrapped cold pack to the cheek for 15 minutes at a time.",
            "Eat soft, cool food once the numbness has gone, and chew on the other side.",
            "Brush your other teeth as usual. After 24 hours, rinse gently with warm salt water after meals.",
            "Take medicines only as prescribed.",
          ),
          avoid: joinLines(
            "Rinsing, spitting and drinking through a straw for 24 hours",
            "Smoking and alcohol for at least 72 hours",
            "Hard exercise for 48 hours",
            "Touching the socket with your tongue or fingers",
          ),
          warningSigns: joinLines(
            "Difficulty breathing or swallowing: go to an emergency department",
            "Bleeding that does not stop after 30 minutes of firm pressure",
            "Pain or swelling that gets worse after the third day",
            "Fever, pus or a foul taste",
            "Numbness that is still there the next day",
          ),
        },
      },
      "pt-BR": {
        fields: {
          procedure: "Extração dentária",
          site: "Dente [[Dente]]",
          instructions: joinLines(
            "Morda a gaze com firmeza por 30 minutos. Se voltar a sangrar, morda uma gaze limpa por mais 30.",
            "No primeiro dia, aplique gelo envolto em um pano no rosto, por 15 minutos de cada vez.",
            "Quando a anestesia passar, prefira alimentos macios e frios e mastigue do lado oposto.",
            "Escove os outros dentes normalmente. Após 24 horas, enxágue suavemente com água morna e sal depois das refeições.",
            "Tome os medicamentos somente como prescritos.",
          ),
          avoid: joinLines(
            "Bochechar, cuspir e usar canudo nas primeiras 24 horas",
            "Fumar e ingerir bebida alcoólica por pelo menos 72 horas",
            "Fazer esforço físico por 48 horas",
            "Tocar o local com a língua ou os dedos",
          ),
          warningSigns: joinLines(
            "Dificuldade para respirar ou engolir: vá a um pronto-socorro",
            "Sangramento que não cessa após 30 minutos de compressão",
            "Dor ou inchaço que piora após o terceiro dia",
            "Febre, pus ou gosto ruim na boca",
            "Dormência que persiste no dia seguinte",
          ),
        },
      },
    },
  }),
  defineStarter({
    id: "extraction-consent",
    name: { en: "Extraction consent", "pt-BR": "Consentimento para exodontia" },
    professions: ["dentist"],
    kind: "consent",
    wording: {
      en: {
        fields: {
          procedure: "Tooth extraction under local anaesthetic",
          site: "Tooth [[Tooth]]",
          aim: "To remove a tooth that cannot be kept, or that puts the teeth and tissues around it at risk.",
          benefits: joinLines("Relief or prevention of pain", "Removal of a source of infection"),
          risks: joinLines(
            "Pain, swelling, bruising and limited mouth opening for a few days",
            "Prolonged bleeding, infection or a dry socket",
            "Fracture of a root, or damage to nearby teeth and fillings",
            "Numbness of the lip, chin or tongue, usually temporary and rarely permanent",
            "For upper back teeth, an opening into the sinus",
            "Rarely, a reaction to the anaesthetic or a fracture of the jaw",
          ),
          alternatives: joinLines(
            "Root canal treatment or restoration, where the tooth allows it",
            "Monitoring, or a second opinion",
          ),
          noTreatment:
            "Pain and infection may start or get worse, and may spread to the bone and nearby teeth.",
        },
      },
      "pt-BR": {
        fields: {
          procedure: "Extração dentária sob anestesia local",
          site: "Dente [[Dente]]",
          aim: "Remover um dente que não pode ser mantido ou que põe em risco os dentes e tecidos vizinhos.",
          benefits: joinLines("Alívio ou prevenção da dor", "Eliminação de um foco de infecção"),
          risks: joinLines(
            "Dor, inchaço, hematoma e limitação da abertura da boca por alguns dias",
            "Sangramento prolongado, infecção ou alveolite",
            "Fratura de raiz ou dano a dentes e restaurações vizinhos",
            "Dormência no lábio, no queixo ou na língua, em geral temporária e raramente permanente",
            "Nos dentes superiores posteriores, comunicação com o seio maxilar",
            "Raramente, reação ao anestésico ou fratura óssea",
          ),
          alternatives: joinLines(
            "Tratamento de canal ou restauração, quando o dente permitir",
            "Acompanhamento ou segunda opinião",
          ),
          noTreatment:
            "Dor e infecção podem surgir ou piorar e atingir o osso e os dentes vizinhos.",
        },
      },
    },
  }),
  defineStarter({
    id: "root-canal-consent",
    name: { en: "Root canal consent", "pt-BR": "Consentimento para endodontia" },
    professions: ["dentist"],
    kind: "consent",
    wording: {
      en: {
        fields: {
          procedure: "Root canal treatment",
          site: "Tooth [[Tooth]]",
          aim: "To clean and seal the inside of the tooth. It may take several visits, and the tooth then needs a final restoration.",
          benefits: joinLines("Keeping the natural tooth", "Control of pain and infection"),
          risks: joinLines(
            "Tenderness or swelling for a few days",
            "An instrument breaking inside the canal, or a perforation of the root",
            "Fracture or darkening of the tooth",
            "Failure to heal, which may need further treatment or extraction",
          ),
          alternatives: "Extraction, with or without a replacement tooth",
          noTreatment: "The infection may form an abscess and spread, and the tooth may be lost.",
        },
      },
      "pt-BR": {
        fields: {
          procedure: "Tratamento de canal",
          site: "Dente [[Dente]]",
          aim: "Limpar e selar o interior do dente. Podem ser necessárias várias sessões e, depois, uma restauração definitiva.",
          benefits: joinLines("Preservação do dente natural", "Controle da dor e da infecção"),
          risks: joinLines(
            "Sensibilidade ou inchaço por alguns dias",
            "Fratura de instrumento dentro do canal ou perfuração da raiz",
            "Fratura ou escurecimento do dente",
            "Insucesso, com necessidade de retratamento ou extração",
          ),
          alternatives: "Extração, com ou sem reposição do dente",
          noTreatment: "A infecção pode formar um abscesso e se espalhar, com perda do dente.",
        },
      },
    },
  }),
  defineStarter({
    id: "anticoagulant-advice",
    name: {
      en: "Anticoagulant advice before an extraction",
      "pt-BR": "Anticoagulante antes de exodontia",
    },
    professions: ["dentist"],
    kind: "consultation-request",
    wording: {
      en: {
        fields: {
          procedure: "Extraction of tooth [[Tooth]] under local anaesthetic",
          questions: ["anticoagulants", "antibiotic-cover", "anaesthetic"],
          otherQuestions:
            "If the patient takes warfarin, what are the target range and the latest INR?",
        },
      },
      "pt-BR": {
        fields: {
          procedure: "Extração do dente [[Dente]] sob anestesia local",
          questions: ["anticoagulants", "antibiotic-cover", "anaesthetic"],
          otherQuestions: "Em caso de uso de varfarina, quais são a faixa-alvo e o último INR?",
        },
      },
    },
  }),
];
