import type { Localized } from "../common";

/** One line of the patient's medicines that a letter can print. */
export type LetterMedicine = {
  /** What a tick stores. It is the same in either language, and after a renewal or correction. */
  id: string;
  /** "Losartan 50 mg" */
  name: string;
  /** The whole regimen, in the document's language. */
  line: string;
  /** From a prescription that is not signed yet. Only an editor lists such a line. */
  isDraft: boolean;
  /** The course to ask "Still taking?" about, if an answer is due. */
  unconfirmedCourseId: string | null;
  /** What else selects this line: a course's id, or its line in either language. */
  aliases: string[];
  /** The first release's wording of each of its courses, which stored letters hold as ticks. */
  firstReleaseLines: (Localized & { isCurrent: boolean })[];
};
