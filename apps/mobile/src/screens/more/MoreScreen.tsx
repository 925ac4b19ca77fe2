import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import { formatRegistration } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HeroHeader } from "../../components/layout/HeroHeader";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { RowGroup } from "../../components/lists/RowGroup";
import { Avatar } from "../../components/primitives/Avatar";
import { IconTile } from "../../components/primitives/IconTile";
import { useProfessional } from "../../store/hooks";
import type { MainNavigation } from "../../types/navigation";

export function MoreScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation<MainNavigation>();
  const professional = useProfessional();

  return (
    <Screen
      header={
        <HeroHeader
          title={professional.name}
          subtitle={joinParts([professional.specialty, formatRegistration(professional)])}
          trailing={<Avatar name={professional.name} size={52} />}
        />
      }
    >
      <RowGroup title={t("more.practice")}>
        <ListRow
          flat
          title={t("more.templates")}
          subtitle={t("more.templatesHint")}
          leading={<IconTile icon="copy-outline" />}
          onPress={() => navigation.navigate("Templates")}
        />
        <ListRow
          flat
          title={t("more.protocols")}
          subtitle={t("more.protocolsHint")}
          leading={<IconTile icon="git-branch-outline" tone="success" />}
          onPress={() => navigation.navigate("Protocols")}
        />
        <ListRow
          flat
          title={t("more.decisionSupport")}
          subtitle={t("more.decisionSupportHint")}
          leading={<IconTile icon="shield-half-outline" tone="warning" />}
          onPress={() => navigation.navigate("DecisionSupport")}
        />
      </RowGroup>
      <RowGroup title={t("more.account")}>
        <ListRow
          flat
          title={t("menu.title")}
          subtitle={t("more.settingsHint")}
          leading={<IconTile icon="settings-outline" tone="neutral" />}
          onPress={() => navigation.navigate("Settings")}
        />
        <ListRow
          flat
          title={t("more.unsyncedWork")}
          subtitle={t("more.unsyncedWorkHint")}
          leading={<IconTile icon="cloud-upload-outline" tone="neutral" />}
          onPress={() => navigation.navigate("UnsyncedWork")}
        />
      </RowGroup>
    </Screen>
  );
}
