import type { Condition } from "@rubrica/clinical/conditions";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/buttons/IconButton";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useAppDispatch } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { removeCondition } from "../removeCondition";

type Props = { condition: Condition; patientName: string; onRemoved: () => void };

export function RemoveConditionButton({ condition, patientName, onRemoved }: Props): ReactElement {
  const { t } = useTranslation(["conditions", "common"]);
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useRetryableTask(async (removedCondition: Condition) => {
    await dispatch(removeCondition(removedCondition, patientName));
    setIsConfirming(false);
    onRemoved();
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t("removal.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("removal.title", { name: condition.name })}
          message={t("removal.message")}
          confirmLabel={t("common:actions.remove")}
          cancelLabel={t("common:actions.keep")}
          isLoading={removal.isRunning}
          error={removal.error}
          onConfirm={() => void removal.runTask(condition)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
