import { parseInvitation, type Invitation } from "@desktally/core/pairing/invitation";
import { Banner } from "@desktally/ui/display/Banner";
import { Button } from "@desktally/ui/controls/Button";
import { radius } from "@desktally/ui/tokens";
import { CameraView, useCameraPermissions } from "expo-camera";
import { useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

/** The camera runs from a tap until one invitation is read, so one QR code is one attempt. */
export function Scanner({ onScan }: { onScan: (invitation: Invitation) => void }) {
  const [permission, requestPermission] = useCameraPermissions();
  const [camera, setCamera] = useState<"off" | "on" | "unavailable">("off");
  const [foreign, setForeign] = useState(false);
  const armed = useRef(false);

  async function turnOn() {
    Keyboard.dismiss();
    const answer = await requestPermission().catch(() => null);
    armed.current = true;
    setForeign(false);
    setCamera(answer?.granted ? "on" : "unavailable");
  }

  function read({ data }: { data: string }) {
    if (!armed.current) return;
    const invitation = parseInvitation(data);
    if (!invitation) return setForeign(true);
    armed.current = false;
    setCamera("off");
    onScan(invitation);
  }

  if (camera === "unavailable" || (camera === "off" && permission?.status === "denied")) {
    return (
      <Banner
        tone="primary"
        icon="videocam-off-outline"
        text="The camera is not available, so type the code. To scan, allow the camera in the system settings."
        actions={[{ label: "Try the camera again", onPress: turnOn }]}
      />
    );
  }
  if (camera === "off")
    return <Button look="dashed" icon="qr-code-outline" label="Scan QR code" onPress={turnOn} />;
  return (
    <>
      {foreign && (
        <Banner text="That is not a DeskTally code. Scan the one on your teacher’s screen." />
      )}
      <View style={styles.viewfinder}>
        <CameraView
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={read}
          onMountError={() => setCamera("unavailable")}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Button look="dashed" label="Stop scanning" onPress={() => setCamera("off")} />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1.2, borderRadius: radius.group, overflow: "hidden" },
});
