import { errorBody, type List } from '@wedding/contract';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { serverAddress } from '../device/serverAddress';
import { Refused, Unanswered } from './failure';

const http = create({ baseURL: serverAddress, timeout: 15_000, transitional: { clarifyTimeoutError: true } });

export interface Caller {
  token: string;
  onAnswer(): void;
  onSilence(): void;
  onSignedOut(): void;
}

let caller: Caller | undefined;

const bearerOf = (sender: Caller | undefined) => sender && `Bearer ${sender.token}`;

export function callAs(next: Caller | undefined) {
  caller = next;
}

/** For a picture, which the platform fetches by itself. */
export const guardedAddressOf = (path: string) => ({
  uri: serverAddress + path,
  authorization: bearerOf(caller) ?? '',
});

function toFailure(error: unknown) {
  if (!isAxiosError(error)) return error;
  const { response, code } = error;
  // A proxy's error page or a Wi-Fi sign-in page is not our server speaking, and 503 decides nothing.
  const body = errorBody.safeParse(response?.data).data;
  if (response && body && response.status !== 503) return new Refused(response.status, body);
  return new Unanswered(code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

export async function call<Answer = void>(config: AxiosRequestConfig): Promise<Answer> {
  const sender = caller;
  // An answer that outlives its session must not touch the next one.
  const listener = () => (caller === sender ? sender : undefined);
  try {
    const { data, headers } = await http.request<Answer>({
      ...config,
      headers: { authorization: bearerOf(sender), ...config.headers },
    });
    if (String(headers['content-type']).startsWith('text/html')) throw new Unanswered('unreachable');
    listener()?.onAnswer();
    return data;
  } catch (error) {
    const failure = toFailure(error);
    if (failure instanceof Unanswered) listener()?.onSilence();
    if (failure instanceof Refused && failure.body.code === 'signed_out') listener()?.onSignedOut();
    throw failure;
  }
}

export const get = <Answer>(url: string, params?: object) => call<Answer>({ url, params });
export const list = async <Item>(url: string, params?: object) => (await get<List<Item>>(url, params)).items;
export const post = <Answer = void>(url: string, data: object = {}) =>
  call<Answer>({ method: 'POST', url, data });
export const patch = <Answer>(url: string, data: object) => call<Answer>({ method: 'PATCH', url, data });
export const remove = (url: string) => call({ method: 'DELETE', url });

export const isServerUp = () =>
  http.get<{ status?: string }>('/health', { timeout: 4000 }).then(
    ({ data }) => data.status === 'ok',
    () => false,
  );
