import { idSchema, MAX_LIST_LENGTH, type Page } from "@rubrica/clinical/common";
import {
  FOLDED_NAME_SEPARATOR,
  listMainNameWords,
  listPatientNames,
  NAME_PARTICLES,
  parsePatientSearch,
  type Patient,
  type PatientListQuery,
  type PatientMatchQuery,
} from "@rubrica/clinical/patients";
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { createNotFoundError } from "../common/errors";
import { acquireAdvisoryLock, type LockMode } from "../db/advisoryLock";
import type { Database } from "../db/database";
import { createPage, decodeCursor, limitPageBytes, type PageSelect } from "../db/keyset";
import { toContainsPattern } from "../db/likePattern";
import { precompileQuery, type BindValue } from "../db/precompiledQuery";
import type { Tenant, TenantReader } from "../db/tenantScope";

type PatientRow = Selectable<Database["patients"]>;
type PatientSelect = SelectQueryBuilder<Database, "patients", PatientRow>;

type SearchValues = {
  archived: boolean;
  namePatterns: string[];
  taxIdPattern: string | null;
  rowCount: number;
};
type CursorValues = { cursorName: string; cursorId: string };

/** The size of a patient's fields that can be long. */
export const PATIENT_BYTE_COUNT = sql`(coalesce(octet_length(notes), 0) + octet_length(allergies::text))`;

const sortKeySchema = z.tuple([z.string().refine((name) => !name.includes("\0")), idSchema]);

export function toPatient(row: PatientRow): Patient {
  return {
    id: row.id,
    professionalId: row.professional_id,
    revision: row.revision,
    name: row.name,
    socialName: row.social_name,
    birthDate: row.birth_date,
    sex: row.sex,
    taxId: row.tax_id,
    email: row.email,
    phone: row.phone,
    guardianName: row.guardian_name,
    guardianRelationship: row.guardian_relationship,
    allergies: row.allergies,
    noKnownAllergies: row.no_known_allergies,
    notes: row.notes,
    archived: row.archived,
    deathDate: row.death_date,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}

function selectPatients({ db, professionalId }: TenantReader): PatientSelect {
  return db.selectFrom("patients").selectAll().where("professional_id", "=", professionalId);
}

async function loadPatient(select: PatientSelect, id: string): Promise<Patient> {
  const row = await select.where("id", "=", id).executeTakeFirst();
  if (!row) throw createNotFoundError("patient");
  return toPatient(row);
}

export function getPatient(tenant: TenantReader, id: string): Promise<Patient> {
  return loadPatient(selectPatients(tenant), id);
}

/**
 * An import and its undo hold this exclusively, since they cannot lock each tax ID. A save of a tax ID
 * shares it. Take it before any patient's lock.
 */
export function lockPatientList(tenant: Tenant, mode: LockMode): Promise<void> {
  return acquireAdvisoryLock(tenant.db, `patients ${tenant.professionalId}`, mode);
}

/** Blocks edits, deletion and other lockers until the transaction ends. Drafts can still be saved. */
export function lockPatient(tenant: Tenant, id: string): Promise<Patient> {
  return loadPatient(selectPatients(tenant).forNoKeyUpdate(), id);
}

/** As `lockPatient`, and also blocks the insertion of rows that reference the patient. */
export function lockPatientForDeletion(tenant: Tenant, id: string): Promise<Patient> {
  return loadPatient(selectPatients(tenant).forUpdate(), id);
}

function selectSearchMatches(tenant: TenantReader, bind: BindValue<SearchValues>): PatientSelect {
  return selectPatients(tenant)
    .where("archived", "=", bind("archived"))
    .where(
      sql<boolean>`(folded_name LIKE ALL (${bind("namePatterns")}) OR tax_id_key LIKE ${bind("taxIdPattern")})`,
    )
    .orderBy("folded_name")
    .orderBy("id")
    .limit(bind("rowCount"));
}

/** The index holds every searched column, so only the rows of the page are read from the table. */
function selectPageRows(tenant: TenantReader, matches: PatientSelect): PageSelect<PatientRow> {
  const rows = selectPatients(tenant).where(
    sql<boolean>`id = any(array${matches.clearSelect().select("id")})`,
  );
  return limitPageBytes(tenant.db, rows, {
    order: sql`folded_name, id`,
    byteCount: PATIENT_BYTE_COUNT,
  });
}

const queryFirstPage = precompileQuery((tenant, bind: BindValue<SearchValues>) =>
  selectPageRows(tenant, selectSearchMatches(tenant, bind)),
);

const queryNextPage = precompileQuery((tenant, bind: BindValue<SearchValues & CursorValues>) => {
  const isAfterCursor = sql<boolean>`(folded_name, id) > (${bind("cursorName")}, ${bind("cursorId")})`;
  return selectPageRows(tenant, selectSearchMatches(tenant, bind).where(isAfterCursor));
});

export async function listPatients(
  tenant: TenantReader,
  query: PatientListQuery,
): Promise<Page<Patient>> {
  const { nameWords, taxIdKey } = parsePatientSearch(query.q);
  const values = {
    archived: query.archived,
    namePatterns: nameWords.map(toContainsPattern),
    taxIdPattern: taxIdKey && toContainsPattern(taxIdKey),
    rowCount: query.limit + 1,
  };
  const cursorKey = decodeCursor(query.cursor, sortKeySchema);
  const rows = cursorKey
    ? await queryNextPage(tenant, { cursorName: cursorKey[0], cursorId: cursorKey[1], ...values })
    : await queryFirstPage(tenant, values);
  return createPage(rows, query.limit, {
    toItem: toPatient,
    getSortKey: (row) => [row.folded_name, row.id],
  });
}

/**
 * True where `name` holds every main word of the row's civil or social name, or the reverse:
 * "José Silva" matches "José da Silva" and "José Carlos Silva".
 */
function buildNameMatchCondition(name: string): RawBuilder<boolean> {
  const words = listMainNameWords(name);
  const storedWords = sql`string_to_array(stored_name, ' ')`;
  return sql<boolean>`EXISTS (
    SELECT FROM unnest(string_to_array(folded_name, ${FOLDED_NAME_SEPARATOR})) AS stored_name
    WHERE ${storedWords} @> ${words} OR ${storedWords} <@ ${[...words, ...NAME_PARTICLES]}
  )`;
}

/** Patients, archived or not, with the same birth date and a matching civil or social name. */
export async function listMatchingPatients(
  tenant: Tenant,
  { name, socialName = null, birthDate }: PatientMatchQuery,
): Promise<Page<Patient>> {
  const rows = await selectPatients(tenant)
    .where("birth_date", "=", birthDate)
    .where((builder) =>
      builder.or(listPatientNames({ name, socialName }).map(buildNameMatchCondition)),
    )
    .orderBy("created_at")
    .limit(MAX_LIST_LENGTH)
    .execute();
  return { items: rows.map(toPatient), nextCursor: null };
}

export async function findPatientByTaxIdKey(
  tenant: Tenant,
  taxIdKey: string,
): Promise<Patient | undefined> {
  const row = await selectPatients(tenant).where("tax_id_key", "=", taxIdKey).executeTakeFirst();
  return row && toPatient(row);
}
