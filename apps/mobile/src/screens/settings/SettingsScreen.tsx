import { joinParts } from "@rubrica/clinical/common";
import { formatRegistration } from "@rubrica/clinical/printouts";
import { useState, type ReactElement } from "react";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ListRow } from "../../components/lists/ListRow";
import { RowGroup } from "../../components/lists/RowGroup";
import { IconTile } from "../../components/primitives/IconTile";
import { SignOutSheet } from "../../features/auth/components/SignOutSheet";
import { BiometricsRow } from "../../features/settings/components/BiometricsRow";
import { DocumentLanguageRow } from "../../features/settings/components/DocumentLanguageRow";
import { NotificationsRow } from "../../features/settings/components/NotificationsRow";
import { formatTimeZone } from "../../features/settings/timeZoneNames";
import { useProfessional } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function SettingsScreen({ navigation }: MainScreenProps<"Settings">): ReactElement {
  const professional = useProfessional();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen header={<ScreenHeader title="Settings" subtitle={professional.email} />}>
      <RowGroup title="Profile and documents">
        <ListRow
          flat
          title="Profile"
          subtitle={joinParts([professional.name, formatRegistration(professional)])}
          leading={<IconTile icon="person-outline" />}
          onPress={() => navigation.navigate("Profile")}
        />
        <ListRow
          flat
          title="Letterhead and signature"
          subtitle={professional.letterheadName ?? "Clinic name, address and logo"}
          leading={<IconTile icon="business-outline" tone="success" />}
          onPress={() => navigation.navigate("Letterhead")}
        />
        <DocumentLanguageRow />
        <ListRow
          flat
          title="Time zone"
          subtitle={formatTimeZone(professional.timeZone)}
          leading={<IconTile icon="time-outline" tone="neutral" />}
          onPress={() => navigation.navigate("TimeZone")}
        />
      </RowGroup>
      <RowGroup title="Security">
        <ListRow
          flat
          title={professional.hasPin ? "Change PIN" : "Set PIN"}
          subtitle="For signing and unlocking"
          leading={<IconTile icon="keypad-outline" />}
          onPress={() => navigation.navigate("Pin")}
        />
        <BiometricsRow />
        <ListRow
          flat
          title="Change password"
          subtitle="Ends your other sign-ins"
          leading={<IconTile icon="lock-closed-outline" tone="warning" />}
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <ListRow
          flat
          title="Signed-in phones"
          subtitle="Where your account is open"
          leading={<IconTile icon="phone-portrait-outline" tone="neutral" />}
          onPress={() => navigation.navigate("SignedInPhones")}
        />
      </RowGroup>
      <RowGroup title="Account">
        <ListRow
          flat
          title="Change e-mail"
          subtitle="For sign-in and codes"
          leading={<IconTile icon="mail-outline" />}
          onPress={() => navigation.navigate("ChangeEmail")}
        />
        <NotificationsRow />
        <ListRow
          flat
          title="Sign out"
          leading={<IconTile icon="log-out-outline" tone="neutral" />}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          flat
          title="Request data deletion"
          leading={<IconTile icon="trash-outline" tone="danger" />}
          onPress={() => navigation.navigate("DataDeletion")}
        />
      </RowGroup>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
