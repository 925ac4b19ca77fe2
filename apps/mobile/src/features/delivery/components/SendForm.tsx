import { useNavigation } from "@react-navigation/native";
import {
  channelSchema,
  getDefaultChannels,
  getNextLastChannels,
  resolveChannelTarget,
  type Channel,
} from "@rubrica/clinical/deliveries";
import { getDisplayName } from "@rubrica/clinical/patients";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { IconButton } from "../../../components/buttons/IconButton";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Screen } from "../../../components/layout/Screen";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import {
  useAppDispatch,
  useAppSelector,
  useIsOffline,
  useProfessional,
} from "../../../store/hooks";
import { useUnsyncedItems } from "../../../store/outboxHooks";
import { updatePreferences } from "../../../store/preferencesSlice";
import type { MainNavigation } from "../../../types/navigation";
import { DeathNotice } from "../../patients/components/DeathNotice";
import { StalePatientNotice } from "../../patients/components/StalePatientNotice";
import { usePatient } from "../../patients/hooks/usePatient";
import { useReplacesSentDocument } from "../hooks/useReplacesSentDocument";
import { useSendDocuments } from "../hooks/useSendDocuments";
import { useShareLink } from "../hooks/useShareLink";
import { ChannelOption } from "./ChannelOption";
import { ShareLinkCard } from "./ShareLinkCard";

type Props = {
  header: ReactNode;
  documentIds: string[];
  patientId: string;
  /** Preselected in place of the last choice. */
  preferredChannels?: Channel[];
  /** Offers "Don't send". */
  isOptional?: boolean;
  onDone: () => void;
  /** Shown below the channels. */
  children?: ReactNode;
};

/** A whole screen, so that its actions stay in the footer. */
export function SendForm({
  header,
  documentIds,
  patientId,
  preferredChannels,
  isOptional = false,
  onDone,
  children,
}: Props): ReactElement {
  const { t } = useTranslation("delivery");
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const { smsAvailable } = useProfessional();
  const isOffline = useIsOffline();
  const lastChannels = useAppSelector((state) => state.preferences.lastChannels);
  const { patient, query } = usePatient(patientId);
  // Until an edit syncs, the server would send to the old contact and not to the one shown.
  const isPatientUnsynced = useUnsyncedItems("patient").some(({ id }) => id === patientId);
  const { sendDocuments, isSending, error } = useSendDocuments(documentIds, patient?.revision);
  const sharing = useShareLink(documentIds);
  const [overrides, setOverrides] = useState<Partial<Record<Channel, boolean>>>({});
  const { hasDeadLink, isLoading: isCheckingLinks } = useReplacesSentDocument(
    isOptional ? documentIds : [],
  );
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);

  const targets = patient
    ? channelSchema.options.map((channel) => resolveChannelTarget(channel, patient, smsAvailable))
    : [];
  const usableChannels = targets.filter(({ problem }) => !problem).map(({ channel }) => channel);
  const defaultChannels = getDefaultChannels(usableChannels, preferredChannels ?? lastChannels);
  const channels = usableChannels.filter(
    (channel) => overrides[channel] ?? defaultChannels.includes(channel),
  );
  // A remembered "none" makes "Don't send" the main action. A channel stays ticked, so Send is one tap.
  const isSkipPreferred = isOptional && !hasDeadLink && lastChannels?.length === 0;
  const isSendSecondary = isSkipPreferred || sharing.hasShared;

  function editContacts(): void {
    navigation.navigate("PatientForm", { patientId, returnOnSave: true });
  }

  function skipSending(): void {
    // It counts as a choice only when sending was possible.
    if (usableChannels.length > 0 && !isOffline) dispatch(updatePreferences({ lastChannels: [] }));
    onDone();
  }

  function confirmSkip(): void {
    setIsConfirmingSkip(false);
    onDone();
  }

  async function handleSend(): Promise<void> {
    const isSent = await sendDocuments(channels);
    if (!isSent) return;
    const nextLastChannels = getNextLastChannels(usableChannels, channels, lastChannels);
    dispatch(updatePreferences({ lastChannels: nextLastChannels }));
    if (navigation.isFocused()) onDone();
  }

  if (patient?.deathDate) {
    return (
      <Screen header={header} footer={<Button label={t("sendForm.done")} onPress={onDone} />}>
        <DeathNotice deathDate={patient.deathDate} variant="sending" />
        {children}
      </Screen>
    );
  }

  const footer = (
    <>
      {isOffline && <AlertCard tone="warning" title={t("sendForm.offline")} />}
      {!isOffline && isPatientUnsynced && (
        <AlertCard
          tone="warning"
          title={t("sendForm.unsyncedTitle")}
          message={t("sendForm.unsyncedMessage")}
        />
      )}
      {!isOffline && !isPatientUnsynced && <RequestErrorCard error={error} onRetry={handleSend} />}
      <Row>
        {sharing.hasShared && (
          <Button grow label={t("sendForm.done")} disabled={isSending} onPress={onDone} />
        )}
        {isOptional && !sharing.hasShared && (
          <Button
            grow
            variant={isSkipPreferred ? "solid" : "outlined"}
            label={t("sendForm.skip")}
            disabled={isSending || isCheckingLinks}
            onPress={hasDeadLink ? () => setIsConfirmingSkip(true) : skipSending}
          />
        )}
        <Button
          grow
          variant={isSendSecondary ? "tinted" : "solid"}
          icon="paper-plane-outline"
          label={t("sendForm.send")}
          isLoading={isSending}
          disabled={isOffline || isPatientUnsynced || channels.length === 0}
          onPress={handleSend}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StalePatientNotice patientId={patientId} />
      {patient ? (
        <Card
          title={t("sendForm.title", { patientName: getDisplayName(patient) })}
          subtitle={t("sendForm.subtitle")}
          action={
            <IconButton
              icon="create-outline"
              tone="neutral"
              label={t("sendForm.editContacts")}
              onPress={editContacts}
            />
          }
        >
          {targets.map((target) => (
            <ChannelOption
              key={target.channel}
              target={target}
              isSelected={channels.includes(target.channel)}
              onChange={(isSelected) =>
                setOverrides({ ...overrides, [target.channel]: isSelected })
              }
              onAddContact={editContacts}
            />
          ))}
        </Card>
      ) : (
        <LoadStateCard subject={t("sendForm.subject")} query={query} />
      )}
      <ShareLinkCard sharing={sharing} />
      {children}
      {isConfirmingSkip && (
        <ConfirmSheet
          isDestructive
          title={t("deadLinkSheet.title")}
          message={t("deadLinkSheet.message")}
          confirmLabel={t("sendForm.skip")}
          cancelLabel={t("deadLinkSheet.cancel")}
          onConfirm={confirmSkip}
          onClose={() => setIsConfirmingSkip(false)}
        />
      )}
    </Screen>
  );
}
