import type { ReactElement, ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

type Props = { label: string; onRequestClose: () => void; children: ReactNode };

/** Draws `children` above the whole app. */
export function Overlay({ label, onRequestClose, children }: Props): ReactElement {
  // An iOS Modal is a view controller: while one closes, the next sheet or share sheet cannot open.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
