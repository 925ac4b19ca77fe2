import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Sheet } from "../../../components/sheets/Sheet";
import { useProfessional } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { PinPad } from "../../signing/components/PinPad";
import { useBiometrics } from "../../signing/hooks/useBiometrics";
import { SwitchRow } from "./SwitchRow";

export function BiometricsRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { hasPin } = useProfessional();
  const { status, enableBiometrics, disableBiometrics } = useBiometrics();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const enrolment = useRetryableTask(async (pin: string) => {
    await enableBiometrics(pin);
    setIsPinSheetOpen(false);
  });

  function getSubtitle(): string {
    if (status === "unavailable") return t("biometrics.unavailable");
    return hasPin ? t("biometrics.hint") : t("biometrics.needsPin");
  }

  return (
    <>
      <SwitchRow
        title={t("biometrics.title")}
        subtitle={getSubtitle()}
        icon="finger-print"
        tone="success"
        isOn={status === "enabled"}
        disabled={status === "unavailable" || !hasPin}
        onChange={(isOn) => (isOn ? setIsPinSheetOpen(true) : void disableBiometrics("declined"))}
      />
      {isPinSheetOpen && (
        <Sheet
          disableContentDrag
          title={t("biometrics.sheetTitle")}
          subtitle={t("biometrics.sheetSubtitle")}
          onClose={() => setIsPinSheetOpen(false)}
        >
          <RequestErrorCard error={enrolment.error} onRetry={enrolment.retryTask} />
          <PinPad isBusy={enrolment.isRunning} onComplete={enrolment.runTask} />
        </Sheet>
      )}
    </>
  );
}
