// Each stored delivery becomes a message of its own, whose id still derives the same link.
export const messagesScript = `
ALTER TABLE deliveries
  ADD message_id uuid,
  ADD document_index integer NOT NULL DEFAULT 0,
  ADD document_count integer NOT NULL DEFAULT 1,
  ADD own_link_hash bytea,
  ADD own_link_label text,
  ADD CHECK ((own_link_hash IS NULL) = (own_link_label IS NULL)),
  DROP CONSTRAINT deliveries_link_hash_key,
  DROP CONSTRAINT deliveries_channel_check,
  DROP CONSTRAINT deliveries_status_check,
  ADD CHECK (channel IN ('email', 'sms') AND status IN ('queued', 'delivered', 'failed')
    OR channel = 'share' AND status = 'shared');
-- A rewrite of the table, which is faster than an UPDATE and leaves no dead rows.
ALTER TABLE deliveries ALTER message_id TYPE uuid USING id, ALTER message_id SET NOT NULL;

CREATE UNIQUE INDEX deliveries_by_link ON deliveries (link_hash, document_index);
CREATE UNIQUE INDEX deliveries_by_own_link ON deliveries (own_link_hash)
  WHERE own_link_hash IS NOT NULL;
-- For the worker, which starts without a professional.
CREATE UNIQUE INDEX deliveries_by_message ON deliveries (message_id, document_index);

CREATE TABLE send_problems (
  professional_id uuid NOT NULL,
  document_id uuid NOT NULL,
  delivery_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('failed', 'locked')),
  occurred_at timestamptz(3) NOT NULL,
  dismissed_at timestamptz(3),
  PRIMARY KEY (professional_id, document_id),
  UNIQUE (professional_id, delivery_id),
  FOREIGN KEY (professional_id, document_id) REFERENCES documents ON DELETE CASCADE,
  FOREIGN KEY (professional_id, delivery_id) REFERENCES deliveries ON DELETE CASCADE
);
CREATE INDEX open_send_problems ON send_problems (professional_id, occurred_at, document_id)
  WHERE dismissed_at IS NULL;
CALL isolate_tenant_table('send_problems');

INSERT INTO send_problems (professional_id, document_id, delivery_id, type, occurred_at)
SELECT DISTINCT ON (problem.professional_id, problem.document_id)
  problem.professional_id, problem.document_id, problem.id,
  CASE WHEN problem.status = 'failed' THEN 'failed' ELSE 'locked' END, problem.last_event_at
FROM deliveries AS problem
JOIN documents ON (documents.professional_id, documents.id) = (problem.professional_id, problem.document_id)
WHERE documents.status <> 'cancelled'
  AND (problem.status = 'failed' AND problem.opened_at IS NULL
    OR problem.link_status = 'locked' AND (documents.status <> 'viewed' OR problem.wrong_answer_count > 0))
  AND NOT EXISTS (
    SELECT FROM deliveries AS other
    WHERE (other.professional_id, other.document_id) = (problem.professional_id, problem.document_id)
      AND (other.send_index > problem.send_index OR other.opened_at > problem.last_event_at
        OR other.send_index = problem.send_index AND other.link_status = 'active'
          AND (other.status <> 'failed' OR other.opened_at IS NOT NULL)))
ORDER BY problem.professional_id, problem.document_id, problem.last_event_at DESC;
`;
