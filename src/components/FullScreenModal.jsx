import { Modal } from "react-native";

/** A transparent, edge-to-edge modal, shown while it is mounted. Android's back button closes it. */
export function FullScreenModal({ onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
