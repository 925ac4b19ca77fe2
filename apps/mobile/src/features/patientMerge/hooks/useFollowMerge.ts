import { useNavigation } from "@react-navigation/native";
import { getDisplayName } from "@rubrica/clinical/patients";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/Toast";
import { baseApi } from "../../../store/baseApi";
import { useHistoryQueryState } from "../../../store/historyQuery";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectCurrentPatientId } from "../../../store/mergedPatients";
import type { MainScreenProps } from "../../../types/navigation";
import { MERGED_PATIENTS_TAG } from "../api";

/** Turns the screen of a merged duplicate into that of the kept record, which the server answers with. */
export function useFollowMerge(patientId: string): void {
  const { t } = useTranslation("patientMerge");
  const navigation = useNavigation<MainScreenProps<"PatientDetail">["navigation"]>();
  const dispatch = useAppDispatch();
  const [openedAt] = useState(Date.now);
  const expectedId = useAppSelector((state) => selectCurrentPatientId(state, patientId));
  const page = useHistoryQueryState({ patientId }).currentData?.pages[0];
  // An earlier reply may date from a merge that has been undone.
  const loadedPatient = page && page.loadedAt >= openedAt ? page.overview?.patient : undefined;

  const followMerge = useEffectEvent(() => {
    if (!loadedPatient) return;
    if (loadedPatient.id !== expectedId)
      dispatch(baseApi.util.invalidateTags([MERGED_PATIENTS_TAG]));
    if (loadedPatient.id === patientId) return;
    navigation.setParams({ patientId: loadedPatient.id });
    showToast(t("followed", { name: getDisplayName(loadedPatient) }));
  });
  useEffect(() => followMerge(), [loadedPatient?.id]);
}
