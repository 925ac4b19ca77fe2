import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import type { MainNavigation } from "../../../types/navigation";
import { useDocumentChoices } from "../../suggestions/hooks/useDocumentChoices";

const SHORTCUT_COUNT = 4;

type Props = { patientId: string };

/** A button for each of the kinds of document that the professional writes most. */
export function DocumentShortcuts({ patientId }: Props): ReactElement[] {
  const { t } = useTranslation("history");
  const navigation = useNavigation<MainNavigation>();
  return useDocumentChoices({ cachedOnly: true })
    .filter(({ kind }) => kind !== null)
    .slice(0, SHORTCUT_COUNT)
    .map(({ type, kind, label, icon }) => (
      <Button
        key={label}
        compact
        variant="outlined"
        icon={icon}
        label={label}
        accessibleName={t("shortcuts.newDocument", { label })}
        onPress={() => navigation.navigate("DocumentWizard", { patientId, choice: { type, kind } })}
      />
    ));
}
