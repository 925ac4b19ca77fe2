/** The four digits of an answer, as people type them. Null for anything else. */
export function parseAnswer(typedAnswer: string): string | null {
  const answer = typedAnswer.normalize("NFKC").replace(/[\s.-]/g, "");
  return /^\d{4}$/.test(answer) ? answer : null;
}
