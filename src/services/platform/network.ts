import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";

import type { Observable } from "./observable";

/** Observes whether the phone is online. It counts as online until NetInfo reports otherwise. */
export function createOnlineMonitor(): Observable<boolean> {
  // The default reachability probe sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const store = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { getValue: store.getState, subscribe: store.subscribe };
}
