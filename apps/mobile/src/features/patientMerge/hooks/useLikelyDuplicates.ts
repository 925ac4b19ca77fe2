import { listMainNameWords, type Patient } from "@rubrica/clinical/patients";
import { useListPatientsInfiniteQuery } from "../../patients/api";
import { useListMatchingPatientsQuery } from "../api";

const MAX_NAMESAKE_COUNT = 3;

function hasSameEnds(words: string[], otherWords: string[]): boolean {
  return words[0] === otherWords[0] && words.at(-1) === otherWords.at(-1);
}

/** Records with a matching name and the same birth date, then namesakes, whose date may be mistyped. */
export function useLikelyDuplicates({ id, name, socialName, birthDate }: Patient): Patient[] {
  const words = listMainNameWords(name);
  const matches = useListMatchingPatientsQuery({ name, socialName, birthDate }).currentData;
  const search = { q: `${words[0]} ${words.at(-1)}`, archived: false };
  const searchResults = useListPatientsInfiniteQuery(search).currentData?.pages[0];

  const matchingPatients = matches?.items.filter((other) => other.id !== id) ?? [];
  const listedIds = [id, ...matchingPatients.map((other) => other.id)];
  const namesakes = (searchResults?.items ?? []).filter(
    (other) => !listedIds.includes(other.id) && hasSameEnds(words, listMainNameWords(other.name)),
  );
  return [...matchingPatients, ...namesakes.slice(0, MAX_NAMESAKE_COUNT)];
}
