import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { COVER_RADIUS } from "./covers";
import { useCovers } from "./useCovers";

/** Draws the covers. It goes last in the app's window, and in the modal's. */
export function CoverLayer() {
  const { store, outlastTap } = useCovers();
  const { covers } = useStore(store);
  return (
    <View style={styles.layer}>
      {covers.map((cover) => (
        <View
          key={cover.id}
          collapsable={false}
          onTouchStart={() => outlastTap(cover)}
          style={
            cover.spot
              ? [styles.spot, { left: cover.spot.pageX, top: cover.spot.pageY }]
              : StyleSheet.absoluteFill
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
  spot: {
    position: "absolute",
    width: 2 * COVER_RADIUS,
    height: 2 * COVER_RADIUS,
    margin: -COVER_RADIUS,
  },
});
