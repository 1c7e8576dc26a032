export function createServerAdapter(baseUrl) {
  return { baseUrl: baseUrl.replace(/\/+$/, ''), createSocket: (url) => new WebSocket(url) };
}
