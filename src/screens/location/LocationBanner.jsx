import MapPinOff from "lucide-react-native/icons/map-pin-off";

import { Banner } from "../../components/Banner.jsx";
import { useLocation, useServices } from "../../stores/hooks.js";

const CAUSES = {
  denied: "Location is off for TrapTally",
  approximate: "TrapTally only has your approximate location",
  servicesOff: "Location is switched off on this phone",
};

/** Explains why there is no precise position. `consequence` completes "…, so ". */
export function LocationBanner({ consequence }) {
  const { system } = useServices();
  const access = useLocation((state) => state.access);
  if (!CAUSES[access]) return null;

  const effect = access === "approximate" ? "positions can be kilometres out" : consequence;
  return (
    <Banner
      icon={MapPinOff}
      message={`${CAUSES[access]}, so ${effect}.`}
      actionLabel="Open settings"
      onAction={system.openSettings}
    />
  );
}
