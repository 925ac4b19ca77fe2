import type { Tenant } from "./db/tenantScope";

/** The time at which a client says it wrote a record, limited to the range from 1970 to now. */
export function getWritingTime({ now }: Tenant, writtenAt: string | undefined): Date {
  return writtenAt ? new Date(Math.max(0, Math.min(Date.parse(writtenAt), now.getTime()))) : now;
}
