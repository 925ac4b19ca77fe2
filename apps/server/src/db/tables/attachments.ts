export type AttachmentTables = {
  attachments: {
    professional_id: string;
    /** Also the id of its history event, which holds the title, date and teeth. */
    id: string;
    patient_id: string;
    file_id: string | null;
    /** Null for a PDF. */
    thumbnail_id: string | null;
    /** Of the request's body, to tell a retry from another file. */
    upload_hash: Buffer | null;
    /** The file and its thumbnail, as counted against the account's allowance. */
    byte_count: number;
    /** Setting it, like deleting the row, deletes the event and both files through a trigger. */
    withdrawn_at: Date | null;
  };
};
