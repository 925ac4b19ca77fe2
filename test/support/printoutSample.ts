import {
  createIssuance,
  type BlockOfType,
  type Printout,
  type PrintoutBlock,
} from "@rubrica/clinical/printouts";

/** The type check fails here until a new block type has a sample. */
const BLOCK_SAMPLES: {
  [Type in PrintoutBlock["type"]]: { block: BlockOfType<Type>; texts: string[] };
} = {
  ruledLines: {
    block: { type: "ruledLines", title: "Resposta", lineCount: 2 },
    texts: ["Resposta"],
  },
  text: {
    block: { type: "text", title: "Conduta", text: "INR <3,5 & plaquetas >50", boxed: true },
    texts: ["Conduta", "INR <3,5 & plaquetas >50"],
  },
  fields: {
    block: {
      type: "fields",
      title: "Dados",
      fields: [{ label: "Local", value: "Molar inferior" }],
    },
    texts: ["Dados", "Local", "Molar inferior"],
  },
  list: {
    block: {
      type: "list",
      title: "Medicamentos",
      ordered: true,
      items: [{ text: "Dipirona", aside: "1 caixa", details: ["Se houver dor"] }, { text: "Gelo" }],
    },
    texts: ["Medicamentos", "Dipirona", "1 caixa", "Se houver dor", "Gelo"],
  },
  table: {
    block: {
      type: "table",
      title: "Plano",
      columns: [
        { label: "Dente", align: "left", widthPercent: 50 },
        { label: "Valor", align: "right", widthPercent: 50 },
      ],
      rows: [["36", "R$ 200,00"]],
      footer: ["Total", "R$ 200,00"],
    },
    texts: ["Plano", "Dente", "Valor", "36", "R$ 200,00", "Total", "R$ 200,00"],
  },
  signatures: {
    block: {
      type: "signatures",
      title: "De acordo",
      signers: [{ name: "Rui Teste", role: "Responsável", path: "M1 1L50 50" }],
    },
    texts: ["De acordo", "Rui Teste", "Responsável"],
  },
};

/** Has every part that a printout can have, images aside. */
export const SAMPLE_PRINTOUT: Printout = {
  formatVersion: 1,
  language: "pt-BR",
  letterhead: { name: "Clínica Aurora", line: "Rua das Flores, 10", logoUrl: null },
  title: "Orientações",
  patient: {
    name: "Ana Teste",
    civilName: "André Teste",
    details: [{ label: "Idade", value: "37 anos" }],
  },
  blocks: Object.values(BLOCK_SAMPLES).map(({ block }) => block),
  issuer: {
    name: "Marta Lima",
    registration: "CRO-SP 123456",
    specialty: "Endodontia",
    phone: "(11) 3456-7890",
    signatureImageUrl: null,
  },
  issuance: createIssuance({
    code: "K7M2QX9P",
    key: "4TQ8WZ3NB6XH2RD9F",
    offersReply: true,
    date: "2027-01-31",
    time: "22:30",
    publicUrl: "https://rubrica.example",
    language: "pt-BR",
  }),
  cancellationNotice: "Cancelado em 1 de fevereiro de 2027",
};

const { ruledLines, ...signedSamples } = BLOCK_SAMPLES;

const EXPECTED_TEXTS = [
  "Clínica Aurora",
  "Rua das Flores, 10",
  "(11) 3456-7890",
  "Cancelado em 1 de fevereiro de 2027",
  "Orientações",
  "Paciente",
  "Ana Teste",
  "Idade",
  "37 anos",
  "Nome civil",
  "André Teste",
  ...Object.values(signedSamples).flatMap(({ texts }) => texts),
  "Marta Lima",
  "Endodontia",
  "CRO-SP 123456",
  "Responder on-line",
  "Leia o código QR. Não é preciso ter conta.",
  "Código de verificação",
  "K7M2QX9P",
  "Emitido em 31 de janeiro de 2027 às 22:30",
  "Assinado eletronicamente no Rubrica, sem certificado digital.",
  "Confira este documento em https://rubrica.example/verify/K7M2QX9P/4TQ8WZ3NB6XH2RD9F",
  ...ruledLines.texts,
];

/** Matches the text of any renderer of `SAMPLE_PRINTOUT`: every value, in reading order. */
export const SAMPLE_PRINTOUT_PATTERN = new RegExp(
  EXPECTED_TEXTS.map((text) => text.replace(/[$().]/g, "\\$&")).join(".*?"),
  "s",
);
