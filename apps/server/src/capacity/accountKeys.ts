import { LruMap } from "toad-cache";
import { getSessionProfessionalId, type ScopeContext } from "../db/tenantScope";

const MAX_CACHED_TOKEN_COUNT = 10_000;
/** Bounds how long a revoked token can take turns from its account. */
const CACHE_LIFETIME_MS = 60_000;

/**
 * Finds a token's account, so that all of its sessions share one set of limits. The cache saves a
 * round trip and authorises nothing: each transaction checks its token again.
 */
export function createAccountKeyLookup(
  context: ScopeContext,
): (tokenHash: Buffer) => Promise<string> {
  const professionalIds = new LruMap<string>(MAX_CACHED_TOKEN_COUNT, CACHE_LIFETIME_MS);
  return async (tokenHash) => {
    const cacheKey = tokenHash.toString("base64");
    const cachedId = professionalIds.get(cacheKey);
    if (cachedId) return cachedId;

    const professionalId = await getSessionProfessionalId(context, tokenHash);
    professionalIds.set(cacheKey, professionalId);
    return professionalId;
  };
}
