import type { FastifyRequest } from "fastify";
import { ApiError } from "../common/errors";

/** A stale `patientId` can also fail a comparison, before the patient is looked up. */
const RETRIED_STATUS_CODES = [404, 409, 422];

type PatientReference = { fields: Record<string, unknown>; key: string; patientId: string };

declare module "fastify" {
  interface FastifyContextConfig {
    /** The id of a merged duplicate does not stand for the kept record, as when deleting. */
    ignoresMerges?: boolean;
  }
}

function findPatientReference(request: FastifyRequest): PatientReference | undefined {
  const { url, config } = request.routeOptions;
  if (config.ignoresMerges) return undefined;
  const isPatientRoute = url?.startsWith("/patients/:id");
  const key = isPatientRoute ? "id" : "patientId";
  for (const part of isPatientRoute ? [request.params] : [request.body, request.query]) {
    const fields = (part ?? {}) as Record<string, unknown>;
    const patientId = fields[key];
    if (typeof patientId === "string") return { fields, key, patientId };
  }
  return undefined;
}

/**
 * When `transact` refuses a request that names a merged duplicate, this writes the kept record's id
 * into the request and runs `transact` again. So a handler reads the patient's id from the request
 * inside its transaction, and a request that succeeds costs no lookup.
 */
export async function followPatientMerge<Result>(
  request: FastifyRequest,
  transact: () => Promise<Result>,
  findKeptId: (patientId: string) => Promise<string | undefined>,
): Promise<Result> {
  try {
    return await transact();
  } catch (error) {
    const isRetried = error instanceof ApiError && RETRIED_STATUS_CODES.includes(error.statusCode);
    const reference = isRetried && findPatientReference(request);
    const keptId = reference && (await findKeptId(reference.patientId));
    if (!keptId) throw error;
    reference.fields[reference.key] = keptId;
    return followPatientMerge(request, transact, findKeptId);
  }
}
