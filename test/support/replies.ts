import type { Page } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { ReplySummary } from "@rubrica/clinical/replies";
import type { ApiClient, ApiResponse } from "./apiClient";

export const REFERRAL_BODY = {
  type: "other",
  kind: "referral",
  fields: { specialty: "Cardiology", question: "Assess the palpitations" },
};

export const CONSULTATION_BODY = {
  type: "other",
  kind: "consultation-request",
  fields: {
    procedure: "Extraction of tooth 36",
    questions: ["anticoagulants", "stability"],
    otherQuestions: "Is the hepatitis active?",
  },
};

export const REPLY_FIELDS = {
  name: "Dr. Lia Campos",
  registration: "CRM 45678/SP",
  text: "Holter shows paroxysmal fibrillation.",
};

export type ReplyForm = { fields?: Record<string, string>; files?: File[] };

export function getReplyPath({ printout }: ClinicalDocument): string {
  return `${new URL(printout!.issuance!.verificationUrl).pathname}/reply`;
}

export function createFile(name: string, content: Buffer | string): File {
  return new File([Buffer.from(content)], name);
}

/** `fields` override those of a valid reply. */
export async function encodeReplyForm({ fields, files = [] }: ReplyForm) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...REPLY_FIELDS, ...fields })) form.set(name, value);
  for (const file of files) form.append("files", file);
  const encoded = new Response(form);
  const contentType = encoded.headers.get("content-type")!;
  return { contentType, content: Buffer.from(await encoded.arrayBuffer()) };
}

export async function submitReply(
  client: ApiClient,
  letter: ClinicalDocument,
  form: ReplyForm = {},
): Promise<ApiResponse<string>> {
  const { contentType, content } = await encodeReplyForm(form);
  return client.request("POST", getReplyPath(letter), content, { "content-type": contentType });
}

export async function listReplies(account: ApiClient, documentId: string): Promise<ReplySummary[]> {
  return (await account.get<Page<ReplySummary>>(`/documents/${documentId}/replies`)).items;
}

/** Submits a reply and returns its id. */
export async function createReply(
  account: ApiClient,
  letter: ClinicalDocument,
  form: ReplyForm = {},
): Promise<string> {
  const earlierIds = (await listReplies(account, letter.id)).map(({ id }) => id);
  const { status } = await submitReply(account, letter, form);
  if (status !== 200) throw new Error(`The reply form returned ${status}`);
  return (await listReplies(account, letter.id)).find(({ id }) => !earlierIds.includes(id))!.id;
}
