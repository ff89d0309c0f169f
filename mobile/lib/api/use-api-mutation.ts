import { useMutation, type UseMutationOptions, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { invalidateResources } from "./invalidation";

interface ApiMutationOptions<Data, Variables> extends UseMutationOptions<Data, Error, Variables> {
  /** Resource names, each the first element of a query key, whose queries are refetched after success. */
  invalidates?: readonly string[];
}

export function useApiMutation<Data, Variables = void>({
  invalidates = [],
  onSuccess,
  ...options
}: ApiMutationOptions<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: (...successArguments) => {
      invalidateResources(queryClient, invalidates);
      return onSuccess?.(...successArguments);
    },
  });
}
