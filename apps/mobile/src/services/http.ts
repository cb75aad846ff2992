import type { Refusal } from '@brickbid/domain/contract';
import { SECOND } from '@brickbid/domain/time';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { ApiError, OFFLINE_MESSAGE } from './api-error';
import { isOnline } from './connection';

const inBrowser = Platform.OS === 'web';

export const API_PATH = '/api/v1';

/** Turns a path on the server, such as a photo's `url`, into a full address. */
export function absoluteUrl(path: string): string {
  const origin = inBrowser ? location.origin : (Constants.expoConfig?.extra?.apiUrl as string | undefined);
  if (!origin) throw new Error("Set BRICKBID_API_URL to the server's address when building for phones");
  return origin.replace(/\/$/, '') + path;
}

export const http = create({
  timeout: 20 * SECOND,
  headers: inBrowser ? { 'X-Refresh-Cookie': '1' } : {},
});

const offline = () => new ApiError(0, { reason: 'offline', message: OFFLINE_MESSAGE });

function explain(error: unknown): unknown {
  if (isCancel(error)) return ApiError.signedOut();
  if (!isAxiosError<Refusal | undefined>(error)) return error;
  if (!error.response) {
    const message = "Can't reach BrickBid. Check your connection and try again.";
    return isOnline() ? new ApiError(0, { reason: 'unreachable', message }) : offline();
  }
  const { status, data } = error.response;
  // Without a reason, the answer came from something in between, such as a proxy or a Wi-Fi sign-in page.
  return data?.reason
    ? new ApiError(status, data)
    : new ApiError(502, { reason: 'unavailable', message: "BrickBid isn't answering. Try again shortly." });
}

/** One call to the API, as nobody in particular. */
export async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  if (!isOnline()) throw offline();
  try {
    return (await http.request<Reply>({ baseURL: absoluteUrl(API_PATH), ...request })).data;
  } catch (error) {
    throw explain(error);
  }
}
