import { type ApiSchemas, SERVER_TIME_HEADER } from '@data/api/client';
import type { paths } from '@data/api/schema.generated';
import type { SocketListeners } from '@services/network';
import { FakeClock } from '@test/fakes/fakeClock';
import type { FakeServer } from '@test/fakes/fakeNetwork';

import { addAccountRoutes } from './accountRoutes';
import { EventSockets } from './eventSockets';
import { FailureInjector } from './failures';
import { RecordTable } from './recordTable';
import {
  compilePath,
  createErrorResponse,
  HttpError,
  type HttpMethod,
  type PathWithMethod,
  type RouteRequest,
  type RouteResult,
  runHandler,
} from './routing';
import { addSyncRoutes } from './syncRoutes';

export interface ServerUser {
  id: string;
  /** The token of the session that `addUser` opens. */
  token: string;
  /** `POST /auth/session` exchanges it for a new session. */
  authorizationCode: string;
  profile: ApiSchemas['ProfileResponse'];
  days: RecordTable<ApiSchemas['DayResponse']>;
  /** By day id. */
  tracks: Map<string, Uint8Array>;
  plannedRoutes: RecordTable<ApiSchemas['PlannedRouteResponse']>;
}

interface Route {
  method: HttpMethod;
  pattern: RegExp;
  handle(request: Request, url: URL): unknown;
}

/** Serves accounts, days, planned routes and events. `addRoute` extends it. */
export class InMemoryServer implements FakeServer {
  readonly clock = new FakeClock();
  readonly failures = new FailureInjector();
  readonly users = new Map<string, ServerUser>();
  /** User ids by token. Deleting an entry revokes the session. */
  readonly sessions = new Map<string, string>();
  readonly events = new EventSockets((token) => this.findUser(token)?.id);
  /** Every request so far, such as `GET /me`. */
  readonly requestLines: string[] = [];
  private readonly routes: Route[] = [];
  private addedUserCount = 0;

  constructor() {
    addAccountRoutes(this);
    addSyncRoutes(this);
  }

  /** The first user is `user-1` with `token-1`, the defaults of `createTestAccountContext`. */
  addUser(overrides: Partial<ServerUser['profile']> = {}) {
    this.addedUserCount += 1;
    const userNumber = this.addedUserCount;
    const profile: ServerUser['profile'] = {
      id: `user-${userNumber}`,
      email: `skier${userNumber}@example.com`,
      displayName: `Skier ${userNumber}`,
      units: 'metric',
      weightKg: null,
      healthExport: false,
      locale: 'en',
      createdAt: this.clock.getTime(),
      ...overrides,
    };
    const user: ServerUser = {
      id: profile.id,
      token: `token-${userNumber}`,
      authorizationCode: `code-${userNumber}`,
      profile,
      days: new RecordTable(),
      tracks: new Map(),
      plannedRoutes: new RecordTable(),
    };
    this.users.set(user.id, user);
    this.sessions.set(user.token, user.id);
    return user;
  }

  addPublicRoute<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    handler: (request: RouteRequest<paths[Path][Method]>) => RouteResult<paths[Path][Method]>,
  ) {
    const pattern = compilePath(path);
    this.routes.unshift({
      method,
      pattern,
      handle: (request, url) =>
        handler({
          request,
          query: url.searchParams,
          getParameter: (name) =>
            decodeURIComponent(pattern.exec(url.pathname)?.groups?.[name] ?? ''),
          readBody: () => request.json(),
        }),
    });
  }

  /** The route replies 401 without a valid token. It replaces an earlier route for `path`. */
  addRoute<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    handler: (
      request: RouteRequest<paths[Path][Method]> & { user: ServerUser; token: string },
    ) => RouteResult<paths[Path][Method]>,
  ) {
    this.addPublicRoute(method, path, (routeRequest) => {
      const token = routeRequest.request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
      const user = this.findUser(token);
      if (!user) {
        throw new HttpError(401, 'unauthorized');
      }
      return handler({ ...routeRequest, user, token });
    });
  }

  async handleRequest(request: Request) {
    const url = new URL(request.url);
    const requestLine = `${request.method} ${url.pathname}`;
    this.requestLines.push(requestLine);

    const failure = this.failures.takeFailure(requestLine);
    if (failure === 'unreachable') {
      throw new TypeError('Network request failed');
    }
    if (failure === 'captivePortal') {
      return new Response('<html>Wi-Fi login</html>', { status: 401 });
    }
    const response =
      typeof failure === 'object'
        ? createErrorResponse(new HttpError(failure.status, failure.code))
        : await runHandler(() => this.findRoute(request, url).handle(request, url));
    await this.failures.waitForRelease(requestLine);
    if (failure === 'lostReply') {
      throw new TypeError('Network request failed');
    }
    response.headers.set(SERVER_TIME_HEADER, String(this.clock.getTime()));
    return response;
  }

  acceptSocket(listeners: SocketListeners) {
    return this.events.acceptSocket(listeners);
  }

  private findRoute(request: Request, url: URL) {
    const route = this.routes.find(
      ({ method, pattern }) =>
        method === request.method.toLowerCase() && pattern.test(url.pathname),
    );
    if (!route) {
      throw new HttpError(404, 'not_found');
    }
    return route;
  }

  private findUser(token: string) {
    return this.users.get(this.sessions.get(token) ?? '');
  }
}
