import compact from "lodash/compact";
import { CodedError } from "@/core/coded-error";
import { parseJson } from "./parse-json";
import type { Services } from "./services/services";

const DEFAULT_TIMEOUT_MS = 15_000;

/** No complete response arrived. The server may still have processed the request. */
export class ConnectionError extends CodedError<"timeout" | "unreachable"> {}

export interface ServerResponse {
  status: number;
  headers: Headers;
  /** The parsed JSON, or undefined for any other content, such as the login page of a Wi-Fi network. */
  body: unknown;
}

/** Resolves for every HTTP status. `timeoutMs` covers the request and the whole response body. */
export async function requestServer(
  services: Pick<Services, "fetch" | "serverUrl">,
  path: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, ...init }: RequestInit & { timeoutMs?: number } = {},
): Promise<ServerResponse> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  const signal = AbortSignal.any(compact([init.signal, timeoutController.signal]));
  try {
    const response = await services.fetch(services.serverUrl + path, { ...init, signal });
    const text = await response.text();
    // On Android, Expo's `text` resolves with the received part of an aborted body instead of rejecting.
    if (signal.aborted) {
      throw new Error("The response body was aborted");
    }
    return { status: response.status, headers: response.headers, body: parseJson(text) };
  } catch (cause) {
    throw timeoutController.signal.aborted
      ? new ConnectionError("timeout", `Request timed out: path=${path}, timeoutMs=${timeoutMs}`, { cause })
      : new ConnectionError("unreachable", `Request failed: path=${path}, cause=${String(cause)}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
