import {
  CHANNEL_LABELS,
  describeChannelProblem,
  formatDestination,
  type ChannelTarget,
} from "@rubrica/clinical/deliveries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Checkbox } from "../../../components/fields/Checkbox";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { colors, radii, spacing } from "../../../theme";

type Props = {
  target: ChannelTarget;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
  onAddContact: () => void;
};

export function ChannelOption({ target, isSelected, onChange, onAddContact }: Props): ReactElement {
  const { t } = useTranslation("delivery");
  const language = useLanguage();
  const { channel, destination, problem } = target;
  const isContactMissing = problem === "missing_email" || problem === "missing_phone";
  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <Checkbox
        label={CHANNEL_LABELS[channel]}
        hint={destination ? formatDestination(channel, destination) : undefined}
        isChecked={isSelected}
        disabled={problem !== null}
        onChange={onChange}
      />
      {problem && (
        <AppText variant="secondary">{describeChannelProblem(problem, language)}</AppText>
      )}
      {isContactMissing && (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={t(`addContact.${channel}`)}
          onPress={onAddContact}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.tile,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
