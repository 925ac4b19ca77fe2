export const FHIR_JSON_TYPE = "application/fhir+json";
export const FHIR_NDJSON_TYPE = "application/fhir+ndjson";
export const ZIP_TYPE = "application/zip";
