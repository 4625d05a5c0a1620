/** An in-memory server with the routes of openapi.json. It computes no business figure. */
import type { paths } from '@/api/schema';
import openApi from '../server/openapi.json';
import { buildEmptyValue } from './records';

export const SERVER_URL = 'https://mizania.test';

type Method = 'get' | 'post' | 'put' | 'delete';

export interface ReceivedRequest {
  method: Method;
  route: keyof paths;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  body: Record<string, unknown>;
}

/** A literal route such as /loans/counts has priority over /loans/{loan_id}. */
function findRoute(path: string) {
  const routes = Object.keys(openApi.paths);
  const matchesPath = route => new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`).test(path);
  return routes.includes(path) ? path : routes.find(matchesPath);
}

function getOperation(method: Method, route: string) {
  const operation = openApi.paths[route]?.[method];
  if (!operation) {
    throw new Error(`${method} ${route} is not in openapi.json`);
  }
  return operation;
}

function buildEmptyResponse(method: Method, route: string) {
  const { responses } = getOperation(method, route);
  const schema = (responses[200] ?? responses[201])?.content?.['application/json']?.schema;
  return schema ? buildEmptyValue(schema) : null;
}

export function createErrorResponse(status: number, code: string, values = {}) {
  return Response.json({ code, message: code, ...values }, { status });
}

class InMemoryServer {
  requests: ReceivedRequest[] = [];
  private recordsByPath = new Map<string, { id: string }[]>();
  private handlers = new Map<string, (request: ReceivedRequest) => unknown>();

  reset() {
    this.requests = [];
    this.recordsByPath.clear();
    this.handlers.clear();
  }

  /** GET `path` lists these, GET and PUT `path/{id}` read and change one, POST `path` adds one. */
  addRecords(path: string, records: { id: string }[]) {
    getOperation('get', findRoute(path) ?? path);
    this.recordsByPath.set(path, [...(this.recordsByPath.get(path) ?? []), ...records]);
  }

  /** `response` is a body, a Response, or a function that returns one. Throwing sends nothing. */
  respond(method: Method, route: keyof paths, response: unknown) {
    getOperation(method, route);
    const handler = typeof response === 'function' ? response : () => response;
    this.handlers.set(`${method} ${route}`, handler);
  }

  listRequests(method: Method, route: keyof paths) {
    return this.requests.filter(request => request.method === method && request.route === route);
  }

  fetch = async (request: Request): Promise<Response> => {
    const url = new URL(request.url);
    const text = await request.text();
    const received = {
      method: request.method.toLowerCase(),
      route: findRoute(url.pathname) ?? url.pathname,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: text ? JSON.parse(text) : {},
    };
    this.requests.push(received);
    const handler = this.handlers.get(`${received.method} ${received.route}`);
    const result = await (handler ? handler(received) : this.accessRecords(received));
    return result instanceof Response ? result.clone() : Response.json(result);
  };

  private accessRecords({ method, route, path, body }: ReceivedRequest) {
    const emptyResponse = buildEmptyResponse(method, route);
    const [, collectionPath, id] = path.match(/^(.*)\/([^/]*)$/);
    const record = this.recordsByPath.get(collectionPath)?.find(item => item.id === id);
    if (record) {
      return Object.assign(record, body);
    }
    const records = this.recordsByPath.get(path) ?? [];
    if (method === 'get') {
      return emptyResponse?.items ? { ...emptyResponse, items: records } : emptyResponse;
    }
    const createdRecord = { ...emptyResponse, ...body };
    this.recordsByPath.set(path, [createdRecord, ...records]);
    return createdRecord;
  }
}

export const server = new InMemoryServer();
