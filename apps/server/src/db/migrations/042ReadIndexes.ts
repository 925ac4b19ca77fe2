export const readIndexesScript = `
-- Home counts the due renewals from one range of this.
CREATE INDEX patient_renewals_by_notice_date ON patient_renewals (professional_id, notice_date)
  INCLUDE (patient_id);
`;
