import { causeOf } from "@desktally/core/errors";
import { parseRecoveryKey } from "@desktally/core/sync/token";
import type { PullResult, PushResult, WireItem } from "@desktally/core/sync/wire";
import { create, isAxiosError, type AxiosRequestConfig } from "axios";

const TIMEOUT_MS = 15_000;

export function createClient(baseURL: string) {
  const http = create({ baseURL, timeout: TIMEOUT_MS });

  /** `isOurs` tells the server's answer from, say, a Wi-Fi sign-in page. */
  async function call<T>(
    config: AxiosRequestConfig,
    token: string | null,
    isOurs: (data: T) => unknown,
  ) {
    const { data } = await http.request<T>({
      ...config,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    if (!isOurs(data)) throw new Error("Something other than the DeskTally server answered.");
    return data;
  }

  return {
    createAccount: () =>
      call<{ token: string }>({ method: "POST", url: "/accounts" }, null, (data) =>
        parseRecoveryKey(String(data.token)),
      ),
    eraseAccount: (token: string) =>
      call({ method: "DELETE", url: "/accounts/me" }, token, (data) => !data),
    push: (token: string, items: WireItem[]) =>
      call<PushResult>(
        { method: "POST", url: "/sync/push", data: items },
        token,
        (data) => data.serverTime,
      ),
    pull: (token: string, since: string | null) =>
      call<PullResult>({ url: "/sync/pull", params: { since } }, token, (data) => data.serverTime),
  };
}

export type Client = ReturnType<typeof createClient>;

/** No network, or no answer in time. */
export const isUnreachable = (error: unknown) => isAxiosError(error) && !error.response;

export const isUnknownAccount = (error: unknown) =>
  isAxiosError(error) && error.response?.status === 401;

/** Any failure in words for the teacher, with the server's own for a refusal. */
export function explain(error: unknown): string {
  if (isUnreachable(error)) return "The server cannot be reached. Check your connection.";
  const refusal = isAxiosError<{ error?: unknown }>(error) && error.response?.data?.error;
  return typeof refusal === "string" ? refusal : causeOf(error);
}
