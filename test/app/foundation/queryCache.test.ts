import { setImmediate } from "node:timers/promises";

import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { createPersistOptions } from "@/api/queryClient";
import {
  patchQueryData,
  reloadQueries,
  storeQueryData,
} from "@/lib/queryCache";

function createQuery(name, dataUpdatedAt) {
  return {
    queryKey: [name],
    state: { data: "x".repeat(600_000), dataUpdatedAt },
  };
}

test("persists the newest queries when the cache is too large", async () => {
  const { persister } = createPersistOptions();
  const queries = [createQuery("old", 1), createQuery("new", 2)];

  await persister.persistClient({ clientState: { queries, mutations: [] } });

  const { clientState } = await persister.restoreClient();
  expect(clientState.queries.map(({ queryKey }) => queryKey)).toEqual([
    ["new"],
  ]);
});

describe("during a query's first request", () => {
  const queryKey = ["station"];

  function startRequest() {
    const queryClient = new QueryClient();
    let sendResponse;
    const queryFn = jest
      .fn()
      .mockReturnValueOnce(new Promise((resolve) => (sendResponse = resolve)))
      .mockResolvedValue("second response");
    const observer = new QueryObserver(queryClient, {
      queryKey,
      queryFn,
      gcTime: Infinity,
    });
    observer.subscribe(() => undefined);

    async function finishRequest() {
      sendResponse("first response");
      await setImmediate();
    }
    return { queryClient, queryFn, finishRequest };
  }

  test("a live event is applied to the response", async () => {
    const { queryClient, finishRequest } = startRequest();

    patchQueryData(queryClient, queryKey, (data) => `patched ${data}`);
    await finishRequest();

    expect(queryClient.getQueryData(queryKey)).toBe("patched first response");
  });

  test("a mutation's result is not replaced by the response", async () => {
    const { queryClient, finishRequest } = startRequest();

    storeQueryData(queryClient, queryKey, "saved");
    await finishRequest();

    expect(queryClient.getQueryData(queryKey)).toBe("saved");
  });

  test("a reload ends with a later response", async () => {
    const { queryClient, finishRequest } = startRequest();

    await Promise.all([reloadQueries(queryClient, queryKey), finishRequest()]);

    expect(queryClient.getQueryData(queryKey)).toBe("second response");
  });

  test("several reloads share one further request", async () => {
    const { queryClient, queryFn, finishRequest } = startRequest();

    const reloads = [1, 2, 3].map(() => reloadQueries(queryClient, queryKey));
    await Promise.all([...reloads, finishRequest()]);

    expect(queryFn).toHaveBeenCalledTimes(2);
  });
});
