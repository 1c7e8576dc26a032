/**
 * An in-memory stand-in for the server's accounts API and event socket, used by the Jest tests.
 * Tests add the other routes that they need with `addRoutes`.
 */
import { AxiosError } from 'axios';

const COMPANY = {
  id: 'company-1',
  name: 'North Star Lighting',
  timeZone: 'America/Chicago',
  projectNumbersBeta: false,
  logo: null,
};

export const TEST_USERS = {
  admin: {
    id: 'user-1',
    name: 'Dana Reyes',
    email: 'admin@test.example',
    role: 'admin',
    clientId: null,
  },
  staff: {
    id: 'user-2',
    name: 'Sam Okafor',
    email: 'staff@test.example',
    role: 'staff',
    clientId: null,
  },
  crew: {
    id: 'user-3',
    name: 'Luis Ortega',
    email: 'crew@test.example',
    role: 'crew',
    clientId: null,
  },
  client: {
    id: 'user-4',
    name: 'Mia Chen',
    email: 'client@test.example',
    role: 'client',
    clientId: 'client-1',
  },
};

/** Throw this from a route handler to answer with the server's error format. */
export class HttpError extends Error {
  constructor(status, message, { code = 'error', fields = {} } = {}) {
    super(message);
    this.response = { status, data: { code, message, fields } };
  }
}

/** Throw this from a route handler to give no response. */
export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function createTimeoutError() {
  return new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED);
}

/** Matches "GET /clients/:id" against a request. Returns the path params, or null. */
function matchRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseRequest(config) {
  return {
    method: config.method.toUpperCase(),
    path: config.url,
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.get('Authorization')?.replace('Bearer ', ''),
    idempotencyKey: config.headers.get('Idempotency-Key'),
  };
}

/** `users` may share an email, and each may have its own `company` fields. */
export function createInMemoryAccounts({ users = Object.values(TEST_USERS), company = {} } = {}) {
  const usersByToken = new Map();
  const codesByEmail = new Map();
  const sockets = new Set();
  const requests = [];
  let sessionCount = 0;

  const findUsers = (email) => users.filter((user) => user.email === email);
  const getCompany = (user) => ({ ...COMPANY, ...company, ...user.company });

  function createSession(user) {
    sessionCount += 1;
    const token = `token-${sessionCount}`;
    usersByToken.set(token, user);
    return { token, role: user.role };
  }

  function authenticate(token) {
    if (!usersByToken.has(token)) throw new HttpError(401, 'Sign in again');
    return usersByToken.get(token);
  }

  function getProfile(user) {
    const { id, name, email, role, clientId } = user;
    const accounts = findUsers(email).map((account) => ({
      id: account.id,
      role: account.role,
      name: account.name,
      companyName: getCompany(account).name,
    }));
    return { user: { id, name, email, role, clientId }, company: getCompany(user), accounts };
  }

  let routes = Object.entries({
    'POST /auth/request': ({ body: { email } }) => {
      if (findUsers(email).length === 0) throw new HttpError(404, 'No account found');
      codesByEmail.set(email, String(100000 + requests.length));
    },
    'POST /auth/verify': ({ body: { email, code } }) => {
      if (codesByEmail.get(email) !== code) {
        const message = "That code isn't right. Check it and try again.";
        throw new HttpError(401, message, { code: 'invalid_code', fields: { code: message } });
      }
      codesByEmail.delete(email);
      return createSession(findUsers(email)[0]);
    },
    'GET /auth/me': ({ token }) => getProfile(authenticate(token)),
    'POST /auth/switch': ({ token, body: { userId } }) =>
      createSession(findUsers(authenticate(token).email).find((user) => user.id === userId)),
    'POST /auth/sign-out': ({ token }) => {
      usersByToken.delete(token);
    },
  });

  function handleRequest(request) {
    for (const [route, handler] of routes) {
      const params = matchRoute(route, request);
      if (params) return typeof handler === 'function' ? handler({ ...request, params }) : handler;
    }
    throw new HttpError(404, `No handler for ${request.method} ${request.path}`);
  }

  async function httpAdapter(config) {
    const request = parseRequest(config);
    requests.push(request);
    try {
      // Serializing keeps Redux from freezing the objects that a test owns.
      const data = JSON.stringify((await handleRequest(request)) ?? null);
      return { status: 200, data, headers: {}, config };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      throw new AxiosError(error.message, undefined, config, undefined, error.response);
    }
  }

  function createSocket() {
    const socket = {
      send: () => socket.onmessage({ data: JSON.stringify({ type: 'ready' }) }),
      close: () => sockets.delete(socket),
    };
    sockets.add(socket);
    Promise.resolve().then(() => socket.onopen?.());
    return socket;
  }

  return {
    /** The `server` adapter. */
    adapter: { baseUrl: 'http://api.test', httpAdapter, createSocket },
    createSession,
    getProfile,
    getCode: (email) => codesByEmail.get(email),
    revokeSessions: () => usersByToken.clear(),
    /** Values are response bodies, or functions of `{ params, query, body, token }`. */
    addRoutes: (newRoutes) => {
      routes = [...Object.entries(newRoutes), ...routes];
    },
    getRequests: (route) => requests.filter((request) => matchRoute(route, request)),
    emitEvent: (event) =>
      sockets.forEach((socket) => socket.onmessage({ data: JSON.stringify(event) })),
    closeSockets: (code) =>
      [...sockets].forEach((socket) => {
        socket.close();
        socket.onclose({ code });
      }),
  };
}
