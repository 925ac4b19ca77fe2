import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ToothChart } from "../../../components/clinical/ToothChart";
import { Sheet } from "../../../components/sheets/Sheet";
import { useAppDispatch } from "../../../store/hooks";
import { markTeeth } from "../saveDentalWork";

type Props = { patient: Patient; missingTeeth: string[]; onClose: () => void };

export function MissingTeethSheet({ patient, missingTeeth, onClose }: Props): ReactElement {
  const { t } = useTranslation(["dentistry", "common"]);
  const dispatch = useAppDispatch();
  // Only what changed here is saved, so a mark that another phone makes meanwhile stands.
  const [initialTeeth] = useState(missingTeeth);
  const [selectedTeeth, setSelectedTeeth] = useState(missingTeeth);

  function saveChanges(): void {
    const addedTeeth = selectedTeeth.filter((tooth) => !initialTeeth.includes(tooth));
    const removedTeeth = initialTeeth.filter((tooth) => !selectedTeeth.includes(tooth));
    dispatch(markTeeth(patient, addedTeeth, true));
    dispatch(markTeeth(patient, removedTeeth, false));
    onClose();
  }

  return (
    <Sheet
      title={t("chart.missingTeeth")}
      subtitle={selectedTeeth.join(", ") || t("common:teeth.orientation")}
      onClose={onClose}
    >
      <ToothChart selectedTeeth={selectedTeeth} onChange={setSelectedTeeth}>
        <Button label={t("common:actions.save")} onPress={saveChanges} />
      </ToothChart>
    </Sheet>
  );
}
