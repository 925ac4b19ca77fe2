import {
  findMeasurementCode,
  formatMeasurementName,
  getSeriesKey,
  searchMeasurements,
  validateMeasurement,
  type LatestValue,
  type Measurement,
} from "@rubrica/clinical/measurements";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Chip } from "../../../components/buttons/Chip";
import { IconButton } from "../../../components/buttons/IconButton";
import { TextField } from "../../../components/fields/TextField";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { CustomMeasurementFields } from "./CustomMeasurementFields";

const MAX_SUGGESTION_COUNT = 6;

type Props = {
  latestValues: LatestValue[];
  /** The series that already have a field. Only a search offers them. */
  shownKeys: string[];
  onSelect: (measurement: Measurement) => void;
  onClose: () => void;
};

export function MeasurementSearch({
  latestValues,
  shownKeys,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation("measurements");
  const language = useLanguage();
  const [searchText, setSearchText] = useState("");
  const [isNaming, setIsNaming] = useState(false);
  if (isNaming) {
    return <CustomMeasurementFields initialName={searchText} onAdd={onSelect} onCancel={onClose} />;
  }

  const suggestions = searchMeasurements(searchText, latestValues)
    .filter((measurement) => searchText !== "" || !shownKeys.includes(getSeriesKey(measurement)))
    .slice(0, MAX_SUGGESTION_COUNT);
  const namedCode = findMeasurementCode(searchText);
  // BMI and eGFR have no field, and the hint says why.
  const hint = namedCode && validateMeasurement({ code: namedCode }).code?.[language];

  return (
    <>
      <TextField
        autoFocus
        hideLabel
        icon="search-outline"
        label={t("search.label")}
        placeholder={t("search.label")}
        hint={hint}
        autoComplete="off"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
        trailing={
          <IconButton icon="close" tone="neutral" label={t("search.close")} onPress={onClose} />
        }
      />
      <Row wrap role="group" aria-label={t("search.suggestions")}>
        {suggestions.map((measurement) => (
          <Chip
            key={getSeriesKey(measurement)}
            label={
              measurement.isCustom
                ? `${measurement.code} (${measurement.unit})`
                : formatMeasurementName(measurement, language)
            }
            onPress={() => onSelect(measurement)}
          />
        ))}
        <Button
          compact
          variant="link"
          icon="create-outline"
          label={t("search.custom")}
          onPress={() => setIsNaming(true)}
        />
      </Row>
    </>
  );
}
