import pg from 'pg';
import { connectionOptions } from './postgres';

const CHANNEL = 'golf_events';
/** PostgreSQL refuses a notification of 8,000 bytes, so a batch goes in pieces. */
const PIECE = /.{1,7900}/g;
/** Sent in place of messages that could not be. */
const GAP = 'gap';
const RECONNECT_MS = 500;
const ROLL_CALL_MS = 2000;
const QUERY_TIMEOUT_MS = 5000;

interface Listener<Message> {
  onMessage: (message: Message) => void;
  onGap: () => void;
  onPeerLost?: () => void;
}

/** Each piece starts with how many follow it. That also keeps equal pieces apart, which PostgreSQL would merge. */
function toPieces(batch: unknown): string[] {
  const pieces = Buffer.from(JSON.stringify(batch)).toString('base64').match(PIECE)!;
  return pieces.map((piece, at) => `${pieces.length - at - 1} ${piece}`);
}

/**
 * Carries messages, in order, to every other server on a database through LISTEN/NOTIFY. It has a connection of its
 * own and sends what has gathered in one statement, so no commit waits for it.
 */
export async function openChannel<Message>(
  url: string,
  listener: Listener<Message>,
): Promise<{ send: (message: Message) => void; close: () => Promise<void> }> {
  let client: pg.Client | null = null;
  let closed = false;
  let waiting: Message[] = [];
  let lostSome = false;
  let peers: number[] = [];
  let timer: NodeJS.Timeout | undefined;
  let queue = Promise.resolve();

  /** Runs one job at a time. A job that fails gives its connection up, and the next roll call makes another. */
  function inTurn(job: () => Promise<void>): Promise<void> {
    return (queue = queue.then(job).catch(() => {
      void client?.end();
      client = null;
    }));
  }

  async function connect(): Promise<void> {
    const options = { ...connectionOptions(url), application_name: CHANNEL, query_timeout: QUERY_TIMEOUT_MS };
    client = new pg.Client(options).on('error', () => undefined);
    await client.connect();
    const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
    // One statement's notifications arrive together, so pieces from different servers never mix.
    let gathered = '';
    client.on('notification', ({ processId, payload = '' }) => {
      if (processId === rows[0]?.pid) return;
      if (!peers.includes(processId)) peers.push(processId);
      const [following, piece] = payload.split(' ');
      gathered += piece ?? '';
      if (following !== '0') return;
      const batch = JSON.parse(Buffer.from(gathered, 'base64').toString()) as Message[] | typeof GAP;
      gathered = '';
      if (batch === GAP) listener.onGap();
      else batch.forEach((message) => listener.onMessage(message));
    });
    await client.query(`listen ${CHANNEL}`);
  }

  async function notify(batch: Message[] | typeof GAP): Promise<void> {
    lostSome = true;
    await client!.query(`select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) as piece`, [toPieces(batch)]);
    lostSome = false;
  }

  async function flush(): Promise<void> {
    const batch = waiting;
    waiting = [];
    if (client) await notify(batch);
    else lostSome = true;
  }

  /** Mends a lost connection and notices servers that have gone. */
  async function rollCall(): Promise<void> {
    if (!client) {
      await connect();
      peers = [];
      listener.onGap();
      if (lostSome) await notify(GAP);
    }
    const known = [...peers];
    const { rows } = await client!.query<{ pid: number }>(
      'select pid from pg_stat_activity where application_name = $1 and datname = current_database()',
      [CHANNEL],
    );
    peers = rows.map(({ pid }) => pid);
    if (known.some((pid) => !peers.includes(pid))) listener.onPeerLost?.();
  }

  function scheduleRollCall(): void {
    if (closed) return;
    timer = setTimeout(() => inTurn(rollCall).then(scheduleRollCall), client ? ROLL_CALL_MS : RECONNECT_MS);
  }

  await connect();
  scheduleRollCall();

  return {
    send(message) {
      if (!closed && waiting.push(message) === 1) void inTurn(flush);
    },
    async close() {
      closed = true;
      clearTimeout(timer);
      await inTurn(async () => client?.end());
    },
  };
}
