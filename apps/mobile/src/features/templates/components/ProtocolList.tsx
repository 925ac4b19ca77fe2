import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import type { Protocol } from "@rubrica/clinical/protocols";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateCard } from "../../../components/feedback/StateCard";
import { ListRow } from "../../../components/lists/ListRow";
import { PagedList } from "../../../components/lists/PagedList";
import { IconTile } from "../../../components/primitives/IconTile";
import { Spinner } from "../../../components/primitives/Spinner";
import type { MainNavigation } from "../../../types/navigation";
import { useProtocols } from "../hooks/useProtocols";

const PART_NAMES = ["prescriptionItems", "examItems", "templateIds"] as const;

function describeProtocol(protocol: Protocol, t: TFunction<"templates">): string {
  const partCounts = PART_NAMES.map((partName) => {
    const count = protocol[partName].length;
    return count > 0 && t(`protocolParts.${partName}`, { count });
  });
  return joinParts(partCounts, ", ") || t("protocolParts.none");
}

type Props = { onSelect: (protocol: Protocol) => void; pendingProtocolId?: string | null };

export function ProtocolList({ onSelect, pendingProtocolId }: Props): ReactElement {
  const { t } = useTranslation("templates");
  const navigation = useNavigation<MainNavigation>();
  const { protocols, query } = useProtocols();

  return (
    <PagedList
      query={query}
      subject={t("subjects.protocols")}
      data={protocols}
      extraData={pendingProtocolId}
      renderItem={({ item }) => (
        <ListRow
          title={item.name}
          subtitle={describeProtocol(item, t)}
          detail={item.indication}
          leading={<IconTile icon="git-branch-outline" tone="success" />}
          trailing={
            item.id === pendingProtocolId ? (
              <Spinner label={t("applyProtocol.pending")} />
            ) : undefined
          }
          onPress={() => onSelect(item)}
        />
      )}
      emptyState={
        <StateCard
          icon="git-branch-outline"
          title={t("protocolList.emptyTitle")}
          message={t("protocolList.emptyMessage")}
          action={{
            label: t("protocolList.emptyAction"),
            onPress: () => navigation.navigate("ProtocolEditor", {}),
          }}
        />
      }
    />
  );
}
