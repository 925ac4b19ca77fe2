import { z } from "zod";
import { defineSchemaMessage, idSchema } from "../common";
import { sendDocumentSchema } from "../deliveries";
import { documentBatchSchema } from "./document";
import { MAX_BATCH_DOCUMENT_COUNT } from "./limits";

/** Issued documents of one patient, in the order that the link shows them. A repeated id counts once. */
const documentIdsSchema = z
  .array(idSchema)
  .min(
    1,
    defineSchemaMessage({
      en: "Choose at least one document.",
      "pt-BR": "Escolha ao menos um documento.",
    }),
  )
  .max(
    MAX_BATCH_DOCUMENT_COUNT,
    defineSchemaMessage({
      en: `At most ${MAX_BATCH_DOCUMENT_COUNT} documents can be sent together.`,
      "pt-BR": `É possível enviar juntos no máximo ${MAX_BATCH_DOCUMENT_COUNT} documentos.`,
    }),
  );

export const sendBatchSchema = sendDocumentSchema.extend({ documentIds: documentIdsSchema });
export type SendBatchRequest = z.output<typeof sendBatchSchema>;

export const shareLinkSchema = z.object({ documentIds: documentIdsSchema });
export type ShareLinkRequest = z.output<typeof shareLinkSchema>;

export const sharedLinkSchema = documentBatchSchema.extend({
  /** Shows all the documents. */
  url: z.string(),
  /** The whole text to share, links included, in the documents' language. */
  message: z.string(),
});
export type SharedLink = z.output<typeof sharedLinkSchema>;
