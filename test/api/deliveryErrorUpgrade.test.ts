import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { expect, test } from "vitest";
import { addAcceptLanguage, type ApiClient } from "../support/apiClient";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";

const DOCUMENT_ID = "92f86af1-581a-84d0-8ac7-7cadc5ca69fe";
const EMAIL = "helena.prado@example.test";

const PORTUGUESE_BY_STORED_ERROR = {
  "The document was cancelled before this message was sent.":
    "O documento foi cancelado antes do envio desta mensagem.",
  "The patient's contact changed before this message was sent.":
    "O contato do paciente mudou antes do envio desta mensagem.",
  "No reply to the message, which may have arrived (Timeout)":
    "Sem resposta à mensagem, que pode ter chegado (Timeout)",
  "SMS is turned off on this server.": "O SMS está desativado neste servidor.",
  "No reply to the request, which may have arrived (ECONNRESET)":
    "Sem resposta à solicitação, que pode ter chegado (ECONNRESET)",
  "SMS gateway is unreachable (ECONNREFUSED)": "O serviço de SMS está inacessível (ECONNREFUSED)",
  "SMS gateway returned HTTP 402: No credit": "O serviço de SMS respondeu HTTP 402: No credit",
  "550 Mailbox unavailable": "550 Mailbox unavailable",
};
const STORED_ERRORS = Object.keys(PORTUGUESE_BY_STORED_ERROR);

const server = setUpUpgradedServer(
  "sampleClinic",
  `INSERT INTO public.deliveries (professional_id, id, document_id, send_index, channel,
    destination, status, error, link_hash, created_at, last_event_at)
  SELECT professional_id, gen_random_uuid(), document_id, error_index, channel,
    destination, 'failed', stored_error, sha256(stored_error::bytea), created_at, last_event_at
  FROM public.deliveries, jsonb_array_elements_text($$${JSON.stringify(STORED_ERRORS)}$$)
    WITH ORDINALITY AS errors (stored_error, error_index)
  WHERE document_id = '${DOCUMENT_ID}'`,
);

async function listErrors(client: ApiClient) {
  const { deliveries } = await client.get<ClinicalDocument>(`/documents/${DOCUMENT_ID}`);
  return deliveries.flatMap(({ error }) => error ?? []);
}

test("a stored delivery error reads as before in English", async () => {
  expect(await listErrors(await openStoredAccount(server, EMAIL))).toEqual(STORED_ERRORS);
});

test("a stored delivery error reads in Portuguese, around the provider's own text", async () => {
  const account = addAcceptLanguage(await openStoredAccount(server, EMAIL), "pt-BR");
  expect(await listErrors(account)).toEqual(Object.values(PORTUGUESE_BY_STORED_ERROR));
});
