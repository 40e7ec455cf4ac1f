import { facilityBusy } from '../errors';

/** How long a request is worth keeping waiting. */
export interface Patience {
  msLeft(): number;
  /** Throws once the time is up, or the caller has hung up. */
  check(): void;
}

export interface Caller {
  socket: { destroyed: boolean };
}

export function patienceOf({ socket }: Caller, waitMs: number): Patience {
  const end = performance.now() + waitMs;
  const msLeft = () => end - performance.now();
  return {
    msLeft,
    check() {
      // Not Fastify's `request.signal`, which also fires when the body has been read.
      if (socket.destroyed || msLeft() <= 0) throw facilityBusy();
    },
  };
}

type Queue = Set<() => void>;

async function waitIn(queue: Queue, patience: Patience) {
  await new Promise<void>((resolve, reject) => {
    const giveUp = setTimeout(() => {
      queue.delete(enter);
      reject(facilityBusy());
    }, patience.msLeft());
    function enter() {
      clearTimeout(giveUp);
      resolve();
    }
    queue.add(enter);
  });
}

/** Within this process, lets one request of each facility work at a time. The others wait without a connection. */
export function createTurns() {
  const queues = new Map<string, Queue>();

  return async function inTurn<T>(facilityId: string, patience: Patience, work: () => Promise<T>) {
    const mustWait = queues.has(facilityId);
    const queue = queues.get(facilityId) ?? new Set();
    queues.set(facilityId, queue);
    if (mustWait) await waitIn(queue, patience);
    try {
      if (mustWait) patience.check();
      return await work();
    } finally {
      const [next] = queue;
      if (next && queue.delete(next)) next();
      else queues.delete(facilityId);
    }
  };
}
