import { PIN_LENGTH } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Icon, type IconName } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { Touchable } from "../../../components/primitives/Touchable";
import { colors, radii, sizes, spacing } from "../../../theme";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

type Props = {
  isBusy: boolean;
  /** Called on the sixth digit. */
  onComplete: (pin: string) => void;
  /** Adds the biometrics key. */
  onUseBiometrics?: () => void;
};

export function PinPad({ isBusy, onComplete, onUseBiometrics }: Props): ReactElement {
  const { t } = useTranslation("signing");
  const [digits, setDigits] = useState("");

  function appendDigit(digit: string): void {
    const nextDigits = digits + digit;
    const isComplete = nextDigits.length === PIN_LENGTH;
    setDigits(isComplete ? "" : nextDigits);
    if (isComplete) onComplete(nextDigits);
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        role="button"
        label={digit}
        disabled={isBusy}
        onPress={() => appendDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <AppText variant="screenTitle">{digit}</AppText>
      </Touchable>
    );
  }

  function renderIconKey(icon: IconName, label: string, onPress: () => void): ReactElement {
    return (
      <Touchable role="button" label={label} disabled={isBusy} onPress={onPress} style={styles.key}>
        <Icon name={icon} color="primary" size={28} />
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t("pinPad.name")} style={styles.pad}>
      {isBusy ? (
        <ActivityIndicator
          color={colors.primary}
          aria-label={t("pinPad.checking")}
          style={styles.progress}
        />
      ) : (
        <Row
          accessible
          role="img"
          aria-label={t("pinPad.progress", { enteredCount: digits.length, length: PIN_LENGTH })}
          style={styles.progress}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
          ))}
        </Row>
      )}
      {DIGIT_ROWS.map((row) => (
        <Row key={row.join()}>{row.map(renderDigitKey)}</Row>
      ))}
      <Row>
        {onUseBiometrics ? (
          renderIconKey("finger-print", t("pinPad.useBiometrics"), onUseBiometrics)
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey("0")}
        {renderIconKey("backspace-outline", t("pinPad.deleteDigit"), () =>
          setDigits(digits.slice(0, -1)),
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: spacing.sm },
  progress: { height: 32, justifyContent: "center", gap: spacing.md },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  filledDot: { backgroundColor: colors.primary, borderColor: colors.primary },
  key: { flex: 1, minHeight: sizes.field, alignItems: "center", justifyContent: "center" },
  digitKey: { backgroundColor: colors.neutralTint, borderRadius: radii.tile },
});
