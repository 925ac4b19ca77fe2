import type { Localized } from "../common";

/** What a typed number must satisfy. */
export type ValueRules = {
  /** Every value is stored in this unit. Empty for a ratio. */
  unit: string;
  /** Other accepted units, each with the power of ten that converts it to `unit`. */
  unitExponents?: Record<string, number>;
  /** Also tried for a number in `unit`, or with none. It must convert no number that is itself in `range`. */
  impliedExponent?: number;
  /** What is physically possible, with room for extreme cases. It is not a reference range. */
  range: readonly [min: number, max: number];
  /** A number outside this needs its unit, because it is more often an SI value than an extreme. */
  unitlessRange?: readonly [min: number, max: number];
  /** True accepts zero, although `range` starts above it. */
  allowsZero?: boolean;
  isInteger?: boolean;
};

export type MeasurementDefinition = ValueRules & {
  /** FHIR's observation category. */
  category: "vital-signs" | "laboratory" | "survey";
  name: Localized;
  /** For a tile or a chip. Defaults to `name`. */
  shortName?: Localized;
  /** What a search finds it by, besides its names. */
  searchTerms?: string;
  /** Defaults to `unit`. */
  portugueseUnit?: string;
  /** Decimals that are shown even when they are zeros. */
  minDecimalCount?: number;
  /** True for a value that is calculated from others, and never typed. */
  isDerived?: boolean;
  loincCode: string;
  ucumCode: string;
};
