import { useExclusiveMutation } from "../app/useExclusiveMutation";

/** Ignores a call during any other export: the phone shows one share sheet at a time. */
export function useExport(
  shareFile: () => Promise<void>,
  failureMessage: string,
): { startExport: () => void; isSharing: boolean } {
  const { mutate, isPending } = useExclusiveMutation({
    mutationKey: ["export"],
    mutationFn: shareFile,
    meta: { failureMessage },
  });
  return { startExport: () => mutate(), isSharing: isPending };
}
