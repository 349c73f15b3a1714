import type { paths } from '@data/api/schema.generated';

export type HttpMethod = 'get' | 'put' | 'post' | 'delete';

export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type JsonContent<Message, Fallback> = Message extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : Fallback;

type RequestBody<Operation> = Operation extends { requestBody: infer Message }
  ? JsonContent<Message, never>
  : never;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)], void>
  : never;

type PathParameterName<Operation> = Operation extends { parameters: { path: infer Parameters } }
  ? keyof Parameters & string
  : never;

export interface RouteRequest<Operation> {
  request: Request;
  query: URLSearchParams;
  getParameter(name: PathParameterName<Operation>): string;
  readBody(): Promise<RequestBody<Operation>>;
}

type Awaitable<Value> = Value | Promise<Value>;

/** The JSON body, nothing for status 204, or a complete response. */
export type RouteResult<Operation> = Awaitable<ResponseBody<Operation> | Response>;

/** A route handler throws this to reply with `{code, message}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`status=${status}, code=${code}`);
  }
}

/** Turns `/days/{day_id}` into a pattern with a named group for each parameter. */
export function compilePath(path: string) {
  return new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
}

export function createErrorResponse({ status, code, message }: HttpError) {
  return new Response(JSON.stringify({ code, message }), { status });
}

export async function runHandler(handler: () => unknown) {
  try {
    const result = await handler();
    if (result instanceof Response) {
      return result;
    }
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  } catch (error) {
    if (error instanceof HttpError) {
      return createErrorResponse(error);
    }
    throw error;
  }
}
