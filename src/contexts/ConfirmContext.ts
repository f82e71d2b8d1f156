import { createContext, use } from "react";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third button, which declines. `onPress` runs once the dialog has closed, so it can open a sheet. */
  alternative?: { label: string; onPress: () => void };
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

/**
 * Returns a function that shows the confirmation dialog and resolves to the user's answer.
 * Do not call it while a `Sheet` is open: iOS presents one modal at a time.
 */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (requestConfirmation === null) throw new Error("useConfirm requires a ConfirmProvider");
  return requestConfirmation;
}
