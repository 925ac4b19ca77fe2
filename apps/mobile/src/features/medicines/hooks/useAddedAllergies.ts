import { addTypedAllergies, findAllergyChange, type Patient } from "@rubrica/clinical/patients";
import { useState } from "react";
import { useAllergyEdit } from "./useAllergyEdit";

/**
 * Returns a function that saves the allergies typed with a reaction, and resolves to the new tags.
 * They replace the tags that an earlier submit of the same form added.
 */
export function useAddedAllergies(patient: Patient): (typedText: string) => Promise<string[]> {
  const saveAllergies = useAllergyEdit();
  const [savedTags, setSavedTags] = useState<string[]>([]);

  return async (typedText) => {
    const allergies = patient.allergies.filter((tag) => !savedTags.includes(tag));
    const before = { ...patient, allergies };
    const after = addTypedAllergies(before, typedText);
    const addedTags = findAllergyChange(before, after)?.added ?? [];
    if (findAllergyChange(patient, after)) await saveAllergies(patient, after.allergies);
    setSavedTags(addedTags);
    return addedTags;
  };
}
