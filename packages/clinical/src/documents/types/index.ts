import {
  buildGeneralDocument,
  buildGeneralSearchText,
  describeGeneralFacts,
  extractGeneralFacts,
  generalContentSchema,
  getKindDefinition,
  validateGeneralDocument,
  validateGeneralTemplate,
} from "../../generalDocuments";
import type { DocumentType } from "../body";
import { certificateDefinition } from "./certificate";
import { examRequestDefinition } from "./examRequest";
import { prescriptionDefinition } from "./prescription";
import type { TypeDefinition } from "./typeDefinition";

export const TYPE_DEFINITIONS: Record<DocumentType, TypeDefinition> = {
  prescription: prescriptionDefinition,
  exam: examRequestDefinition,
  certificate: certificateDefinition,
  other: {
    fieldNames: generalContentSchema.keyof().options,
    validateTemplate: validateGeneralTemplate,
    validateIssue: validateGeneralDocument,
    build: buildGeneralDocument,
    extractFacts: extractGeneralFacts,
    describe: describeGeneralFacts,
    getThirdPartyLabel: (body) => getKindDefinition(body.kind).getThirdPartyLabel?.(body) ?? null,
    buildSearchText: buildGeneralSearchText,
  },
};
