import { chooseLanguage, type Language } from "@rubrica/clinical/common";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";

/** The reader's language, from `Accept-Language`. A printout has its own. */
export function getRequestLanguage(request: FastifyRequest): Language {
  return chooseLanguage(new Negotiator(request).languages());
}
