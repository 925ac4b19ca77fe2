import {
  CHANNEL_LABELS,
  CHANNEL_PROBLEM_MESSAGES,
  formatDestination,
  type ChannelProblem,
  type ChannelTarget,
} from "@rubrica/clinical/deliveries";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Checkbox } from "../../../components/fields/Checkbox";
import { AppText } from "../../../components/primitives/AppText";
import { colors, radii, spacing } from "../../../theme";

const ADD_CONTACT_LABELS: Partial<Record<ChannelProblem, string>> = {
  missing_email: "Add e-mail address",
  missing_phone: "Add phone number",
};

type Props = {
  target: ChannelTarget;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
  onAddContact: () => void;
};

export function ChannelOption({ target, isSelected, onChange, onAddContact }: Props): ReactElement {
  const { channel, destination, problem } = target;
  const addContactLabel = problem && ADD_CONTACT_LABELS[problem];
  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <Checkbox
        label={CHANNEL_LABELS[channel]}
        hint={destination ? formatDestination(channel, destination) : undefined}
        isChecked={isSelected}
        disabled={problem !== null}
        onChange={onChange}
      />
      {problem && <AppText variant="secondary">{CHANNEL_PROBLEM_MESSAGES[problem]}</AppText>}
      {addContactLabel ? (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={addContactLabel}
          onPress={onAddContact}
        />
      ) : null}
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
