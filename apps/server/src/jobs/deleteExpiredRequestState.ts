import { subHours } from "date-fns/subHours";
import type { JobDefinition } from "./jobDefinition";

const IDEMPOTENCY_KEY_LIFETIME_HOURS = 24;

export const deleteExpiredRequestStateJob: JobDefinition = {
  name: "delete_expired_request_state",
  schedule: "15 * * * *",
  async run({ ownerDb, pool, clock }) {
    await ownerDb
      .deleteFrom("idempotency_keys")
      .where("created_at", "<", subHours(clock.now(), IDEMPOTENCY_KEY_LIFETIME_HOURS))
      .execute();
    // Uploads that a crash or a database outage left behind.
    await ownerDb.deleteFrom("files").where("expires_at", "<", clock.now()).execute();
    // rate-limiter-flexible writes `expire` from the system clock.
    await pool.query("DELETE FROM rate_limits WHERE expire < $1", [Date.now()]);
  },
};
