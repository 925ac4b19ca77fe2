import { idSchema, joinParts } from "@rubrica/clinical/common";

function listStrings(value: unknown): string[] {
  if (typeof value === "string") return [value];
  return typeof value === "object" && value !== null
    ? Object.values(value).flatMap(listStrings)
    : [];
}

/** Every distinct string in a record of unknown shape, except its ids. */
export function recoverText(value: unknown): string {
  const texts = listStrings(value).filter((text) => !idSchema.safeParse(text).success);
  return joinParts([...new Set(texts)], "\n");
}
