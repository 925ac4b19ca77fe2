import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { useAppDispatch } from "../../../store/hooks";
import type { PatientItem } from "../../../store/outboxItems";
import { writeItem } from "../../../store/writeItem";
import type { MainNavigation } from "../../../types/navigation";
import { POSSIBLE_DUPLICATE_CODE } from "../kinds/patient";

type Props = { item: PatientItem; existingId: string };

export function DuplicatePatientActions({ item, existingId }: Props): ReactElement {
  const { t } = useTranslation("sync");
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();

  function keepPatient(): void {
    dispatch(writeItem({ ...item, content: { ...item.content, needsDuplicateCheck: false } }));
  }

  // Only a record that the server has can be merged.
  const canMerge = item.baseRevision !== null;
  return (
    <>
      {canMerge && (
        <Button
          label={t("itemCard.merge")}
          onPress={() =>
            navigation.navigate("MergePatients", { keptId: existingId, duplicateId: item.id })
          }
        />
      )}
      <Button
        variant={canMerge ? "outlined" : "solid"}
        label={t("itemCard.moveToExisting")}
        onPress={() => navigation.navigate("ComparePatients", { itemId: item.id, existingId })}
      />
      {item.rejection?.code === POSSIBLE_DUPLICATE_CODE && (
        <Button variant="outlined" label={t("itemCard.keepAsDifferent")} onPress={keepPatient} />
      )}
    </>
  );
}
