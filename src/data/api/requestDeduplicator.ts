type RequestDeduplicator<Result> = (
  key: string,
  sendRequest: () => Promise<Result>,
) => Promise<Result>;

/** Concurrent calls with the same `key` share one request. A settled request is not retained. */
export function createRequestDeduplicator<Result>(): RequestDeduplicator<Result> {
  const pendingRequests = new Map<string, Promise<Result>>();

  return (key, sendRequest) => {
    const request =
      pendingRequests.get(key) ?? sendRequest().finally(() => pendingRequests.delete(key));
    pendingRequests.set(key, request);
    return request;
  };
}
