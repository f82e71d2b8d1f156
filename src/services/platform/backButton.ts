import { BackHandler } from "react-native";

/** Calls `listener` in place of the default action of Android's Back. Returns the unsubscriber. */
export function interceptBackButton(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
