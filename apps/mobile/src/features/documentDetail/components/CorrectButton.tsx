import { useNavigation } from "@react-navigation/native";
import { createReplacementBody, type ClinicalDocument } from "@rubrica/clinical/documents";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import type { MainNavigation } from "../../../types/navigation";
import { usePatientDrafts } from "../../documents/hooks/usePatientDrafts";

type Props = { document: ClinicalDocument };

/** Reopens the draft that already corrects `document`, or starts one. */
export function CorrectButton({ document }: Props): ReactElement {
  const { t } = useTranslation("documentDetail");
  const navigation = useNavigation<MainNavigation>();
  const { drafts, query } = usePatientDrafts(document.patientId, undefined);
  const correction = drafts?.find(({ replacesId }) => replacesId === document.id);
  const isSearching = !correction && Boolean(query.isFetching);
  const [pressCount, setPressCount] = useState(0);
  const handledPressCount = useRef(0);

  const openCorrection = useEffectEvent(() => {
    if (correction) return navigation.push("DocumentWizard", { draftId: correction.id });
    navigation.push("DocumentWizard", {
      patientId: document.patientId,
      replacesId: document.id,
      initialBody: createReplacementBody(document),
    });
  });
  // A press waits for the drafts, or it could start a second correction.
  useEffect(() => {
    if (isSearching || handledPressCount.current === pressCount) return;
    handledPressCount.current = pressCount;
    if (navigation.isFocused()) openCorrection();
  }, [isSearching, pressCount, navigation]);

  return (
    <Button
      compact
      variant="outlined"
      icon="create-outline"
      label={t("statusBar.correct")}
      isLoading={isSearching && pressCount > 0}
      onPress={() => setPressCount(pressCount + 1)}
    />
  );
}
