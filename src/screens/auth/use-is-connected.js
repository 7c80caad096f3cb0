import { useEffect, useState } from "react";

import { useServices } from "../../stores/hooks.js";

/** Returns whether the phone has a network connection, for the screens before sign-in. */
export function useIsConnected() {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
