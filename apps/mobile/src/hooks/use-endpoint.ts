import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { isRetryable, unwrap, type FailureError } from "@wrs/api-client/outcome";
import type { Endpoint, EndpointAnswer, EndpointInput } from "@wrs/schemas/endpoint";
import { callApi } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { showProblem } from "@/lib/toasts";

type ReadOptions<T> = Omit<UseQueryOptions<T, FailureError>, "queryKey" | "queryFn">;

export function endpointKey<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): unknown[] {
  return [endpoint.path, input];
}

export async function refreshEndpoints(endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}

export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: ReadOptions<EndpointAnswer<E>>,
): UseQueryResult<EndpointAnswer<E>, FailureError> {
  return useQuery({
    ...options,
    queryKey: endpointKey(endpoint, input),
    queryFn: async () => unwrap(await callApi(endpoint, input)),
  });
}

/** For an endpoint that takes `cursor` in its query and answers with `nextCursor`. */
export function usePagedEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & { query: object },
  options?: { enabled?: boolean; staleTime?: number; refetchInterval?: number },
): UseInfiniteQueryResult<InfiniteData<EndpointAnswer<E>>, FailureError> {
  return useInfiniteQuery({
    ...options,
    queryKey: [...endpointKey(endpoint, input), "pages"],
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam }) =>
      unwrap(await callApi(endpoint, { ...input, query: { ...input.query, cursor: pageParam } })),
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
  });
}

/** A write. A failure shows a toast, with Retry where that can help; success reloads `refreshes`. */
export function useEndpointAction<E extends Endpoint>(
  endpoint: E,
  {
    refreshes = [],
    onDone,
  }: { refreshes?: Endpoint[]; onDone?: (answer: EndpointAnswer<E>) => void } = {},
): UseMutationResult<EndpointAnswer<E>, FailureError, EndpointInput<E>> {
  const action: UseMutationResult<EndpointAnswer<E>, FailureError, EndpointInput<E>> = useMutation({
    mutationFn: async (input) => unwrap(await callApi(endpoint, input)),
    onSuccess: async (answer) => {
      await refreshEndpoints(refreshes);
      onDone?.(answer);
    },
    onError: ({ failure }, input) =>
      showProblem(failure.message, isRetryable(failure) ? () => action.mutate(input) : undefined),
  });
  return action;
}
