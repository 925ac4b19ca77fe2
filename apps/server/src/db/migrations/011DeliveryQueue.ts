export const deliveryQueueScript = `
-- A queued delivery is its own job.
ALTER TABLE deliveries
  ADD next_attempt_at timestamptz(3) NOT NULL DEFAULT now(),
  ADD first_attempt_at timestamptz(3),
  ADD failure_reason text CHECK (failure_reason IN ('refused', 'unavailable', 'unconfirmed'));
CREATE INDEX due_deliveries ON deliveries (channel, next_attempt_at) WHERE status = 'queued';

DROP FUNCTION enqueue_job;
SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs
  WHERE task_identifier IN ('deliver_message', 'sweep_deliveries');
`;
