import type { DrugFacts } from "@rubrica/clinical/drugs";
import type { DrugFactsSource } from "../apps/server/src/pubChem/drugFactsSource";

const COMPOUNDS: (DrugFacts & { synonyms: string[] })[] = [
  {
    synonyms: ["aspirin", "acetylsalicylic acid", "acylpyrin"],
    cid: 2244,
    formula: "C9H8O4",
    weight: "180.16",
    iupacName: "2-acetyloxybenzoic acid",
  },
  {
    synonyms: ["acetaminophen", "paracetamol", "datril"],
    cid: 1983,
    formula: "C8H9NO2",
    weight: "151.16",
    iupacName: "N-(4-hydroxyphenyl)acetamide",
  },
  {
    synonyms: ["ibuprofen", "nuprin"],
    cid: 3672,
    formula: "C13H18O2",
    weight: "206.28",
    iupacName: "2-[4-(2-methylpropyl)phenyl]propanoic acid",
  },
  {
    synonyms: ["warfarin", "coumafene"],
    cid: 54678486,
    formula: "C19H16O4",
    weight: "308.3",
    iupacName: "4-hydroxy-3-(3-oxo-1-phenylbutyl)chromen-2-one",
  },
  {
    synonyms: ["amoxicillin", "clamoxyl"],
    cid: 33613,
    formula: "C16H19N3O5S",
    weight: "365.4",
    iupacName:
      "(2S,5R,6R)-6-[[(2R)-2-amino-2-(4-hydroxyphenyl)acetyl]amino]-3,3-dimethyl-7-oxo-4-thia-1-azabicyclo[3.2.0]heptane-2-carboxylic acid",
  },
];

function findCompound(drugName: string): (typeof COMPOUNDS)[number] | undefined {
  return COMPOUNDS.find(({ synonyms }) => synonyms.includes(drugName));
}

/** Stands in for PubChem with five compounds. Any other name has no facts. */
export const recordedDrugFacts: DrugFactsSource = {
  async fetchFacts(drugName) {
    const compound = findCompound(drugName);
    if (!compound) return null;
    const { synonyms, ...facts } = compound;
    return facts;
  },
  fetchSynonyms: async (drugName) => findCompound(drugName)?.synonyms ?? null,
};
