import { joinParts } from "@rubrica/clinical/common";
import { formatRegistration } from "@rubrica/clinical/printouts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ListRow } from "../../components/lists/ListRow";
import { RowGroup } from "../../components/lists/RowGroup";
import { IconTile } from "../../components/primitives/IconTile";
import { SignOutSheet } from "../../features/auth/components/SignOutSheet";
import { AppLanguageRow } from "../../features/settings/components/AppLanguageRow";
import { BiometricsRow } from "../../features/settings/components/BiometricsRow";
import { DocumentLanguageRow } from "../../features/settings/components/DocumentLanguageRow";
import { NotificationsRow } from "../../features/settings/components/NotificationsRow";
import { formatTimeZone } from "../../features/settings/timeZoneNames";
import { useLanguage } from "../../i18n/language";
import { useProfessional } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function SettingsScreen({ navigation }: MainScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation("settings");
  const language = useLanguage();
  const professional = useProfessional();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t("menu.title")} subtitle={professional.email} />}>
      <RowGroup title={t("menu.profileGroup")}>
        <ListRow
          flat
          title={t("profile.title")}
          subtitle={joinParts([professional.name, formatRegistration(professional)])}
          leading={<IconTile icon="person-outline" />}
          onPress={() => navigation.navigate("Profile")}
        />
        <ListRow
          flat
          title={t("letterhead.title")}
          subtitle={professional.letterheadName ?? t("menu.letterheadHint")}
          leading={<IconTile icon="business-outline" tone="success" />}
          onPress={() => navigation.navigate("Letterhead")}
        />
        <ListRow
          flat
          title={t("timeZone.title")}
          subtitle={formatTimeZone(professional.timeZone, language)}
          leading={<IconTile icon="time-outline" tone="neutral" />}
          onPress={() => navigation.navigate("TimeZone")}
        />
      </RowGroup>
      <RowGroup title={t("menu.languageGroup")}>
        <AppLanguageRow />
        <DocumentLanguageRow />
      </RowGroup>
      <RowGroup title={t("menu.securityGroup")}>
        <ListRow
          flat
          title={professional.hasPin ? t("pin.changeTitle") : t("pin.setTitle")}
          subtitle={t("menu.pinHint")}
          leading={<IconTile icon="keypad-outline" />}
          onPress={() => navigation.navigate("Pin")}
        />
        <BiometricsRow />
        <ListRow
          flat
          title={t("password.title")}
          subtitle={t("menu.passwordHint")}
          leading={<IconTile icon="lock-closed-outline" tone="warning" />}
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <ListRow
          flat
          title={t("phones.title")}
          subtitle={t("menu.phonesHint")}
          leading={<IconTile icon="phone-portrait-outline" tone="neutral" />}
          onPress={() => navigation.navigate("SignedInPhones")}
        />
      </RowGroup>
      <RowGroup title={t("menu.accountGroup")}>
        <ListRow
          flat
          title={t("email.title")}
          subtitle={t("menu.emailHint")}
          leading={<IconTile icon="mail-outline" />}
          onPress={() => navigation.navigate("ChangeEmail")}
        />
        <NotificationsRow />
        <ListRow
          flat
          title={t("archive.title")}
          subtitle={t("archive.hint")}
          leading={<IconTile icon="download-outline" tone="success" />}
          onPress={() => navigation.navigate("Archive")}
        />
        <ListRow
          flat
          title={t("menu.signOut")}
          leading={<IconTile icon="log-out-outline" tone="neutral" />}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          flat
          title={t("deletion.title")}
          leading={<IconTile icon="trash-outline" tone="danger" />}
          onPress={() => navigation.navigate("DataDeletion")}
        />
      </RowGroup>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
