// Each sentence that the server stored in `error` becomes a type, and the provider's words stay.
export const deliveryErrorsScript = `
ALTER TABLE deliveries ADD error_type text;

UPDATE deliveries SET error_type = sentences.type, error = nullif(substring(error FROM pattern), '')
FROM (VALUES
  ('document_cancelled', '^The document was cancelled before this message was sent[.]()$'),
  ('contact_changed', '^The patient''s contact changed before this message was sent[.]()$'),
  ('mail_unconfirmed', '^No reply to the message, which may have arrived [(](.+)[)]$'),
  ('sms_off', '^SMS is turned off on this server[.]()$'),
  ('sms_unconfirmed', '^No reply to the request, which may have arrived [(](.+)[)]$'),
  ('sms_unreachable', '^SMS gateway is unreachable [(](.+)[)]$'),
  ('sms_error_response', '^SMS gateway returned (HTTP .+)$')
) AS sentences (type, pattern)
WHERE error IS NOT NULL AND error ~ pattern;
`;
