import { useNavigation } from "@react-navigation/native";
import type { WorklistName } from "@rubrica/clinical/worklist";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateCard } from "../../../components/feedback/StateCard";

type Props = { name: WorklistName };

export function EmptyWorklistCard({ name }: Props): ReactElement {
  const { t } = useTranslation("worklist");
  const navigation = useNavigation();
  return (
    <StateCard
      icon="checkmark-done-outline"
      tone="success"
      title={t(`${name}.empty`)}
      action={{ label: t("list.leave"), onPress: navigation.goBack }}
    />
  );
}
