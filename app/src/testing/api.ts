import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { api } from '@/services/api/client';

class Refusal {
  constructor(
    readonly status: number,
    readonly error: object,
  ) {}
}

export const refuse = (status: number, message = 'Refused', field?: string) =>
  new Refusal(status, { code: 'refused', message, field });

/**
 * Answers requests by keys such as `GET /rounds`, with a body, a `refuse(…)` or a function of the request's body.
 * Any other request gets no reply. Returns the requests as they are made.
 */
export function answerApi(routes: Record<string, unknown>) {
  const requests: { route: string; body: unknown; config: InternalAxiosRequestConfig }[] = [];
  api.defaults.adapter = axios.defaults.adapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url?.replace(/^https?:\/\/[^/]+/, '')}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, body, config });
    if (!(route in routes)) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const answer = routes[route];
    const data = typeof answer === 'function' ? await answer(body, config) : answer;
    const response = { status: 200, statusText: '', headers: {}, config, data };
    if (!(data instanceof Refusal)) return response;
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, {
      ...response,
      status: data.status,
      data: { error: data.error },
    });
  };
  return requests;
}
