import { useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import type { Manifest } from "@/core/api/manifest";
import { usePackInfo } from "@/src/lib/hooks/use-pack";
import { logError } from "@/src/lib/log";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import { type FailureCause, getFailureCause } from "./download/failure-cause";
import { STORAGE_QUERY_KEY } from "./get-storage-bytes";
import { isNewerRelease, readLastCheck, refreshManifest } from "./latest-manifest";

type RequestResult = { status: "succeeded"; manifest: Manifest } | { status: "failed"; cause: FailureCause };
type RequestState = { status: "idle" } | { status: "connecting" } | RequestResult;

/** Returns the manifest of the last successful request, without contacting the server. */
export function useStoredManifest(): Manifest | null {
  const { files } = useRuntime().services;
  return (
    useQuery({ queryKey: [STORAGE_QUERY_KEY, "lastCheck"], queryFn: () => readLastCheck(files) }).data?.manifest ?? null
  );
}

/** Returns the stored manifest if it is newer than the installed pack. */
export function useAvailableUpdate(): Manifest | null {
  const manifest = useStoredManifest();
  const packInfo = usePackInfo();
  return manifest !== null && isNewerRelease(manifest, packInfo) ? manifest : null;
}

/** Returns the state of a manifest request that the user waits for, and the function that sends it. */
export function useManifestRequest(): [RequestState, () => Promise<RequestResult>] {
  const runtime = useRuntime();
  const [state, setState] = useState<RequestState>({ status: "idle" });
  const sendRequest = useCallback(async () => {
    setState({ status: "connecting" });
    const result = await requestManifest(runtime);
    setState(result);
    return result;
  }, [runtime]);
  return [state, sendRequest];
}

async function requestManifest(runtime: Runtime): Promise<RequestResult> {
  try {
    return { status: "succeeded", manifest: await refreshManifest(runtime) };
  } catch (error) {
    logError(error);
    return { status: "failed", cause: await getFailureCause(runtime.services.files, error) };
  }
}
