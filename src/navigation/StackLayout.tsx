import type { NavigationState } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { PressBlocker } from "@/components/ui/PressBlocker";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

interface StackLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/** Guards whichever screen comes to the top of the stack, by a push, a reset or going back. */
export function StackLayout({ state, children }: StackLayoutProps): ReactElement {
  usePressGuard(state.routes[state.index]?.key ?? null);
  return (
    <>
      {children}
      <PressBlocker />
    </>
  );
}
