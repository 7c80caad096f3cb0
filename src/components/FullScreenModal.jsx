import { createContext, useContext, useId, useLayoutEffect, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";

/** `setNestedLayers` of the enclosing modal, or null. */
const NestedLayersContext = createContext(null);

function NativeModal({ onClose, children }) {
  const [nestedLayers, setNestedLayers] = useState({});
  const layers = [{ id: "base", onClose, children }, ...Object.values(nestedLayers)];
  const topLayer = layers.at(-1);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={topLayer.onClose}
    >
      <NestedLayersContext value={setNestedLayers}>
        {layers.map((layer) => (
          <View
            key={layer.id}
            collapsable={false}
            aria-hidden={layer !== topLayer}
            onAccessibilityEscape={layer.onClose}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </View>
        ))}
      </NestedLayersContext>
    </Modal>
  );
}

function NestedModal({ onClose, children }) {
  const id = useId();
  const setNestedLayers = useContext(NestedLayersContext);

  useLayoutEffect(() => {
    setNestedLayers((layers) => ({ ...layers, [id]: { id, onClose, children } }));
  }, [setNestedLayers, id, onClose, children]);

  useLayoutEffect(
    () => () => setNestedLayers(({ [id]: removedLayer, ...layers }) => layers),
    [setNestedLayers, id],
  );

  return null;
}

/**
 * A transparent, edge-to-edge modal, shown while it is mounted. Android's back button closes it.
 *
 * On iOS, a Modal that unmounts while it presents another view controller dismisses only that one,
 * and stays over the app, blocking every touch. A FullScreenModal inside another is therefore a
 * layer of the same Modal, and a modal that closes by itself must not open the camera.
 */
export function FullScreenModal(props) {
  const isNested = useContext(NestedLayersContext) !== null;
  return isNested ? <NestedModal {...props} /> : <NativeModal {...props} />;
}
