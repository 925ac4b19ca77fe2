import {
  listDifferences,
  type ComparedValue,
  type ValueDifference,
} from "@rubrica/clinical/templates";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { isRequestError } from "../../../api/errors";

const FIRST_REVISION = 1;

type Mutation<Request, Result = unknown> = (request: Request) => { unwrap(): Promise<Result> };

export type RecordType = "template" | "protocol";

export type RecordVersion = { id: string; revision: number };

export type SaveConflict =
  | { type: "deleted" }
  | {
      type: "changed";
      revision: number;
      differences: ValueDifference[];
      openSavedRecord: () => void;
    };

type Options<Fields, Saved> = {
  /** The version that the editor opened. Undefined for a new record. */
  version: RecordVersion | undefined;
  createRecord: Mutation<Fields & { id: string }>;
  updateRecord: Mutation<Fields & RecordVersion>;
  loadRecord: Mutation<string, Saved>;
  listValues: (fields: Fields) => ComparedValue[];
  openRecord: (record: Saved) => void;
};

/** Resolves to null once saved. `overriddenConflict` is one that the professional chose to overwrite. */
type SaveRecord<Fields> = (
  fields: Fields,
  overriddenConflict: SaveConflict | null,
) => Promise<SaveConflict | null>;

function hasErrorCode(error: unknown, code: string): boolean {
  return isRequestError(error) && error.code === code;
}

/** The function updates `version`, or creates one record however often it is called. */
export function useRecordSave<Fields, Saved extends Fields & RecordVersion>(
  options: Options<Fields, Saved>,
): SaveRecord<Fields> {
  const { version, createRecord, updateRecord, loadRecord, listValues, openRecord } = options;
  const [id] = useState(() => version?.id ?? randomUUID());
  const createCount = useRef(0);

  async function sendRecord(fields: Fields, conflict: SaveConflict | null): Promise<void> {
    const isNew = conflict ? conflict.type === "deleted" : !version;
    if (isNew) {
      createCount.current += 1;
      await createRecord({ ...fields, id }).unwrap();
      // An earlier create may have succeeded without a response, and a repeated one changes nothing.
      if (createCount.current === 1) return;
    }
    const baseVersion = conflict?.type === "changed" ? conflict : version;
    await updateRecord({
      ...fields,
      id,
      revision: baseVersion?.revision ?? FIRST_REVISION,
    }).unwrap();
  }

  /** Rethrows `saveError` unless another device changed or deleted the record. */
  async function loadConflict(fields: Fields, saveError: unknown): Promise<SaveConflict> {
    const isStale = hasErrorCode(saveError, "stale_revision");
    // "not_found" may also concern a template that a protocol lists.
    const isPossiblyDeleted = version !== undefined && hasErrorCode(saveError, "not_found");
    if (!isStale && !isPossiblyDeleted) throw saveError;

    let savedRecord: Saved;
    try {
      savedRecord = await loadRecord(id).unwrap();
    } catch (error) {
      if (hasErrorCode(error, "not_found")) return { type: "deleted" };
      throw error;
    }
    if (!isStale) throw saveError;
    return {
      type: "changed",
      revision: savedRecord.revision,
      differences: listDifferences(listValues(savedRecord), listValues(fields)),
      openSavedRecord: () => openRecord(savedRecord),
    };
  }

  return async (fields, overriddenConflict) => {
    try {
      await sendRecord(fields, overriddenConflict);
      return null;
    } catch (error) {
      return loadConflict(fields, error);
    }
  };
}
