import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach } from 'vitest';

/** A status and a body, or null for a service that never answers. */
export type Answer = [status: number, body: unknown] | null;

/** A stand-in on loopback for Photon, OSRM or a language model, built from their documented replies. */
export function useService() {
  const service = {
    url: '',
    answer: (_url: URL): Answer => null,
    requests: [] as { url: URL; headers: IncomingHttpHeaders; body: string }[],
  };
  const server = createServer(async (request, response) => {
    const url = new URL(request.url!, service.url);
    service.requests.push({ url, headers: request.headers, body: await text(request) });
    const answer = service.answer(url);
    if (answer)
      response.writeHead(answer[0]).end(typeof answer[1] === 'string' ? answer[1] : JSON.stringify(answer[1]));
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    service.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });
  beforeEach(() => void (service.requests = []));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return service;
}

export const photonFeature = (name: string | undefined, tag: string, rest = {}) => ({
  geometry: { type: 'Point', coordinates: [-2.79, 56.34] },
  properties: { name, osm_key: tag.split(':')[0], osm_value: tag.split(':')[1], ...rest },
});
