import { joinParts, type Language } from "../common";
import { formatFrequency, isAsNeeded, type PrescriptionItem } from "../documents";
import { normalizeFrequency, normalizeSpelling } from "./regimenSpelling";

const MAX_LISTED_DOSE_COUNT = 4;

/** "2×/d" or "8/8 h". Any other frequency stays as it was typed. */
function abbreviateFrequency(item: PrescriptionItem, language: Language): string {
  const key = normalizeFrequency(item.frequency);
  const abbreviation = key.replace(/^(\d+) x day$/, "$1×/d").replace(/^every (\d+) h$/, "$1/$1 h");
  const frequency = abbreviation === key ? item.frequency : abbreviation;
  return formatFrequency({ frequency, asNeeded: isAsNeeded(item) }, language);
}

/** For each of one medicine's `items`: its strength, with its dose and frequency if those vary. */
export function listDoseLabels(items: PrescriptionItem[], language: Language): string[] {
  const frequencies = items.map((item) => abbreviateFrequency(item, language));
  const hasSeveralFrequencies = new Set(frequencies).size > 1;
  const hasSeveralDoses = new Set(items.map(({ dose }) => normalizeSpelling(dose))).size > 1;
  return items.map(({ strength, dose }, index) =>
    joinParts(
      [
        strength,
        (hasSeveralDoses || !strength) && dose,
        hasSeveralFrequencies && frequencies[index],
      ],
      ", ",
    ),
  );
}

/** "50 mg → 100 mg". A long sequence keeps its latest doses. */
export function formatDoseSequence(labels: string[]): string {
  const doses = labels.filter(Boolean).filter((label, index, all) => label !== all[index - 1]);
  const ellipsis = doses.length > MAX_LISTED_DOSE_COUNT && "…";
  return joinParts([ellipsis, ...doses.slice(-MAX_LISTED_DOSE_COUNT)], " → ");
}
