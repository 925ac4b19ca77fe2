import type { SessionSummary } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAllPages } from "../../api/useAllPages";
import { Button } from "../../components/buttons/Button";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { RequestErrorCard } from "../../components/feedback/RequestErrorCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { Card } from "../../components/primitives/Card";
import { SignOutSheet } from "../../features/auth/components/SignOutSheet";
import { useListSessionsInfiniteQuery } from "../../features/settings/api";
import { SignedInPhoneCard } from "../../features/settings/components/SignedInPhoneCard";
import { SignOutOtherPhoneSheet } from "../../features/settings/components/SignOutOtherPhoneSheet";
import type { MainScreenProps } from "../../types/navigation";

export function SignedInPhonesScreen({
  navigation,
}: MainScreenProps<"SignedInPhones">): ReactElement {
  const { t } = useTranslation("settings");
  const query = useListSessionsInfiniteQuery();
  const { items } = useAllPages(query);
  const [selectedSession, setSelectedSession] = useState<SessionSummary | null>(null);
  const sessions = [...items].sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
  );

  function closeSheet(): void {
    setSelectedSession(null);
  }

  return (
    <Screen header={<ScreenHeader title={t("phones.title")} />}>
      {query.currentData ? (
        <RequestErrorCard error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadStateCard subject={t("phones.subject")} query={query} />
      )}
      {sessions.map((session) => (
        <SignedInPhoneCard
          key={session.id}
          session={session}
          onSignOut={() => setSelectedSession(session)}
        />
      ))}
      <Card title={t("phones.lostTitle")}>
        <AppText variant="secondary">{t("phones.lostMessage")}</AppText>
        <Button
          compact
          variant="tinted"
          label={t("password.title")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
      </Card>
      {selectedSession?.isCurrent && <SignOutSheet onClose={closeSheet} />}
      {selectedSession && !selectedSession.isCurrent && (
        <SignOutOtherPhoneSheet session={selectedSession} onClose={closeSheet} />
      )}
    </Screen>
  );
}
