import { useNavigation } from "@react-navigation/native";
import { formatRequestLabel, type AnswerLink } from "@rubrica/clinical/answers";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";

type Props = { entry: AnswerLink | undefined };

/** Leads from an answer to its request. Any other entry draws nothing. */
export function AnsweredRequestRow({ entry }: Props): ReactElement | null {
  const { t } = useTranslation("answers");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { answersId, answeredRequest } = entry ?? {};
  if (!answersId) return null;

  // The server adds `answeredRequest`, so an entry in the outbox lacks it.
  const description =
    answeredRequest &&
    joinParts([
      formatRequestLabel(answeredRequest, language),
      formatShortDate(answeredRequest.date, language),
    ]);
  return (
    <ListRow
      title={t("link.open")}
      subtitle={description}
      leading={<IconTile icon="document-text-outline" />}
      onPress={() => navigation.navigate("DocumentDetail", { documentId: answersId })}
    />
  );
}
