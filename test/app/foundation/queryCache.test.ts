import { createPersistOptions } from "@/api/queryClient";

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
