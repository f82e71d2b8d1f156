import {
  useMutation,
  useQueryClient,
  type MutationKey,
  type UseMutationOptions,
} from "@tanstack/react-query";

export interface ExclusiveMutation<Variables, Result = void> {
  /** `onSuccess` runs only if the caller is still mounted, which suits navigation. */
  mutate: (variables: Variables, onSuccess?: (result: Result) => void) => void;
  isPending: boolean;
}

/** Ignores a call while a mutation with the same key is pending, so a double tap writes once. */
export function useExclusiveMutation<Variables = void, Result = void>(
  options: UseMutationOptions<Result, Error, Variables> & { mutationKey: MutationKey },
): ExclusiveMutation<Variables, Result> {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation(options);
  return {
    isPending,
    mutate: (variables, onSuccess) => {
      const isBusy = queryClient.isMutating({ mutationKey: options.mutationKey }) > 0;
      if (!isBusy) mutate(variables, { onSuccess });
    },
  };
}
