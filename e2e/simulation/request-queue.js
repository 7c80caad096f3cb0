function throwNetworkError() {
  throw new Error("Network Error");
}

function buildResponse(config, status, data) {
  return { config, status, data, headers: {} };
}

/** What can happen to a request. Each function resolves to the response that the app receives. */
export const NETWORK_FAULTS = {
  lostRequest: async () => throwNetworkError(),
  lostResponse: (config, sendRequest) => sendRequest(config).then(throwNetworkError),
  serverError: async (config) => buildResponse(config, 503, { code: "service_unavailable" }),
  gatewayTimeout: (config, sendRequest) =>
    sendRequest(config).then(() => buildResponse(config, 504, "<h1>Gateway Timeout</h1>")),
  captivePortal: async (config) => buildResponse(config, 401, "<h1>Sign in to Wi-Fi</h1>"),
  duplicateRequest: async (config, sendRequest) =>
    (await Promise.all([sendRequest(config), sendRequest(config)]))[1],
};

function sendUnchanged(config, sendRequest) {
  return sendRequest(config);
}

/**
 * Holds the sync and photo requests of a phone until the simulation delivers them, so that the seed
 * decides what happens between any two requests of a cycle.
 */
export function createRequestQueue(network) {
  const requests = new Set();

  network.interceptRequest = (config, sendRequest) => {
    if (!/^\/(sync|photos)/.test(config.url)) return sendRequest(config);
    return new Promise((resolve, reject) => {
      function cancelRequest() {
        requests.delete(request);
        reject(new Error("Request aborted"));
      }
      const request = { config, sendRequest, resolve, reject, cancelRequest };
      requests.add(request);
      if (config.signal.aborted) cancelRequest();
      else config.signal.addEventListener("abort", cancelRequest);
    });
  };

  return {
    hasRequests: () => requests.size > 0,

    /** Answers the oldest request through `applyFault`, which is one of `NETWORK_FAULTS`. */
    async deliverRequest(applyFault = sendUnchanged) {
      const [request] = requests;
      const { config, sendRequest, resolve, reject, cancelRequest } = request;
      requests.delete(request);
      config.signal.removeEventListener("abort", cancelRequest);
      await applyFault(config, sendRequest).then(resolve, reject);
    },

    /** Lets every later request through at once. */
    stopIntercepting() {
      network.interceptRequest = sendUnchanged;
    },
  };
}
