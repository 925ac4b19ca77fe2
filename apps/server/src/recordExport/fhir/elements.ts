import type {
  Attachment,
  Meta,
  Patient,
  Practitioner,
  Reference,
  Resource,
  ResourceType,
} from "@medplum/fhirtypes";
import type { Language } from "@rubrica/clinical/common";

export type IdentifiedResource = Resource & { id: string };

/** Whom the resources of one bundle are about and by, and the language of their texts. */
export type BundleContext = {
  patientId: string;
  patient: Reference<Patient>;
  practitioner: Reference<Practitioner>;
  language: Language;
  publicUrl: string;
  /** The request that each of the patient's answers refers to. */
  requestIdsByEntryId: Map<string, string>;
};

/** Marks what concerns a private condition. */
export const RESTRICTED_META: Meta = {
  security: [{ system: "http://terminology.hl7.org/CodeSystem/v3-Confidentiality", code: "R" }],
};

// A FHIR string may hold no control character other than tab, line feed and carriage return.
const FORBIDDEN_CHARACTERS = /[^\P{Cc}\t\n\r]/gu;

export function createReference(
  resourceType: ResourceType,
  id: string,
  display?: string,
): { reference: string; display?: string } {
  return { reference: `${resourceType}/${id}`, display };
}

export function createTextAttachment(title: string, text: string): Attachment {
  return {
    title,
    contentType: "text/plain; charset=utf-8",
    data: Buffer.from(text).toString("base64"),
  };
}

/** FHIR forbids null and empty strings, arrays and objects, so each becomes undefined. */
function omitEmptyValues(value: unknown): unknown {
  if (typeof value === "string") {
    return value.trim() ? value.replace(FORBIDDEN_CHARACTERS, "\uFFFD") : undefined;
  }
  if (typeof value !== "object" || value === null) return value ?? undefined;
  if (Array.isArray(value)) {
    const items = value.map(omitEmptyValues).filter((item) => item !== undefined);
    return items.length > 0 ? items : undefined;
  }
  let object: Record<string, unknown> | undefined;
  for (const key of Object.keys(value)) {
    const child = omitEmptyValues(value[key as keyof typeof value]);
    if (child === undefined) continue;
    object ??= {};
    object[key] = child;
  }
  return object;
}

/** `fullUrl` only identifies the resource, so that relative references resolve within the bundle. */
export function serializeBundleEntry(resource: IdentifiedResource, publicUrl: string): string {
  return JSON.stringify({
    fullUrl: `${publicUrl}/fhir/${resource.resourceType}/${resource.id}`,
    resource: omitEmptyValues(resource),
  });
}
