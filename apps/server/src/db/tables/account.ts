import type { Profession, SignUpRequest } from "@rubrica/clinical/accounts";
import type { Language } from "@rubrica/clinical/common";
import type { Generated } from "kysely";

export type ChallengePurpose =
  "sign_up" | "sign_in" | "password_reset" | "pin_reset" | "email_change";

export type SignUpDetails = Omit<SignUpRequest, "email" | "password"> & { passwordHash: string };

export type AccountTables = {
  professionals: {
    id: string;
    email: string;
    password_hash: string;
    pin_hash: string | null;
    pin_failure_count: Generated<number>;
    name: string;
    profession: Profession;
    council_number: string;
    council_state: string;
    specialty: string | null;
    phone: string | null;
    time_zone: string;
    document_language: Generated<Language>;
    letterhead_name: string | null;
    letterhead_line: string | null;
    logo_image_id: string | null;
    signature_image_id: string | null;
    notifications_enabled: Generated<boolean>;
    deletion_requested_at: Date | null;
    purged_at: Date | null;
    created_at: Date;
  };
  sessions: {
    professional_id: string;
    id: string;
    token_hash: Buffer;
    signing_secret_hash: Buffer | null;
    /** The hash that this session's last PIN change replaced, which identifies its retry. */
    replaced_pin_hash: string | null;
    /** Likewise for the password. */
    replaced_password_hash: string | null;
    device_name: string | null;
    /** Deleted since this sign-in, newest first. The phone erases them from its cache. */
    deleted_patient_ids: Generated<string[]>;
    created_at: Generated<Date>;
    last_opened_at: Date | null;
    expires_at: Date;
  };
  challenges: {
    id: string;
    purpose: ChallengePurpose;
    email: string;
    professional_id: string | null;
    sign_up_details: SignUpDetails | null;
    /** Null when no code was sent, so that every answer is wrong. */
    code_hash: Buffer | null;
    /** Null until the code is used. After that, only a request with this key can repeat it. */
    idempotency_key_hash: Buffer | null;
    attempt_count: Generated<number>;
    expires_at: Date;
    created_at: Date;
  };
};
