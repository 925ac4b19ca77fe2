import type { RequestAnswers } from "@rubrica/clinical/history";
import type { ApiClient } from "./apiClient";

export const REFERRAL_BODY = {
  type: "other",
  kind: "referral",
  fields: { specialty: "Cardiology", question: "Is the murmur significant?" },
};

export const EXAM_REQUEST_BODY = {
  type: "exam",
  examItems: [{ examName: "Hemoglobina glicada" }, { examName: "Chest x-ray" }],
};

export function getAnswers(client: ApiClient, documentId: string): Promise<RequestAnswers> {
  return client.get(`/documents/${documentId}/answers`);
}

export function setAnswerExpected(client: ApiClient, documentId: string, isExpected: boolean) {
  return client.request("PUT", `/documents/${documentId}/answer-expectation`, { isExpected });
}
