export type FileTables = {
  files: {
    professional_id: string;
    id: string;
    media_type: string;
    byte_count: number;
    /** Set while the file is an upload that no record has kept. A kept file is immutable. */
    expires_at: Date | null;
  };
  file_chunks: { professional_id: string; file_id: string; byte_offset: number; content: Buffer };
};
