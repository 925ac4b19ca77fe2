import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { checkRecords, checkValidRecord, listRowErrors } from "../../../../test/support/worksheets";
import { resolveAllergyTag } from "../drugs";
import { patientFieldsSchema } from "../patients";

function listWarnings(record: Record<string, string>): string[] {
  return checkValidRecord(record).warnings.map(({ en }) => en);
}

describe("names", () => {
  test.each(["JoÃ£o", "Jo\uFFFDo", "Jo?o", "Jo‹o", "Âåðà", "CONCEIÃ‡ÃƒO", "#REF!"])(
    "%j is invalid",
    (Name) => {
      expect(listRowErrors(checkRecords([{ Name }]))[0]).toMatch(/^Full name: “/);
    },
  );

  test.each(["JOÃO CONCEIÇÃO", "Ângela D’Ávila", "Mª Žofia", "Søren Æbelø", "Вера", "Nguyễn"])(
    "%j is kept",
    (Name) => {
      expect(checkValidRecord({ Name }).patient.name).toBe(Name);
    },
  );

  test("a social name is taken", () => {
    expect(checkValidRecord({ "Nome social": "Bia" }).patient.socialName).toBe("Bia");
  });
});

describe("sex", () => {
  test.each([
    [
      ["M", "f"],
      ["male", "female"],
    ],
    [
      ["M", "H"],
      ["female", "male"],
    ],
    [
      ["M", "M"],
      ["male", "male"],
    ],
    [
      ["Mulher", "Homem", "Masc.", "Outro", "2 - Feminino"],
      ["female", "male", "male", "other", "female"],
    ],
    [
      ["M", "Mulher"],
      [undefined, "female"],
    ],
    [
      ["M", "F", "H"],
      [undefined, "female", "male"],
    ],
    [
      ["1", "2", "Ignorado"],
      [undefined, undefined, undefined],
    ],
  ])("the column %j is %j", (texts, expectedSexes) => {
    const { rows } = checkRecords(texts.map((Sex) => ({ Sex })));
    expect(rows.map(({ patient }) => patient?.sex)).toEqual(expectedSexes);
  });
});

describe("tax IDs", () => {
  test.each([
    "1234567890",
    "1234567890.0",
    "1.234.567.890",
    "1 234 567 890",
    "12.345.678-90",
    '="01234567890"',
    "１２３４５６７８９０",
  ])("%j gets its zero back", (CPF) => {
    expect(checkValidRecord({ CPF }).patient.taxId).toBe("01234567890");
  });

  test.each(["1.11445E+10", "1,11E+10", "11144500000", "1234567891", "000.000.000-00", "pendente"])(
    "%j is left out with a warning",
    (CPF) => {
      expect(checkValidRecord({ CPF })).toMatchObject({
        patient: { taxId: null },
        warnings: [{ en: expect.stringContaining(`“${CPF}” is left out`) }],
      });
    },
  );

  test("a CPF loses a number format's separators", () => {
    expect(checkValidRecord({ CPF: "11,144,477,735" }).patient.taxId).toBe("11144477735");
  });

  test("a column of another country's IDs gains no zero", () => {
    const taxIds = ["123456797", "219099999", "078051120"];
    const { rows } = checkRecords(taxIds.map((taxId) => ({ "Tax ID": taxId })));
    expect(rows.map(({ patient }) => patient?.taxId)).toEqual(taxIds);
  });
});

describe("contacts", () => {
  test.each([
    "(11) 98765-4321",
    "5511987654321",
    "11987654321.0",
    "11/98765-4321",
    "(0xx11) 98765-4321",
    "11 98765-4321 (mãe)",
    "(11) 3456-7890 / (11) 98765-4321",
    "1134567890, 11987654321",
    "(11) 3456-7890 (11) 98765-4321",
    "123 ou 11987654321",
  ])("%j gives the mobile number", (Phone) => {
    expect(checkValidRecord({ Phone }).patient.phone).toBe("+5511987654321");
  });

  test("an area code in its own column completes the number", () => {
    expect(checkValidRecord({ DDD: "11", Celular: "98765-4321" }).patient.phone).toBe(
      "+5511987654321",
    );
  });

  test("a second phone is named as left out", () => {
    expect(listWarnings({ Telefone: "1134567890", Celular: "11987654321" })).toEqual([
      "Phone: “1134567890” is left out. A record holds only one.",
    ]);
  });

  test.each(["1,19877E+10", "11987700000"])("the rounded phone %j is left out", (Phone) => {
    expect(listWarnings({ Phone })).toEqual([expect.stringContaining("rounded this number")]);
  });

  test.each([
    "ANA@example.com",
    "mailto:ana@example.com",
    "Ana <ana@example.com>",
    "ana@example.com; b@example.com",
  ])("%j gives the address", (Email) => {
    expect(checkValidRecord({ Email }).patient.email).toBe("ana@example.com");
  });

  test("a space inside an address does not make another person's address", () => {
    expect(checkValidRecord({ Email: "ana souza@example.com" }).patient.email).toBeNull();
  });

  test.each(["-", "N/A", "não tem", "Não informado", "(  ) ____-____"])(
    "%j is nothing, with no warning",
    (text) => {
      expect(listWarnings({ Phone: text, Email: text, CPF: text, Guardian: text })).toEqual([]);
    },
  );

  test("a relationship without a guardian is left out", () => {
    expect(listWarnings({ Parentesco: "Mãe" })).toEqual([
      expect.stringContaining("“Mãe” is left out"),
    ]);
  });
});

describe("allergies", () => {
  test.each(["", "-", "?", "N/A", "não sabe", "Não perguntado", "NI", "Not recorded", "FALSE"])(
    "%j is not recorded",
    (Allergies) => {
      expect(checkValidRecord({ Allergies }).patient).toMatchObject({
        allergies: [],
        noKnownAllergies: false,
      });
    },
  );

  test.each(["nega", "None", "NKDA", "Não", "Sem alergias conhecidas"])(
    "%j is none known",
    (Allergies) => {
      expect(checkValidRecord({ Allergies }).patient).toMatchObject({
        allergies: [],
        noKnownAllergies: true,
      });
    },
  );

  test.each([
    ["penicilina, látex; iodo", ["penicilina", "látex", "iodo"]],
    ["- penicilina\n- látex (urticária, edema)", ["penicilina", "látex (urticária, edema)"]],
    ["nega alergia a dipirona", ["nega alergia a dipirona"]],
    ["nega; látex", ["látex"]],
    ["MAÇÃ", ["MAÇÃ"]],
    ["Ni", ["Ni"]],
    ["Sim", ["Allergies: Sim"]],
  ])("%j lists %j", (Allergies, allergies) => {
    expect(checkValidRecord({ Allergies }).patient).toMatchObject({
      allergies,
      noKnownAllergies: false,
    });
  });

  test("a severity column adds no allergy", () => {
    const { patient } = checkValidRecord({ Alergias: "látex", "Gravidade da alergia": "grave" });
    expect(patient.allergies).toEqual(["látex"]);
  });

  test.each(["Allergies and severity", "Alergia/gravidade", "Allergies (with severity)"])(
    "%j still lists allergies",
    (heading) => {
      expect(checkValidRecord({ [heading]: "látex" }).patient.allergies).toEqual(["látex"]);
    },
  );

  test("the severity of a named allergy is kept with its heading", () => {
    const { patient } = checkValidRecord({ "Latex allergy severity": "mild" });
    expect(patient.allergies).toEqual(["Latex allergy severity: mild"]);
  });

  test("several columns are combined", () => {
    const { patient } = checkValidRecord({
      "Drug allergies": "none",
      "Food allergies": "peanut",
      "Latex allergy": "yes",
    });
    expect(patient).toMatchObject({
      allergies: ["peanut", "Latex allergy: yes"],
      noKnownAllergies: false,
    });
  });

  test.each([
    "Alergia a látex",
    "Food allergies",
    "Reações adversas",
    "O paciente já apresentou algum tipo de alergia a látex?",
  ])("no under %j is not none known", (heading) => {
    expect(checkValidRecord({ [heading]: "Não" }).patient.noKnownAllergies).toBe(false);
  });

  test.each(["Alergias / Intolerâncias", "Possui alguma alergia? Qual?", "DS_ALERGIA"])(
    "a denial under %j is none known",
    (heading) => {
      expect(checkValidRecord({ [heading]: "Nega" }).patient.noKnownAllergies).toBe(true);
    },
  );

  test.each([
    ["Penicilina", "Não", false],
    ["No known allergies", "No", false],
    ["Ficha", "Nega alergias", true],
  ])("under the chosen column %j, %j is none known: %j", (heading, text, isNoneKnown) => {
    const { rows } = checkRecords([{ [heading]: text }], { columnFields: { 3: "allergies" } });
    expect(rows[0]?.patient?.noKnownAllergies).toBe(isNoneKnown);
  });

  test.each([
    ["Alergia a penicilina", "urticária"],
    ["O paciente já apresentou alergia a penicilina?", "Sim"],
  ])("the allergen in the heading %j is kept beside %j", (heading, text) => {
    expect(checkValidRecord({ [heading]: text }).patient.allergies).toEqual([
      `${heading}: ${text}`,
    ]);
  });

  test("the alerts recognise an allergen that only the heading names", () => {
    const { allergies } = checkValidRecord({ PenicillinAllergy: "Y" }).patient;
    expect(allergies.map(resolveAllergyTag)).toMatchObject([{ classIds: ["penicillins"] }]);
  });

  test.each(["Qual?", "If yes, please specify", ""])(
    "the column %j after an allergy column continues it",
    (heading) => {
      const record = { Alergias: "sulfa", [heading]: "dipirona", Cidade: "Santos" };
      expect(checkValidRecord(record).patient.allergies).toEqual(["sulfa", "dipirona"]);
    },
  );

  test("a follow-up to another question is not an allergy", () => {
    const record = { Alergias: "sulfa", "Usa medicamento?": "Sim", "Qual?": "losartana" };
    expect(checkValidRecord(record).patient.allergies).toEqual(["sulfa"]);
  });

  test.each([
    ["Obs", "ALÉRGICA À DIPIRONA"],
    ["Conditions", "Penicillin allergy"],
    ["Anamnese", "Alergia: sulfa"],
  ])("an allergy under %j raises a notice", (heading, text) => {
    expect(checkRecords([{ [heading]: text }]).notices).toMatchObject([
      {
        en: expect.stringContaining(
          `Row 2 mentions an allergy outside the allergy columns: “${text}”`,
        ),
      },
    ]);
  });

  test.each(["Rinite alérgica", "Nega alergia a medicamentos", "No known allergy"])(
    "the note %j raises no notice",
    (Notes) => {
      expect(checkRecords([{ Notes }]).notices).toEqual([]);
    },
  );

  test("an allergy in notes that cannot be stored makes the row invalid", () => {
    const sheet = checkRecords([{ Notes: "Alergia a lÃ¡tex" }]);
    expect(listRowErrors(sheet)[0]).toMatch(/^Notes: “/);
  });

  test.each([
    ["a tag over 200 characters", "a".repeat(201)],
    ["101 tags", Array.from({ length: 101 }, (_, index) => `drug ${index}`).join("; ")],
    ["a formula error", "#NAME?"],
    ["corrupted letters", "lÃ¡tex"],
    ["a NUL character", "peni\0cillin"],
  ])("%s makes the row invalid", (_, Allergies) => {
    expect(listRowErrors(checkRecords([{ Allergies }]))[0]).toMatch(/^Allergies: “/);
  });
});

describe("conditions", () => {
  test.each([
    ["HAS, asma; gota", ["HAS", "asma", "gota"]],
    ["HAS e asma", ["HAS", "asma"]],
    ["Diabetes, type 2", ["Diabetes, type 2"]],
    ["Fracture, left wrist\nAsthma, gout", ["Fracture, left wrist", "Asthma", "gout"]],
    ["Fracture, left wrist, asthma", ["Fracture, left wrist", "asthma"]],
    ["Artrose, joelho direito", ["Artrose, joelho direito"]],
    ["Asma, não especificada", ["Asma, não especificada"]],
    ["• Hernia, seen in 2020", ["Hernia, seen in 2020"]],
    ["• Diabetes, sem uso de insulina", ["Diabetes, sem uso de insulina"]],
    ["asma, ASMA", ["asma"]],
    ["asma, nega HAS, DM", ["asma"]],
    ["HIV negativo", []],
    ["nega comorbidades", []],
  ])("%j lists %j", (Conditions, expectedNames) => {
    const { conditions } = checkValidRecord({ Conditions }).patient;
    expect(conditions.map(({ name }) => name)).toEqual(expectedNames);
  });

  test("a denial is named as left out", () => {
    expect(listWarnings({ Conditions: "asma, nega HAS, DM" })[0]).toContain(
      "“nega HAS, DM” is left out",
    );
  });

  test.each([
    ["Asma (J45)", { name: "Asma", icdCode: "J45" }],
    ["e11,9 - Diabetes", { name: "Diabetes", icdCode: "E11.9" }],
    ["Asma", { icdCode: null, isPrivate: false, status: "active" }],
    ["Falta de vitamina (B12)", { name: "Falta de vitamina (B12)", icdCode: null }],
    ["Marca-passo", { kind: "procedure" }],
    ["HIV+", { isPrivate: true }],
    ["F32", { icdCode: "F32", isPrivate: true }],
  ])("%j is %j", (Conditions, expectedFields) => {
    expect(checkValidRecord({ Conditions }).patient.conditions).toMatchObject([expectedFields]);
  });

  test("a condition in both columns is private", () => {
    const { patient } = checkValidRecord({ Conditions: "Gout", "Private conditions": "gout" });
    expect(patient.conditions).toMatchObject([{ name: "Gout", isPrivate: true }]);
  });
});

describe("a record's state", () => {
  test.each([
    [{ Archived: "Sim" }, { archived: true, deathDate: null }],
    [
      { Archived: "No", Óbito: "Não" },
      { archived: false, deathDate: null },
    ],
    [{ Óbito: "2020-05-06" }, { archived: true, deathDate: "2020-05-06" }],
    [
      { Óbito: "06/05/2020", "Birth date": "25/03/1985" },
      { archived: true, deathDate: "2020-05-06" },
    ],
    [{ Óbito: "06/05/2020" }, { archived: true, deathDate: null }],
    [{ Óbito: "1980-01-01" }, { archived: true, deathDate: null }],
    [{ Óbito: "0000-00-00" }, { archived: false, deathDate: null }],
    [{ Óbito: "30/12/1899" }, { archived: false, deathDate: null }],
    [{ Óbito: "Sim" }, { archived: true, deathDate: null }],
  ])("%j gives %j", (record, expectedFields) => {
    expect(checkValidRecord(record).patient).toMatchObject(expectedFields);
  });
});

test("several notes each follow their heading", () => {
  expect(checkValidRecord({ Obs: "a", Anotações: "b" }).patient.notes).toBe("Obs: a\nAnotações: b");
});

test("any text gives an invalid row, or fields that the form accepts", () => {
  const headings = [
    "Name",
    "Social name",
    "CPF",
    "Phone",
    "Email",
    "Guardian",
    "Allergies",
    "Conditions",
    "Notes",
  ];
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...headings), textArbitrary), (record) => {
      const { patient } = checkRecords([record]).rows[0]!;
      expect(patient && patientFieldsSchema.safeParse(patient).error).toBeFalsy();
    }),
  );
});

describe("a social name", () => {
  test.each(["Nan", "Na", "Ni"])("%j is kept", (text) => {
    expect(checkValidRecord({ "Social name": text }).patient.socialName).toBe(text);
  });

  test.each(["nan", "NaN", "NA", "NI", "N/I"])("%j is empty", (text) => {
    expect(checkValidRecord({ "Social name": text }).patient.socialName).toBeNull();
  });
});

describe("a CPF beside a guardian's", () => {
  const CPF = "012.345.678-90";
  const CHILD = { "Birth date": "2020-01-20", CPF };

  test.each([
    ["CPF do responsável", CPF],
    ["cpf_mae", "1234567890"],
    ["Guardian", `Rita Souza (CPF ${CPF})`],
  ])("is left out of a child's row when %j is %j", (heading, text) => {
    const { patient, warnings } = checkValidRecord({ ...CHILD, [heading]: text });
    expect(patient.taxId).toBeNull();
    expect(warnings.at(-1)?.en).toContain("a parent's or guardian's");
  });

  test("stays when the guardian has another", () => {
    const { patient } = checkValidRecord({ ...CHILD, "CPF do responsável": "111.444.777-35" });
    expect(patient.taxId).toBe(CPF);
  });

  test("stays with an adult who is their own payer", () => {
    expect(checkValidRecord({ CPF, "CPF do responsável": CPF }).patient.taxId).toBe(CPF);
  });
});
