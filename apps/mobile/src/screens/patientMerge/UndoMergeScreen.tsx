import type { SigningCredential } from "@rubrica/clinical/accounts";
import { mergeSideSchema, type MergeUndo } from "@rubrica/clinical/patientMerge";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { AlertCard } from "../../components/feedback/AlertCard";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { useGetUndoPreviewQuery } from "../../features/patientMerge/api";
import { LaterEntriesCard } from "../../features/patientMerge/components/LaterEntriesCard";
import { UndoPreview } from "../../features/patientMerge/components/UndoPreview";
import { undoMerge } from "../../features/patientMerge/mergeThunks";
import { PatientRow } from "../../features/patients/components/PatientRow";
import { SigningSheet } from "../../features/signing/components/SigningSheet";
import { useAppDispatch } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function UndoMergeScreen({ navigation, route }: MainScreenProps<"UndoMerge">): ReactElement {
  const { t } = useTranslation(["patientMerge", "common"]);
  const dispatch = useAppDispatch();
  const query = useGetUndoPreviewQuery(route.params);
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  const [result, setResult] = useState<MergeUndo | null>(null);
  const preview = query.currentData;
  const header = <ScreenHeader title={t("undo.title")} />;

  async function submitUndo(credential: SigningCredential): Promise<void> {
    setResult(await dispatch(undoMerge(route.params, credential)));
  }

  if (result) {
    const leaveUndo = (): void => navigation.popTo("PatientDetail", { patientId: result.kept.id });
    return (
      <Screen
        key="result"
        header={header}
        footer={<Button label={t("common:actions.done")} onPress={leaveUndo} />}
      >
        <AlertCard tone="success" title={t("undo.done")} />
        {mergeSideSchema.options.map((side) => (
          <Fragment key={side}>
            <AppText variant="overline" role="heading">
              {t(`side.${side}`)}
            </AppText>
            <PatientRow
              patient={result[side]}
              onPress={() => navigation.push("PatientDetail", { patientId: result[side].id })}
            />
          </Fragment>
        ))}
        <LaterEntriesCard undo={result} />
      </Screen>
    );
  }

  if (!preview) {
    return (
      <Screen header={header}>
        <LoadStateCard subject={t("compare.subject")} query={query} />
      </Screen>
    );
  }

  const footer = (
    <Button
      label={t("undo.title")}
      disabled={preview.refusal !== null}
      onPress={() => setIsAskingForPin(true)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <UndoPreview undo={preview} />
      {isAskingForPin && (
        <SigningSheet
          title={t("undo.title")}
          onSign={submitUndo}
          onClose={() => setIsAskingForPin(false)}
        />
      )}
    </Screen>
  );
}
