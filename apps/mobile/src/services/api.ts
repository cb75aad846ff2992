import type { AxiosRequestConfig, Method } from 'axios';
import { currentSession } from '@/stores/session';
import { ApiError } from './api-error';
import { send } from './http';
import { accessToken } from './tokens';

type Request = Omit<AxiosRequestConfig, 'headers'> & { headers?: Record<string, string> };

async function call<Reply>(request: Request): Promise<Reply> {
  const session = currentSession();
  if (!session) return send(request);

  const sendWith = (token: string) =>
    send<Reply>({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
      signal: session.ended,
    });

  const token = await accessToken(session);
  try {
    return await sendWith(token);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) throw error;
    return sendWith(await accessToken(session, token));
  }
}

const write =
  (method: Method) =>
  <Reply>(url: string, data?: unknown, config?: Request) =>
    call<Reply>({ ...config, method, url, data });

/** Calls the API as the signed-in account. Needs no React tree. Every failure is an `ApiError`. */
export const api = {
  get: <Reply>(url: string, params?: object, config?: Request) => call<Reply>({ ...config, url, params }),
  post: write('POST'),
  put: write('PUT'),
  patch: write('PATCH'),
  delete: write('DELETE'),
};
