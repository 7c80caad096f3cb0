import CloudOff from "lucide-react-native/icons/cloud-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";

import { Badge } from "../../components/Badge.jsx";
import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { IconCircle } from "../../components/IconCircle.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { LoadingState } from "../../components/LoadingState.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { useNowMs, useWorkspace } from "../../stores/hooks.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { formatDate, formatTimeAgo } from "../shared/format-time.js";
import { useAsyncValue } from "../shared/use-async-value.js";

const PLATFORM_LABELS = { android: "Android device", ios: "iPhone or iPad" };

function getDeviceName(device) {
  return PLATFORM_LABELS[device.platform] ?? "Other device";
}

/** The user's registered devices, with this one marked. Any other can be revoked. */
export function DeviceList() {
  const { api, deviceId } = useWorkspace();
  const nowMs = useNowMs();
  const { value, isLoading, reloadValue } = useAsyncValue(api.listDevices);
  const [deviceToRevoke, setDeviceToRevoke] = useState(null);

  function renderTrailing(device) {
    if (device.id === deviceId) return <Badge label="This device" tone="green" />;
    if (device.revoked) return <Badge label="Revoked" />;
    return <Button label="Revoke" variant="text" onPress={() => setDeviceToRevoke(device)} />;
  }

  if (!value && isLoading) return <LoadingState message="Loading your devices…" />;
  if (!value)
    return (
      <Banner
        tone="grey"
        icon={CloudOff}
        message="Your device list needs a connection."
        actionLabel="Try again"
        onAction={reloadValue}
      />
    );
  return (
    <>
      <RowGroup>
        {value.devices.map((device) => (
          <ListRow
            key={device.id}
            leading={<IconCircle icon={Smartphone} />}
            title={getDeviceName(device)}
            subtitle={`Added ${formatDate(device.registeredAt, nowMs)} • seen ${formatTimeAgo(device.lastSeenAt, nowMs)}`}
            trailing={renderTrailing(device)}
          />
        ))}
      </RowGroup>
      {deviceToRevoke && (
        <ConfirmSheet
          title={`Revoke this ${PLATFORM_LABELS[deviceToRevoke.platform] ?? "device"}?`}
          message="It stops syncing at once, and locks the next time it connects. If someone else may know your password, change that too."
          confirmLabel="Revoke device"
          onConfirm={() => api.revokeDevice(deviceToRevoke.id).then(reloadValue)}
          onClose={() => setDeviceToRevoke(null)}
        />
      )}
    </>
  );
}
