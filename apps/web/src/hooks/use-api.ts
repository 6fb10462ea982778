import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { unwrap, type FailureError } from "@wrs/api-client/outcome";
import type { Endpoint, EndpointAnswer, EndpointInput } from "@wrs/schemas/endpoint";
import { toast } from "sonner";
import { callApi, reloadShownData } from "@/lib/api";

export function useRead<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: Omit<UseQueryOptions<EndpointAnswer<E>, FailureError>, "queryKey" | "queryFn">,
): UseQueryResult<EndpointAnswer<E>, FailureError> {
  return useQuery({
    ...options,
    queryKey: [endpoint.path, input],
    queryFn: () => callApi(endpoint, input).then(unwrap),
  });
}

/** A change that needs no form. `done` is the toast that confirms it. */
export function useChange<E extends Endpoint>(
  endpoint: E,
  done?: string,
): UseMutationResult<EndpointAnswer<E>, FailureError, EndpointInput<E>> {
  return useMutation({
    mutationFn: (input) => callApi(endpoint, input).then(unwrap),
    onSuccess: () => void (done && toast.success(done)),
    onError: (error) => void toast.error(error.message),
    onSettled: () => void reloadShownData(),
  });
}
