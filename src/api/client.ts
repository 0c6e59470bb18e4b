import type { Kind } from "@desktally/core/entities";
import { parseRecoveryKey } from "@desktally/core/sync/token";
import { shapeProblem } from "@desktally/core/sync/validation";
import type { PullResult, PushResult, WireItem } from "@desktally/core/sync/wire";
import { create, isAxiosError, type AxiosRequestConfig } from "axios";
import { ServerError } from "../types/errors";

const TIMEOUT_MS = 15_000;

function classify(error: unknown): never {
  if (!isAxiosError<{ error?: unknown } | undefined>(error)) throw error;
  if (!error.response) throw new ServerError("unreachable");
  const { status, data } = error.response;
  if (status === 401) throw new ServerError("unknownKey");
  if (status >= 500) throw new ServerError("failed");
  throw new ServerError("refused", typeof data?.error === "string" ? data.error : "");
}

function requireReadable(items: WireItem[]) {
  for (const item of items) {
    const problem = shapeProblem(item);
    if (problem) throw new ServerError("appOutdated", problem);
  }
}

export function createClient(baseURL: string) {
  const http = create({ baseURL, timeout: TIMEOUT_MS });

  /** `isOurs` tells the server's answer from, say, a Wi-Fi sign-in page. */
  async function call<T>(
    config: AxiosRequestConfig,
    token: string | null,
    isOurs: (data: T) => unknown,
  ) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { data } = await http.request<T>({ ...config, headers }).catch(classify);
    if (!isOurs(data)) throw new ServerError("foreign");
    return data;
  }

  return {
    createAccount: () =>
      call<{ token: string }>({ method: "POST", url: "/accounts" }, null, (data) =>
        parseRecoveryKey(String(data.token)),
      ),

    eraseAccount: (token: string) =>
      call({ method: "DELETE", url: "/accounts/me" }, token, (data) => !data),

    async push(token: string, items: WireItem[]) {
      const request = { method: "POST", url: "/sync/push", data: items };
      const result = await call<PushResult>(request, token, (data) => data.serverTime);
      requireReadable(result.overwritten.map(({ item }) => item));
      return result;
    },

    async pull(token: string, since: string | null, kind?: Kind) {
      const request = { url: "/sync/pull", params: { since, kind } };
      const page = await call<PullResult>(request, token, (data) => data.serverTime);
      if (!page.more && !page.totals) throw new ServerError("serverOutdated");
      requireReadable(page.records);
      return page;
    },
  };
}

export type Client = ReturnType<typeof createClient>;
