import { foldText, memoizeByText } from "../common";
import { splitCommaList } from "./drugList";

const ROUTE_SYNONYMS = {
  oral: "orally, by mouth, mouth, po, vo, per os, boca, pela boca",
  sublingual: "sl, under the tongue",
  topical: "topica, topico, skin, cutaneous, cutanea, dermatologica, dermatologico, externo",
  transdermal: "transdermica, transdermico",
  oromucosal: "buccal, bucal, bochecho, mouth rinse, mouthwash",
  inhaled: "inhalation, inalatoria, inalatorio, inalacao, nebulised, nebulized, nebulizacao",
  nasal: "intranasal",
  ophthalmic: "eye, eyes, ocular, oftalmica, oftalmico",
  otic: "ear, ears, auricular, otologica, otologico",
  rectal: "retal, pr",
  vaginal: "intravaginal, pv",
  subcutaneous: "sc, subcut, sq, subcutanea, subcutaneo",
  intramuscular: "im",
  intravenous: "iv, ev, intravenosa, intravenoso, endovenosa, endovenoso",
};

const ROUTES_BY_SYNONYM = new Map(
  Object.entries(ROUTE_SYNONYMS).flatMap(([route, synonyms]) =>
    splitCommaList(synonyms).map((synonym) => [synonym, route]),
  ),
);

/** Comparison key: "V.O.", "via oral" and "by mouth" give "oral", as does blank text. */
export const normalizeRoute = memoizeByText((text): string => {
  const key = foldText(text)
    .replace(/\./g, "")
    .replace(/^(por via|via|uso) | (route|use)$/g, "");
  if (key === "") return "oral";
  return ROUTES_BY_SYNONYM.get(key) ?? key;
});
