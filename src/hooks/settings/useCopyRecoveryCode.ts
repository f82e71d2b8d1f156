import { useCopyText } from "../ui/useCopyText";

export function useCopyRecoveryCode(): (code: string) => void {
  return useCopyText("Recovery code copied", "Couldn't copy the code. Show it and write it down.");
}
