import { foldText, memoizeByKey } from "../common";
import { getIngredientKey, isAsNeeded, type PrescriptionItem } from "../documents";
import { normalizeRoute } from "../drugs";
import { normalizeFrequency, normalizeInstructions, normalizeSpelling } from "./regimenSpelling";

/** Comparison keys of an item, equal for other spellings of the same thing. */
export type MedicineKeys = {
  ingredients: string;
  /** A blank route gives "oral", or an empty string when the form suggests otherwise. */
  route: string;
  isRouteStated: boolean;
  /** The kind of route, as stated or as the form requires. Null when it could be any. */
  routeKind: string | null;
  form: string;
  /** Strength, form and modified release. */
  product: string;
  /** Product, dose, frequency and "as needed". */
  regimen: string;
  instructions: string;
};

const STRENGTH_IN_NAME = /\b\d+(?:[.,]\d+)? ?(?:(?:mg|mcg|μg|g|ml|ui|iu)\b|%)?/g;
const MODIFIED_RELEASE = /\b(xr|er|sr|cr|xl|mr|lp|retard|prolongada|extended|prolonged)\b/;
const ORAL_FORM = /\b(tab|cap|comp|cp\b|pill|dragea|syrup|xarope|suspens|oral)/;
const INJECTED_ROUTES = ["subcutaneous", "intramuscular", "intravenous"];

const FORM_PATTERNS_BY_ROUTE_KIND = Object.entries({
  ophthalmic: /\b(eye|colirio|ophthalmic|oftalmic[ao])\b/,
  otic: /\b(ear|otic|otologic[ao])\b/,
  nasal: /\bnasal\b/,
  vaginal: /\b(vaginal|ovulo|pessary)\b/,
  rectal: /\b(suppository|supositorio|enema)\b/,
  oromucosal: /\b(mouthwash|enxaguante)\b/,
  inhaled: /\b(inhaler|inalador)\b/,
  transdermal: /\b(patch|adesivo)\b/,
  injected: /\b(injection|injetavel|ampola|ampoule)\b/,
  oral: ORAL_FORM,
  topical: /\b(cream|creme|ointment|pomada|gel|emulgel|lotion|locao|shampoo|xampu)\b/,
});

function getRouteKind({ route, form, drugName }: PrescriptionItem): string | null {
  if (route) {
    const routeKey = normalizeRoute(route);
    return INJECTED_ROUTES.includes(routeKey) ? "injected" : routeKey;
  }
  // The name's first word is the drug, and "captopril" is no capsule.
  const formText = foldText(form || drugName.replace(/^\S+/, ""));
  return FORM_PATTERNS_BY_ROUTE_KIND.find(([, pattern]) => pattern.test(formText))?.[0] ?? null;
}

/** Differs between names of one drug that state another strength or release, such as "Metformin XR". */
export function getNameVariantKey(drugName: string): string {
  const foldedName = foldText(drugName);
  const strength = (foldedName.match(STRENGTH_IN_NAME) ?? []).join("+");
  return [normalizeSpelling(strength), MODIFIED_RELEASE.test(foldedName)].join("|");
}

function computeMedicineKeys(item: PrescriptionItem): MedicineKeys {
  const foldedName = foldText(item.drugName);
  const strength = item.strength || (foldedName.match(STRENGTH_IN_NAME) ?? []).join("+");
  const form = normalizeSpelling(item.form);
  const product = [normalizeSpelling(strength), form, MODIFIED_RELEASE.test(foldedName)].join("|");
  const dosage = [normalizeSpelling(item.dose), normalizeFrequency(item.frequency)];
  const hasRoute = item.route !== "" || form === "" || ORAL_FORM.test(foldText(item.form));
  return {
    ingredients: getIngredientKey(item),
    route: hasRoute ? normalizeRoute(item.route) : "",
    isRouteStated: item.route !== "",
    routeKind: getRouteKind(item),
    form,
    product,
    regimen: [product, ...dosage, isAsNeeded(item)].join("|"),
    instructions: normalizeInstructions(item.instructions),
  };
}

/** Memoised, since renewals repeat the same text. */
export const getMedicineKeys = memoizeByKey(computeMedicineKeys, (item) => {
  const { drugName, strength, form, route, dose, frequency, asNeeded, instructions } = item;
  return [drugName, strength, form, route, dose, frequency, asNeeded, instructions].join("\0");
});
