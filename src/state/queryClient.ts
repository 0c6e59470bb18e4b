import { notifyManager, QueryClient } from "@tanstack/react-query";

// By default a result waits for a timer, and a screen would show its old one for a frame.
notifyManager.setScheduler(queueMicrotask);

/** For data on this device: it needs no network, only a write outdates it, and only open screens hold it. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
