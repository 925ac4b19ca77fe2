import { describe, expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { HYPERTENSION, PRIVATE_DEPRESSION } from "../../../../test/support/letterHistory";
import type { DetailSource } from "./detailRules";
import { createDetailFinder, replaceRanges } from "./findDetails";
import { getSentenceAround } from "./sentences";

const source: DetailSource = {
  ...createLetterContext({
    patient: {
      name: "Zélia da Conceição Lima Dias",
      birthDate: "1968-03-05",
      allergies: ["penicillin", "Dipyrone (hives)", "camarão"],
    },
    professional: { phone: "+551133334444" },
  }),
  drugNames: ["Losartan", "Amoxicillin + clavulanate", "Zzyxamab 5 mg", "Metformina"],
  conditions: [],
  relativeNames: ["Rui Barbosa"],
  patientValues: [
    {
      path: "fields.diagnosis",
      label: { en: "Diagnosis", "pt-BR": "Diagnóstico" },
      value: "Epilepsy",
    },
  ],
};
const dentistSource: DetailSource = {
  ...source,
  professional: { ...source.professional, profession: "dentist" },
};

function withPatient(changes: Partial<DetailSource["patient"]>): DetailSource {
  return { ...source, patient: { ...source.patient, ...changes } };
}

/** `markedText` writes each expected detail as «category:text». */
function expectDetails(markedText: string, detailSource = source): void {
  const text = markedText.replace(/«\w+:|»/g, "");
  const details = createDetailFinder(detailSource)(text);
  expect(replaceRanges(text, details, (detail) => `«${detail.category}:${detail.text}»`)).toBe(
    markedText,
  );
}

describe("names", () => {
  test.each([
    ["Bruno Prado", "«fullName:Bruno Prado» came."],
    ["Bruno Prado", "«fullName:Zélia da Conceição Lima Dias» came."],
    ["Bruno", "«namePart:Bruno» came."],
    ["Zélia da Conceição", "«fullName:Zélia da Conceição Lima Dias» came."],
  ])("with the social name %s: %s", (socialName, markedText) => {
    expectDetails(markedText, withPatient({ socialName }));
  });

  test.each([
    "«fullName:ZELIA DA CONCEICAO  LIMA DIAS» came.",
    "«namePart:Zélia Dias» came. «namePart:Zélia»’s pain is better.",
    "🦷 Sra. «namePart:Dias», por 7 dias",
    "30 for «namePart:zelia»",
    "Seen by Marta Lima",
    "«relative:Rui Barbosa» signed. Call Mr «relative:Barbosa».",
    "Seen with her daughter, «relative:Carla Souza», and her son «relative:Tom» at home.",
    "Acompanhada pela mãe, «relative:Sra. Ângela dos Santos», que relata febre.",
    "Responsável legal: «relative:Paulo Prado»",
    "Her mother had breast cancer.",
    "{{patient.name}} for [[Dias]]",
  ])("%s", (markedText) => expectDetails(markedText));

  test.each([
    ["Łukasz Øster", "«fullName:Lukasz Oster» and «namePart:Łukasz»"],
    ["Anne-Marie O'Neil", "«fullName:Anne Marie O’Neil», or «namePart:Anne»"],
    ["Will Young", "«namePart:Will» is young and will recover."],
    ["João Silva", "Call «namePart:João Silva Filho» or Dr «namePart:João Silva da Costa»."],
    ["João Silva", "«fullName:João Silva» Sex: M, of «address:Rua João Silva, 22»"],
    ["Hans Strauß", "Mr «namePart:Strauss», or Herr «namePart:Strauß»"],
    ["Rita D'Ávila", "Sra. «namePart:Ávila», or «namePart:Davila»"],
    ["João", "Hospital São «namePart:João»"],
    ["أحمد حسن", "For «fullName:أحمد حسن»."],
  ])("of the patient %s", (name, markedText) => expectDetails(markedText, withPatient({ name })));
});

test("a name that has changed since issue is found", () => {
  expectDetails("Mrs «namePart:Zélia Prado» came.", { ...source, formerNames: ["Zélia Prado"] });
});

describe("identifiers", () => {
  test.each([
    "CPF «taxId:11144477735» or «taxId:111.444.777-35»",
    "Call «phone:(11) 98765-4321», «phone:+55 11 98765 4321» or her mobile («phone:98765-4321»).",
    "Write to «email:Ana@example.test» or «otherEmail:zelia.dias@work.test».",
    "Her carer is on «number:(21) 99999-0000», CPF «number:529.982.247-25».",
    "The clinic is on (11) 3333-4444.",
    "Hospital number «number:4471902»; home «number:3222-2019»",
    "DOB «birthDate:05/03/1968», «birthDate:5.3.68», «birthDate:1968-03-05»",
    "Born «birthDate:5th March 1968» («birthDate:March 5, 1968»), «birthDate:5 de março de 1968»",
    "Told about the «fieldValue:epilepsy».",
  ])("%s", (markedText) => expectDetails(markedText));
});

describe("allergies and medicines", () => {
  test.each([
    "Allergic to «allergy:Penicillin» and «allergy:metamizole», not to aspirin.",
    "Alérgica a «allergy:penicilinas», «allergy:Novalgina» e «allergy:camarão».",
    "Call if hives appear.",
    "On «medicine:losartan 50 mg» and «medicine:metformin 850mg» bd.",
    "Em uso de «medicine:losartana» e «medicine:Glifage».",
    "Usa «medicine:losartana potássica 50mg» e «medicine:cloridrato de metformina».",
    "Finished «medicine:Clavulin 875/125 mg», then «medicine:zzyxamab».",
  ])("%s", (markedText) => expectDetails(markedText));
});

describe("ages and dates", () => {
  test.each([
    "This «age:58»-year-old, aged «age:57» at diagnosis",
    "«age:58»yo, «age:58» y/o, «age:58»F",
    "Paciente de «age:58» anos, hipertensa há 10 anos.",
    "Smoked for 20 years and stopped 5 years ago.",
    "Seen on «date:3 March 2026», «date:04/03/26» and «date:12th of May».",
    "Operada em «date:1º de março de 2026»; retorno dia «date:15/4».",
    "Stent in «date:2019», echo in «date:Nov 2026», ECG «date:11/2026», pain since «date:August».",
    "Última consulta: «date:dez/26».",
    "Take 1-0-1 for 10 days, or 1/2 tablet. You may take 2000 mg.",
    "Tomar de 12/12 horas, ou de 8/8h.",
    "BP 150/90, pain 7/10 or 7 out of 10, INR 2.0-3.0, platelets 150.000",
  ])("%s", (markedText) => expectDetails(markedText));

  test("an infant's age in months", () => {
    expectDetails(
      "Lactente de «age:8» meses; retorno em 2 meses.",
      withPatient({ birthDate: "2026-05-01" }),
    );
  });
});

describe("teeth", () => {
  test.each([
    "Extraction of tooth «tooth:36»; dentes «tooth:11, 21 e 22».",
    "Exodontia do «tooth:38» e canal no elemento dentário nº «tooth:46».",
    "Caries «tooth:UR6 and LL7», tooth #«tooth:3», teeth «tooth:14,15».",
    "The «tooth:lower left first molar» and the «tooth:terceiro molar inferior direito».",
    "Implante na região de «tooth:45-46» em «date:15/01/2027».",
    "Bite for 45 minutes. No rinsing for 24 to 48 hours. Call above 38 °C or 37.8.",
    "Bochechar 15 ml de 12 em 12 horas, por 14 dias. Valor: R$ 85,00.",
  ])("%s", (markedText) => expectDetails(markedText, dentistSource));

  test("a doctor's bare number is no tooth", () => {
    expectDetails("BMI 31, eGFR 48. Abscess of tooth «tooth:36».");
  });
});

describe("whole letters", () => {
  test("an English referral", () => {
    const patient = {
      name: "Margaret O'Connor-Hughes",
      birthDate: "1951-11-23",
      allergies: ["Penicillin - anaphylaxis", "NSAIDs"],
    };
    expectDetails(
      `Dear Dr Patel,
Re: Mrs «fullName:Margaret O'Connor-Hughes», DOB «birthDate:23/11/51», NHS No. «number:943 476 5919»
«address:14 Elm Road», Leeds
Thank you for seeing «namePart:Margaret», «age:75», who had an NSTEMI in «date:Oct '24» and a TIA on
Tuesday «date:5th Jan». She takes «medicine:Eliquis 5 mg» bd and «medicine:co-codamol». She is
«allergy:penicillin»-allergic; avoid «allergy:NSAID» use. BP 142/88, HR 72, Hb 11.2. Pain began 2 days ago.
Her husband «relative:Frank» («number:07700 900123») will bring her. I may refer again.`,
      { ...withPatient(patient), drugNames: ["Apixaban 5mg", "Co-codamol 30/500"] },
    );
  });

  test("a Brazilian referral", () => {
    const patient = {
      name: "Maria das Dores Oliveira Costa",
      birthDate: "1960-07-09",
      allergies: ["AAS", "frutos do mar"],
    };
    expectDetails(
      `Encaminho a Sra. «namePart:Maria das Dores», «age:66»a, DN: «birthDate:09/07/1960», prontuário «number:45871»,
residente na «address:Rua das Flores, 120». HAS há 15 anos, DM2 desde «date:2015». Em uso de
«medicine:losartana 50mg» 12/12h e «medicine:HCTZ 25 mg». Alérgica a «allergy:ácido acetilsalicílico» e
«allergy:frutos do mar». Refere dores nas costas há 3 meses. PA 160x100 mmHg. Internada de
«date:02 a 08/11/2026». Dona «namePart:Maria» mora com a filha «relative:Joana».`,
      { ...withPatient(patient), drugNames: ["Losartana potássica", "Hidroclorotiazida"] },
    );
  });

  test("a Brazilian dentist's letter about a child", () => {
    const { patient } = withPatient({ name: "Lucas Gabriel Leite", birthDate: "2018-04-02" });
    expectDetails(
      `Encaminho o menor «namePart:Lucas», «age:8» anos e «age:9» meses, filho de «relative:Patrícia Leite», para
pulpotomia dos elementos «tooth:74 e 75» e selante no «tooth:16, 26, 36 e 46». Cárie «tooth:54»(O).
Anestesia com lidocaína 2% 1:100.000, 1,8 ml. «medicine:Amoxicilina 250mg/5ml», 5 ml de 8 em 8 horas.
Evitar leite quente por 24h. Gelo 15 min. Retorno em 15 dias, às 14:30.`,
      { ...dentistSource, patient },
    );
  });
});

describe("getSentenceAround", () => {
  test.each([
    ["Rest. Ask for Dr. Pedro at 2.30 p.m. today. Eat.", "Ask for Dr. ", " at 2.30 p.m. today."],
    ["Rest. Pedro. Eat.", "", "."],
    ["Dear colleague,\nI saw Pedro\nRegards", "I saw ", ""],
  ])("finds the sentence in %j", (text, before, after) => {
    const startIndex = text.indexOf("Pedro");
    expect(getSentenceAround(text, { startIndex, endIndex: startIndex + 5 })).toEqual({
      before,
      after,
    });
  });

  test("cuts a very long sentence at a word", () => {
    const text = `${"before ".repeat(100)}Pedro${" after".repeat(100)}`;
    const { before, after } = getSentenceAround(text, { startIndex: 700, endIndex: 705 });
    expect(`${before}|${after}`).toMatch(/^… (before ){17}\|( after){19} …$/);
  });
});

test.each([
  "Has «condition:hypertension» («condition:I10») and «condition:depression».",
  "«condition:HAS» e «condition:pressao alta», sem diabetes.",
  "She has «condition:high blood pressure».",
])("finds the patient's conditions in %s", (markedText) => {
  expectDetails(markedText, { ...source, conditions: [HYPERTENSION, PRIVATE_DEPRESSION] });
});
