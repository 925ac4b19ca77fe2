import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing, type Tone } from "../../theme";
import { Button } from "../buttons/Button";
import { AppText } from "../primitives/AppText";
import { Card } from "../primitives/Card";
import type { IconName } from "../primitives/Icon";
import { IconTile } from "../primitives/IconTile";

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  secondaryAction?: { label: string; onPress: () => void };
};

export function StateCard({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={52} />
      <AppText variant="item" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="secondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="outlined" {...secondaryAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: spacing.xl },
  text: { textAlign: "center" },
});
