import type { z } from 'zod';

const USER_AGENT = 'golf-scorecard-trips (self-hosted)';
const LARGEST_REPLY_BYTES = 2_000_000;

interface Call<Reply> {
  schema: z.ZodType<Reply>;
  timeoutMs: number;
  /** Makes it a POST. */
  body?: unknown;
  key?: string;
  /** A refusal whose body is an answer, as OSRM's 400 is. */
  alsoRead?: number;
}

async function boundedText(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > LARGEST_REPLY_BYTES) throw new Error('The reply is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Calls a service that the operator hosts. It rejects if that is slow, refuses, or answers in another shape. */
export async function callService<Reply>(
  url: string,
  { schema, timeoutMs, body, key, alsoRead }: Call<Reply>,
): Promise<Reply> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      'user-agent': USER_AGENT,
      ...(body ? { 'content-type': 'application/json' } : {}),
      ...(key ? { authorization: `Bearer ${key}` } : {}),
    },
    body: body ? JSON.stringify(body) : undefined,
    // Only the address that the operator set is ever contacted.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const text = await boundedText(response);
  if (!response.ok && response.status !== alsoRead) throw new Error(`HTTP ${response.status}: ${text.slice(0, 200)}`);
  return schema.parse(JSON.parse(text));
}
