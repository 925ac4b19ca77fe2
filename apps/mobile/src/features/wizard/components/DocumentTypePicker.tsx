import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { spacing } from "../../../theme";
import type { DocumentTypeChoice } from "../../../types/routes/wizard";
import { useDocumentChoices } from "../../suggestions/hooks/useDocumentChoices";
import { ChoiceCard } from "./ChoiceCard";

type Props = { onSelect: (choice: DocumentTypeChoice) => void };

export function DocumentTypePicker({ onSelect }: Props): ReactElement {
  const { t } = useTranslation("wizard");
  const choices = useDocumentChoices();
  const groups = [
    { title: t("typePicker.clinical"), items: choices.filter(({ type }) => type !== "other") },
    { title: t("typePicker.general"), items: choices.filter(({ type }) => type === "other") },
  ];

  return (
    <>
      {groups.map(({ title, items }) => (
        <View key={title} style={styles.group}>
          <AppText variant="overline" role="heading" style={styles.title}>
            {title}
          </AppText>
          {items.map(({ type, kind, label, description, icon }) => (
            <ChoiceCard
              key={kind ?? type}
              label={label}
              description={description}
              icon={icon}
              onPress={() => onSelect({ type, kind })}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
