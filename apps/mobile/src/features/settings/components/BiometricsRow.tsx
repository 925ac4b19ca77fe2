import { useState, type ReactElement } from "react";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Sheet } from "../../../components/sheets/Sheet";
import { useProfessional } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { PinPad } from "../../signing/components/PinPad";
import { useBiometrics } from "../../signing/hooks/useBiometrics";
import { SwitchRow } from "./SwitchRow";

export function BiometricsRow(): ReactElement {
  const { hasPin } = useProfessional();
  const { status, enableBiometrics, disableBiometrics } = useBiometrics();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const enrolment = useRetryableTask(async (pin: string) => {
    await enableBiometrics(pin);
    setIsPinSheetOpen(false);
  });

  function getSubtitle(): string {
    if (status === "unavailable") return "Not set up on this phone";
    return hasPin ? "Unlock and sign without the PIN" : "Set a PIN first";
  }

  return (
    <>
      <SwitchRow
        title="Biometrics"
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
          title="Turn on biometrics"
          subtitle="Any fingerprint or face on this phone can then sign in your name. Enter your PIN."
          onClose={() => setIsPinSheetOpen(false)}
        >
          <RequestErrorCard error={enrolment.error} onRetry={enrolment.retryTask} />
          <PinPad isBusy={enrolment.isRunning} onComplete={enrolment.runTask} />
        </Sheet>
      )}
    </>
  );
}
