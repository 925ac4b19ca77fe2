import { randomUUID } from "node:crypto";
import type { Protocol } from "@rubrica/clinical/protocols";
import type { Template } from "@rubrica/clinical/templates";
import type { TestAccount } from "./apiClient";

export function createTemplate(account: TestAccount, fields: object = {}): Promise<Template> {
  return account.post("/templates", {
    id: randomUUID(),
    type: "other",
    name: "Follow-up",
    body: { title: "Follow-up letter", bodyText: "Please return in two weeks." },
    ...fields,
  });
}

/** By default the protocol has one drug and two exams. */
export function createProtocol(account: TestAccount, fields: object = {}): Promise<Protocol> {
  return account.post("/protocols", {
    id: randomUUID(),
    name: "Cystitis",
    indication: "Uncomplicated UTI",
    prescriptionItems: [{ drugName: "Nitrofurantoin", dose: "100 mg", frequency: "Every 6 hours" }],
    examItems: [{ examName: "Urinalysis" }, { examName: "Urine culture" }],
    ...fields,
  });
}
