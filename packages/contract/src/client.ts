import type { z } from 'zod';
import { ENDPOINTS, splitRoute } from './endpoints';
import type { Access, Endpoint, EndpointName, Fields, HttpMethod, Reply } from './endpoints';
import { ApiError, errorReplySchema } from './errors';

export const API_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  name: EndpointName;
  method: HttpMethod;
  /** With its query, ready to append to the server's address. */
  path: string;
  body: object | undefined;
  access: Access;
  /** A ticket or pairing secret, given by the caller in place of the session's token. */
  bearer: string | undefined;
  /** Whether a successful reply is a file. The transport then gives its body as a `Uint8Array`. */
  bytes: boolean;
  signal: AbortSignal | undefined;
}

/** Resolves for any status, with JSON parsed, and rejects only when no answer came. */
export type Transport = (request: ApiRequest) => Promise<{ status: number; body: unknown }>;

export type CallOptions = Partial<Pick<ApiRequest, 'bearer' | 'signal'>>;

export type ApiClient = {
  [Name in EndpointName]: (
    fields: unknown extends Fields<Name> ? void : Fields<Name>,
    options?: CallOptions,
  ) => Promise<Reply<Name>>;
};

type Values = Record<string, unknown>;

const pick = (schema: z.ZodObject | undefined, fields: Values): [string, unknown][] =>
  Object.entries(fields).filter(
    ([key, value]) => value !== undefined && key in (schema?.shape ?? {}),
  );

const call = async (
  transport: Transport,
  name: EndpointName,
  fields: Values = {},
  { bearer, signal }: CallOptions = {},
): Promise<unknown> => {
  const endpoint: Endpoint = ENDPOINTS[name];
  const [method, pattern] = splitRoute(endpoint);
  const path = pattern.replace(/:(\w+)/g, (_, key) => encodeURIComponent(String(fields[key])));
  const query = pick(endpoint.query, fields)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  const { status, body } = await transport({
    name,
    method,
    path: query ? `${path}?${query}` : path,
    body: endpoint.body && Object.fromEntries(pick(endpoint.body, fields)),
    access: endpoint.access,
    bearer,
    bytes: endpoint.reply === 'bytes',
    signal,
  });
  if (status !== 200) {
    // A proxy's or captive portal's own 401 is not ours, and must not end the session.
    const { code, ...details } = errorReplySchema.safeParse(body).data ?? { code: 'server_error' };
    throw new ApiError(code, details);
  }
  if (endpoint.reply === 'bytes') {
    return body;
  }
  const reply = endpoint.reply.safeParse(body);
  if (!reply.success) {
    throw new ApiError('server_error');
  }
  return reply.data;
};

/** One typed function for each endpoint. A refusal rejects with an `ApiError`. */
export const createApiClient = (transport: Transport): ApiClient =>
  Object.fromEntries(
    (Object.keys(ENDPOINTS) as EndpointName[]).map(name => [
      name,
      (fields?: Values, options?: CallOptions) => call(transport, name, fields, options),
    ]),
  ) as unknown as ApiClient;
