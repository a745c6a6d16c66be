import websocket from '@fastify/websocket';
import { UNAUTHORISED_CLOSE, type ServerMessage } from '@golf/core/schemas/events';
import type { FastifyPluginAsync } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { sessionUser } from '../accounts/sessions';
import { trackPresence } from './presence';

export const MAX_SOCKETS_PER_USER = 20;
const MAX_MESSAGE_BYTES = 1024;
const MAX_MESSAGES_PER_HEARTBEAT = 100;
const AUTH_DEADLINE_MS = 10_000;
const HEARTBEAT_MS = 15_000;
const POLICY_CLOSE = 1008;
const SERVER_ERROR_CLOSE = 1011;

const clientMessage = z.union([
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);

function readMessage(data: RawData): z.infer<typeof clientMessage> | null {
  try {
    return clientMessage.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

export const realtimeRoutes: FastifyPluginAsync = async (app) => {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
  });
  const notePresence = trackPresence(app);
  const { sockets } = app.hub;

  function admit(socket: WebSocket, userId: string): void {
    const own = sockets.get(userId) ?? new Set<WebSocket>();
    // The oldest gives way: it is the likeliest to be a dead connection that has not timed out yet.
    if (own.size >= MAX_SOCKETS_PER_USER) [...own][0]?.terminate();
    sockets.set(userId, own.add(socket));
    notePresence(userId);
    socket.once('close', () => {
      own.delete(socket);
      if (own.size === 0) sockets.delete(userId);
      notePresence(userId);
    });
  }

  const schema = { summary: 'The WebSocket that carries live events' };
  app.get('/realtime', { websocket: true, config: { public: true }, schema }, (socket) => {
    const send = (message: ServerMessage): void => socket.send(JSON.stringify(message));
    const deadline = setTimeout(() => socket.close(UNAUTHORISED_CLOSE), AUTH_DEADLINE_MS);
    let askedToSignIn = false;
    let answered = true;
    let messages = 0;

    // A timer for each socket spreads the pings out, where one for all would stall the server every beat.
    const heartbeat = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      messages = 0;
      socket.ping();
    }, HEARTBEAT_MS);

    async function signIn(token: string): Promise<void> {
      askedToSignIn = true;
      const userId = await sessionUser(app.db, token);
      if (!userId) return socket.close(UNAUTHORISED_CLOSE);
      if (socket.readyState !== socket.OPEN) return;
      clearTimeout(deadline);
      admit(socket, userId);
      send({ type: 'ready' });
      // A sign-out closes the sockets that it finds, and one during the first look-up did not find this.
      if (!(await sessionUser(app.db, token))) socket.close(UNAUTHORISED_CLOSE);
    }

    socket.on('pong', () => (answered = true));
    socket.on('message', (data) => {
      const message = readMessage(data);
      if (!message || ++messages > MAX_MESSAGES_PER_HEARTBEAT) socket.close(POLICY_CLOSE);
      else if (message.type === 'ping') send({ type: 'pong' });
      else if (!askedToSignIn) signIn(message.token).catch(() => socket.close(SERVER_ERROR_CLOSE));
    });
    socket.once('close', () => {
      clearTimeout(deadline);
      clearInterval(heartbeat);
    });
  });
};
