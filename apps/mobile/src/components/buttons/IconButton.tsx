import type { ReactElement } from "react";
import type { Tone } from "../../theme";
import type { IconName } from "../primitives/Icon";
import { IconTile } from "../primitives/IconTile";
import { Touchable } from "../primitives/Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone, disabled }: Props): ReactElement {
  return (
    <Touchable role="button" label={label} disabled={disabled} onPress={() => onPress()}>
      <IconTile icon={icon} tone={tone} />
    </Touchable>
  );
}
