import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";

import { showErrorToast, showSuccessToast } from "./toast";

/** Returns a function that copies its text to the clipboard and shows the outcome in a toast. */
export function useCopyText(successMessage: string, errorMessage: string): (text: string) => void {
  const { copyText } = useServices();
  return useMutation({
    mutationKey: ["copyText"],
    mutationFn: (text: string) => copyText(text),
    onSuccess: () => showSuccessToast(successMessage),
    onError: () => showErrorToast(errorMessage),
  }).mutate;
}
