import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

type Mutation<Fields> = (request: Fields & { id: string }) => { unwrap(): Promise<unknown> };

/** Returns a function that updates `existingId`, or creates one record however often it is called. */
export function useRecordSave<Fields>(
  existingId: string | undefined,
  createRecord: Mutation<Fields>,
  updateRecord: Mutation<Fields>,
): (fields: Fields) => Promise<void> {
  const [newId] = useState(randomUUID);
  const attemptCount = useRef(0);

  return async (fields) => {
    const request = { ...fields, id: existingId ?? newId };
    attemptCount.current += 1;
    if (!existingId) await createRecord(request).unwrap();
    // An earlier create may have succeeded without a response, and a repeated one changes nothing.
    if (existingId || attemptCount.current > 1) await updateRecord(request).unwrap();
  };
}
