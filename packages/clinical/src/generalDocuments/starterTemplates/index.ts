import { DENTAL_STARTERS } from "./dentalStarters";
import { GENERAL_STARTERS } from "./generalStarters";

export * from "./blankNames";

export const STARTER_TEMPLATES = [...DENTAL_STARTERS, ...GENERAL_STARTERS];
