import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { generateCredentials, generateEmail } from "../support/credentials";
import { findEnglishWords } from "../support/findEnglishWords";
import { createNote } from "../support/historyRecords";
import { buildPortuguesePrescription, PORTUGUESE_LETTER } from "../support/portugueseRecords";
import { createPatient, issueDocument } from "../support/records";
import { enterPin, signIn, signUpAccount, submitCredentials } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { takeMatch } from "./support/inbox";
import { getRegion } from "./support/medicines";
import { answerIdentityQuestion, openPatientLink } from "./support/patientPage";
import { getPatientRow, pressButton } from "./support/patients";
import { downloadFile, extractPageTexts } from "./support/pdf";
import { listStoredDocuments } from "./support/wizard";

const PROFILE = { specialty: "Clínica geral", documentLanguage: "pt-BR" };

test.use({
  locale: "pt-BR",
  account: async ({}, provide) => provide(await signUpAccount(PROFILE)),
});

async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel))
    await page.getByRole("textbox", { name, exact: true }).fill(text);
}

async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

async function signInToPatient(page: Page, account: TestAccount): Promise<void> {
  await signIn(page, account);
  await page.getByRole("tab", { name: "Pacientes" }).click();
  await getPatientRow(page, "Ana Teste").click();
}

async function startDocument(page: Page, typeLabel: string): Promise<void> {
  await pressButton(page, "Novo documento");
  await pressButton(page, typeLabel);
}

/** From the preview to the choice of channels. */
async function signDocuments(page: Page, { pin }: TestAccount): Promise<void> {
  await pressButton(page, /^Emitir/);
  await enterPin(page, pin);
  await expect(page.getByRole("heading", { name: "Assinado e emitido" })).toBeVisible();
}

test("a new doctor prescribes despite an allergy, and the patient opens it", async ({ page }) => {
  const { email, password, pin } = generateCredentials();
  const patientEmail = generateEmail();

  await test.step("sign up with the e-mailed code", async () => {
    await page.goto("/");
    await pressButton(page, "Criar uma conta");
    await chooseOption(page, "Medicina");
    await fillFields(page, {
      "Nome completo": "Marta Lima",
      "Nº do conselho": "123456",
      "UF do conselho": "sp",
    });
    await pressButton(page, "Continuar");
    await submitCredentials(page, { email, password }, "Criar conta");
    const message = await takeMatch(email, /.*código.*/s);
    expect(findEnglishWords(message)).toEqual([]);
    await fillFields(page, { Código: /\d{6}/.exec(message)![0] });
  });

  await test.step("add the patient", async () => {
    await pressButton(page, "Adicionar paciente");
    await page.getByLabel("Data de nascimento").fill("1990-01-01");
    await chooseOption(page, "Feminino");
    await fillFields(page, {
      "Nome completo": "Ana Teste",
      "E-mail": patientEmail,
      Alergia: "penicilina",
    });
    await pressButton(page, "Salvar paciente");
  });

  await test.step("prescribe", async () => {
    await startDocument(page, "Receita");
    await pressButton(page, "Adicionar medicamento");
    await fillFields(page, { "Nome do medicamento": "amoxi" });
    await pressButton(page, "Amoxicilina");
    await fillFields(page, {
      Dose: "1 cápsula",
      Frequência: "A cada 8 horas",
      "Duração (dias)": "7",
    });
    await expect(page.getByRole("alert")).toContainText("Alerta grave: alergia");
  });

  await test.step("review the alert, set the PIN, sign and send", async () => {
    await pressButton(page, "Ver prévia");
    await expect(page.getByText("Falta revisar 1 alerta.")).toBeVisible();
    await page.getByRole("checkbox", { name: "Revisei este alerta" }).click();
    await pressButton(page, "Emitir");
    await fillFields(page, { "Novo PIN": pin, "Repita o PIN": pin, Senha: password });
    await pressButton(page, "Criar PIN e assinar");
    await pressButton(page, "Enviar");
    await expect(page.getByRole("list", { name: "Envios" })).toContainText("Entregue");
  });

  const patientPage = await openPatientLink(page, patientEmail);
  await expect(patientPage.getByRole("heading")).toHaveText("Confirme que é você");
  await answerIdentityQuestion(patientPage, "1990");
  await expect(patientPage.getByRole("article")).toContainText(
    /Receituário.*Amoxicilina.*Por 7 dias/,
  );
});

test("a certificate and an exam request are signed together", async ({ page, account }) => {
  await createPatient(account);
  await signInToPatient(page, account);
  await startDocument(page, "Atestado");
  await fillFields(page, { "Dias de afastamento": "3" });
  await pressButton(page, "Voltar");
  await pressButton(page, "Pedido de exames");
  await pressButton(page, "Adicionar exame");
  await fillFields(page, { "Nome do exame": "Hemograma" });
  await pressButton(page, "Voltar");
  await pressButton(page, "Voltar");

  await pressButton(page, "Assinar juntos");
  await expect(
    page.getByText(/^3 dias de afastamento a partir de \d\d\/\d\d\/\d{4}/).last(),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Emitir 2 documentos" })).toBeEnabled();
  await signDocuments(page, account);
  await pressButton(page, "Enviar");

  await expect
    .poll(() => listStoredDocuments(account))
    .toMatchObject([{ status: "sent" }, { status: "sent" }]);
});

test("a note and a stop reach a referral, the renewal and the export", async ({
  page,
  account,
}) => {
  const items = ["Enalapril", "Metformina"].map((drugName) => ({ drugName, continuousUse: true }));
  const patient = await createPatient(account);
  await issueDocument(account, patient.id, buildPortuguesePrescription(...items));
  await signInToPatient(page, account);

  await test.step("write a note", async () => {
    await pressButton(page, "Anotar");
    await fillFields(page, { Anotação: "Tosse há um mês." });
    await pressButton(page, "Salvar anotação");
  });

  await test.step("stop a medicine", async () => {
    await page.getByRole("tab", { name: "Medicamentos" }).click();
    await pressButton(page, "Suspender Enalapril");
    await chooseOption(page, "Reação adversa");
    await chooseOption(page, "Efeito colateral");
    await fillFields(page, { "Detalhes (opcional)": "tosse seca" });
    await pressButton(page, "Suspender medicamento");
    await expect(getRegion(page, "Medicamentos anteriores")).toContainText("Uso suspenso em");
  });

  await test.step("refer from the history", async () => {
    await page.getByRole("tab", { name: "Linha do tempo" }).click();
    await pressButton(page, "Selecionar registros");
    await page.getByRole("checkbox", { name: /^Suspens.*Enalapril/ }).click();
    await page.getByRole("checkbox", { name: /^Consulta/ }).click();
    await pressButton(page, "Encaminhar");
    await pressButton(page, "Cardiologia");
    await chooseOption(page, "Com brevidade");
    await fillFields(page, { "Motivo do encaminhamento": "Ajuste do tratamento." });
    await pressButton(page, "Ver prévia");

    const preview = getRegion(page, "Prévia");
    await expect(preview).toContainText(/Enalapril.*Reação adversa \(tosse seca\)/i);
    await expect(preview).toContainText(/Consulta.*Tosse há um mês/);
    expect(findEnglishWords(await preview.innerText())).toEqual([]);
    await signDocuments(page, account);
    await pressButton(page, "Não enviar");
    await pressButton(page, "Voltar");
  });

  await test.step("renew the other medicine", async () => {
    await pressButton(page, "Renovar todos");
    await pressButton(page, "Ver prévia");
    await expect(getRegion(page, "O que muda").getByRole("listitem")).toHaveText([
      /Metformina.*Renova/,
    ]);
    await signDocuments(page, account);
    await pressButton(page, "Não enviar");
    await pressButton(page, "Voltar");
  });

  await pressButton(page, "Opções do paciente");
  await pressButton(page, /^Exportar prontuário/);
  const pdf = await downloadFile(page.getByRole("button", { name: "Compartilhar PDF" }));
  const text = (await extractPageTexts(pdf)).join("\n");
  expect(text).toContain("Tosse há um mês.");
  expect(text).toContain("Encaminhamento");
  expect(findEnglishWords(text)).toEqual([]);
});

test("a dentist issues aftercare from a starter", async ({ page }) => {
  const dentist = await signUpAccount({ ...PROFILE, profession: "dentist" });
  await createPatient(dentist);
  await signInToPatient(page, dentist);
  await startDocument(page, "Orientações pós-procedimento");

  await pressButton(page, "Começar com Orientações pós-exodontia");
  await fillFields(page, { Dente: "36" });
  await pressButton(page, "Ver prévia");

  await expect(getRegion(page, "Prévia")).toContainText(/dente 36/i);
  await signDocuments(page, dentist);
});

test("a letter is corrected, and its correction is cancelled", async ({ page, account }) => {
  await issueDocument(account, (await createPatient(account)).id, PORTUGUESE_LETTER);
  await signInToPatient(page, account);
  await pressButton(page, /^Carta de retorno/);

  await pressButton(page, "Corrigir e substituir");
  await fillFields(page, { Texto: "Retorne em três semanas." });
  await pressButton(page, "Ver prévia");
  await expect(getRegion(page, "Prévia")).toContainText("A emissão cancela o original");
  await signDocuments(page, account);
  await pressButton(page, "Não enviar");

  await pressButton(page, "Mais ações");
  await pressButton(page, /^Cancelar documento/);
  await fillFields(page, { Motivo: "Paciente errado" });
  await pressButton(page, "Cancelar documento");
  await expect(page.getByRole("article")).toContainText("Cancelado em");
  await pressButton(page, "Voltar");

  const entries = page.getByRole("article");
  await expect(entries.filter({ hasText: "três semanas" })).toContainText(
    "Motivo: Paciente errado",
  );
  await expect(entries.filter({ hasText: "duas semanas" })).toContainText(
    "Motivo: Corrigido e substituído",
  );
});

test("a note and a draft written offline sync on reconnecting", async ({
  page,
  context,
  account,
}) => {
  const patient = await createPatient(account);
  await signInToPatient(page, account);
  await expect(page.getByText("Ainda sem histórico")).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, "Anotar");
  await fillFields(page, { Anotação: "Visita domiciliar." });
  await pressButton(page, "Salvar anotação");
  await expect(page.getByRole("article")).toContainText(/Neste celular.*Visita domiciliar/);
  await startDocument(page, "Atestado");
  await fillFields(page, { "Dias de afastamento": "1" });
  await pressButton(page, "Ver prévia");
  await pressButton(page, "Emitir");
  await expect(page.getByText("Conecte-se para emitir e enviar")).toBeVisible();
  const uncheckedNotice = page.getByText("Alertas não verificados");
  await expect(uncheckedNotice).toBeVisible();

  await context.setOffline(false);

  await expect(uncheckedNotice).toBeHidden();
  await expect
    .poll(() => account.get(`/patients/${patient.id}/history`))
    .toMatchObject({ items: [{ type: "certificate" }, { summary: "Visita domiciliar." }] });
});

test("a procedure that was noted in Portuguese can be picked for a report", async ({
  page,
  account,
}) => {
  const { id } = await createPatient(account);
  await createNote(account, id, { category: "procedure", text: "Infiltração no joelho" });
  await signInToPatient(page, account);
  await startDocument(page, "Relatório");

  await pressButton(page, "Escolher do histórico");

  await expect(page.getByRole("checkbox", { name: "Infiltração no joelho" })).toBeVisible();
});
