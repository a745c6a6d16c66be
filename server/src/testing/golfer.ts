/* eslint-disable @typescript-eslint/no-explicit-any -- replies are whatever the server sent */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

/** One HTTP request. A JSON reply is parsed, and any other is text. */
export async function request(url: string, method: string, token?: string, body?: unknown): Promise<Reply> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData),
  });
  const json = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: await (json ? response.json() : response.text()), headers: response.headers };
}

/** An API client for a session. `send` returns any reply; the others return the body, and throw on a refusal. */
export function apiClient(url: string, token: string) {
  const send = (method: string, path: string, body?: unknown) => request(url + path, method, token, body);
  const succeed = (method: string) => async (path: string, body?: unknown) => {
    const reply = await send(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };

  /** Opens a signed-in socket. `next` waits for the next event of a type that has not been taken yet. */
  async function listen() {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/realtime`);
    const events: any[] = [];
    const taken = new Set();
    socket.on('message', (data) => events.push(JSON.parse(String(data))));
    async function next(type: string) {
      for (;;) {
        const event = events.find((candidate) => candidate.type === type && !taken.has(candidate));
        if (event) return (taken.add(event), event);
        await once(socket, 'message');
      }
    }
    /** Waits until everything that the server has sent so far has arrived. */
    const flush = () => (socket.send('{"type":"ping"}'), next('pong'));
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'auth', token }));
    await next('ready');
    return { socket, events, next, flush };
  }

  const [get, post, put, patch, remove] = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].map(succeed);
  return { token, send, get, post, put, patch, delete: remove, listen };
}

/** Signs a new user in through the stand-in, with their name and country set. */
export async function signUp(url: string, name: string) {
  const providerToken = `local:${randomUUID().slice(0, 13)}`;
  const { body } = await request(`${url}/auth/session`, 'POST', undefined, { providerToken });
  const client = apiClient(url, body.token);
  await client.patch('/me', { displayName: name, country: 'GB' });
  return { ...client, id: body.user.id as string, name, providerToken };
}

export type Golfer = Awaited<ReturnType<typeof signUp>>;

export async function befriend(golfer: Golfer, ...others: Golfer[]) {
  for (const other of others) {
    const { id } = await golfer.post('/friendships', { addresseeId: other.id });
    await other.post(`/friendships/${id}/accept`);
  }
}
