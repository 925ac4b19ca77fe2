import { foldText } from "@rubrica/clinical/common";
import type { SuggestionGroup } from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { Chip } from "../../../components/buttons/Chip";
import { ChipScroller } from "../../../components/buttons/ChipScroller";
import { useGetSuggestionsQuery } from "../../suggestions/api";

const MAX_CHIP_COUNT = 12;

type Props = {
  /** The text typed so far, which narrows the chips. */
  text: string;
  group?: SuggestionGroup;
  /** Offered after the professional's own earlier values. */
  presets?: readonly string[];
  onSelect: (value: string) => void;
};

export function SuggestionChips({
  text,
  group,
  presets = [],
  onSelect,
}: Props): ReactElement | null {
  const { currentData } = useGetSuggestionsQuery(undefined, { skip: !group });
  const earlierValues = (group && currentData?.values[group]) ?? [];
  const earlierKeys = earlierValues.map(foldText);
  const searchKey = foldText(text);
  const values = [
    ...earlierValues,
    ...presets.filter((value) => !earlierKeys.includes(foldText(value))),
  ]
    .filter((value) => foldText(value).includes(searchKey) && value !== text.trim())
    .slice(0, MAX_CHIP_COUNT);
  if (values.length === 0) return null;

  return (
    <ChipScroller>
      {values.map((value) => (
        <Chip key={value} label={value} onPress={() => onSelect(value)} />
      ))}
    </ChipScroller>
  );
}
