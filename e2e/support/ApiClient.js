import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { settings } from './settings.cjs';

/** Calls the API with a bearer token. Every method but `send` throws on an error status. */
export class ApiClient {
  constructor(request, token) {
    this.request = request;
    this.token = token;
  }

  /** Returns Playwright's APIResponse whatever its status, for tests that expect a refusal. */
  send(method, apiPath, options) {
    const headers = this.token ? { Authorization: `Bearer ${this.token}` } : {};
    return this.request.fetch(settings.apiUrl + apiPath, { method, headers, ...options });
  }

  async fetchJson(method, apiPath, options) {
    const response = await this.send(method, apiPath, options);
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${apiPath} returned ${response.status()}: ${body}`);
    }
    return body ? JSON.parse(body) : null;
  }

  get(apiPath, params) {
    return this.fetchJson('GET', apiPath, { params });
  }

  post(apiPath, data) {
    return this.fetchJson('POST', apiPath, { data });
  }

  patch(apiPath, data) {
    return this.fetchJson('PATCH', apiPath, { data });
  }

  delete(apiPath) {
    return this.fetchJson('DELETE', apiPath);
  }

  async uploadPhoto(filePath) {
    const buffer = await readFile(filePath);
    const file = { name: path.basename(filePath), mimeType: 'image/jpeg', buffer };
    return this.fetchJson('POST', '/media', { multipart: { file } });
  }
}
