import type { CalendarDate } from "@rubrica/clinical/common";
import type { QuestionAnswer, ReplyStatus } from "@rubrica/clinical/replies";
import type { Generated, JSONColumnType } from "kysely";

export type ReplyTables = {
  replies: {
    professional_id: string;
    /** Also the id of its history event, once it is accepted. */
    id: string;
    /** A trigger moves the reply to the letter's correction, if that takes replies too. */
    document_id: string;
    status: Generated<ReplyStatus>;
    sender_name: string;
    sender_registration: string;
    question_answers: JSONColumnType<QuestionAnswer[]>;
    /** Empty when the reply has only answers or files. */
    text: string;
    /** Of the texts and the files, to recognise a form that is sent twice. */
    content_hash: Buffer;
    received_at: Date;
    /** `received_at` as a day in the professional's time zone at that time. */
    calendar_date: CalendarDate;
    dismissed_at: Date | null;
  };
  reply_files: {
    professional_id: string;
    id: string;
    reply_id: string;
    file_index: number;
    file_id: string;
    /** Null for a PDF. */
    thumbnail_id: string | null;
    upload_hash: Buffer;
    /** The file and its thumbnail. */
    byte_count: number;
  };
};
