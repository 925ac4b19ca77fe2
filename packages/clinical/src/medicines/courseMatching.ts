import type { MedicineKeys } from "./medicineKeys";

/** The route of one row of the list. `isStated` is false while all its courses leave it blank. */
export type RowRoute = { key: string; isStated: boolean };

/** What the replay and the editor's questions both know about a running course. */
export type MatchCandidate = {
  keys: MedicineKeys;
  rowRoute: RowRoute;
  /** True for a taper whose last step has not begun. No item repeats it. */
  hasStepsLeft: boolean;
};

type NewCourse = Pick<MatchCandidate, "keys" | "hasStepsLeft">;

/** A blank route matches any route that its form allows. */
export function isRouteMatch(first: MedicineKeys, second: MedicineKeys): boolean {
  if (first.route === second.route) return true;
  if (first.isRouteStated && second.isRouteStated) return false;
  if (!first.routeKind || !second.routeKind) return true;
  return first.routeKind === second.routeKind || (first.form !== "" && first.form === second.form);
}

/** The `running` courses of the one row that an item with `keys` belongs to. */
export function selectSameRow<Candidate extends MatchCandidate>(
  running: Candidate[],
  keys: MedicineKeys,
): Candidate[] {
  const hasSameRoute = ({ rowRoute }: Candidate): boolean => rowRoute.key === keys.route;
  const matches = running.filter((candidate) =>
    candidate.rowRoute.isStated && keys.isRouteStated
      ? hasSameRoute(candidate)
      : isRouteMatch(candidate.keys, keys),
  );
  const sameRegimen = matches.filter((candidate) => candidate.keys.regimen === keys.regimen);
  const bestMatches = sameRegimen.length > 0 ? sameRegimen : matches;
  const bestMatch = bestMatches.find(hasSameRoute) ?? bestMatches[0];
  return running.filter(({ rowRoute }) => rowRoute.key === bestMatch?.rowRoute.key);
}

export function hasSameRegimen(first: NewCourse, second: NewCourse): boolean {
  return !first.hasStepsLeft && !second.hasStepsLeft && first.keys.regimen === second.keys.regimen;
}

export function isExactRepeat(first: NewCourse, second: NewCourse): boolean {
  return hasSameRegimen(first, second) && first.keys.instructions === second.keys.instructions;
}

/** The courses with the regimen of `course`; among several, those with its instructions too. */
export function selectRepeated<Candidate extends MatchCandidate>(
  sameRow: Candidate[],
  course: NewCourse,
): Candidate[] {
  const exactRepeats = sameRow.filter((candidate) => isExactRepeat(candidate, course));
  if (exactRepeats.length > 0) return exactRepeats;
  return sameRow.filter((candidate) => hasSameRegimen(candidate, course));
}
