import type { UseQueryResult } from "@tanstack/react-query";
import { importRunEndpoint, type ImportRun } from "@wrs/schemas/imports";
import { useRead } from "@/hooks/use-api";
import { isRunning } from "./RunState";

const POLL_MS = 500;

/** Reads an import again and again until it ends. */
export function useRun(id: string): UseQueryResult<ImportRun> {
  return useRead(
    importRunEndpoint,
    { params: { id } },
    { refetchInterval: ({ state }) => (state.data && isRunning(state.data) ? POLL_MS : false) },
  );
}
