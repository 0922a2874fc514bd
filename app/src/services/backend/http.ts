import { API_TIMEOUT_MS, type ApiRequest, type Transport } from '@iptv-player/contract';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

import { platform } from '../device';
import { isOnline } from '../network/connectivity';
import { noteHost } from '../network/hosts';
import { BackendError, type BackendErrorCode } from './errors';

const client = axios.create({
  adapter: 'fetch',
  timeout: API_TIMEOUT_MS,
  validateStatus: null,
  // Without Request and Response, whose React Native versions cannot stream, axios calls fetch plainly.
  env: {
    fetch: (url: string, init: RequestInit) =>
      fetch(url, { ...init, credentials: 'omit', cache: 'no-store' }),
    Request: null,
    Response: null,
  } as unknown as AxiosRequestConfig['env'],
});

const reasonFor = (error: unknown, signal: AbortSignal | undefined): BackendErrorCode => {
  if (signal?.aborted) {
    return 'cancelled';
  }
  if (!isOnline()) {
    return 'offline';
  }
  return isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
};

export const send = async (
  address: string,
  { method, path, body, bytes, signal }: ApiRequest,
  bearer: string | null,
): ReturnType<Transport> => {
  noteHost(address, 'backend', null);
  try {
    const { status, data } = await client.request<unknown>({
      baseURL: address,
      url: path,
      method,
      data: body,
      signal,
      // False leaves a header out. axios would otherwise call an empty POST a form.
      headers: {
        Authorization: bearer !== null && `Bearer ${bearer}`,
        'Content-Type': body !== undefined && 'application/json',
        // expo/fetch drops the `cache` option, and a sync reply holds source passwords.
        'Cache-Control': platform !== 'web' && 'no-store',
      },
      responseType: bytes ? 'arraybuffer' : 'json',
    });
    if (!bytes) {
      return { status, body: data };
    }
    const file = new Uint8Array(data as ArrayBuffer);
    return { status, body: status === 200 ? file : parseRefusal(file) };
  } catch (error) {
    // axios's own error holds the whole request, with its token and body.
    throw new BackendError(reasonFor(error, signal));
  }
};

const parseRefusal = (bytes: Uint8Array): unknown => {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
};
