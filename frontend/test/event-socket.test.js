const { openEventSocket } = jest.requireActual('@/services/event-socket');

let sockets, handlers, stop;

class HandWorkedSocket {
  sent = [];
  closed = false;
  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
  send(text) {
    this.sent.push(JSON.parse(text));
  }
  close() {
    this.closed = true;
    this.onclose?.();
  }
  receive(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }
}

const latest = () => sockets.at(-1);

function accept() {
  latest().onopen();
  latest().receive({ type: 'ready' });
}

/** Drops the socket, and says how long the next one takes to come. */
function pauseAfterDrop() {
  const droppedAt = Date.now();
  const count = sockets.length;
  latest().onclose();
  jest.advanceTimersToNextTimer();
  expect(sockets).toHaveLength(count + 1);
  return Date.now() - droppedAt;
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = HandWorkedSocket;
  handlers = { token: jest.fn(() => 'first'), onFrame: jest.fn(), onDrop: jest.fn() };
  stop = openEventSocket(handlers);
});

afterEach(() => jest.clearAllTimers());

test('each connection sends the current token as its first frame, never in the address', () => {
  accept();
  handlers.token.mockReturnValue('renewed');
  pauseAfterDrop();
  accept();

  expect(sockets.map(({ sent }) => sent)).toEqual([[{ token: 'first' }], [{ token: 'renewed' }]]);
  expect(latest().url).toBe('ws://localhost:8001/api/events');
  expect(handlers.onFrame.mock.calls).toEqual([[{ type: 'ready' }], [{ type: 'ready' }]]);
});

test('a socket that is quiet for 15 s is pinged, and an answer keeps it', () => {
  accept();
  jest.advanceTimersByTime(14_999);
  expect(latest().sent).toHaveLength(1);
  jest.advanceTimersByTime(1);
  expect(latest().sent.at(-1)).toEqual({ type: 'ping' });

  latest().receive({ type: 'pong' });
  jest.advanceTimersByTime(14_999);
  expect(handlers.onDrop).not.toHaveBeenCalled();
});

test.each([
  ['leaves a ping unanswered', accept, 23_000],
  ['never opens', () => undefined, 8000],
])('a socket that %s is replaced', (_, begin, givenUpAfter) => {
  begin();
  jest.advanceTimersByTime(givenUpAfter - 1);
  expect(sockets[0].closed).toBe(false);
  jest.advanceTimersByTime(1 + 500);
  expect(sockets.map(({ closed }) => closed)).toEqual([true, false]);
  expect(handlers.onDrop).toHaveBeenCalledTimes(1);
});

test.each([
  [1, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [0, [250, 500, 1000, 2000, 4000, 7500, 7500]],
])('with chance at %d, pauses double up to a limit and start over after a success', (chance, pauses) => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(chance);
  const measured = pauses.map(pauseAfterDrop);
  accept();
  measured.push(pauseAfterDrop());
  random.mockRestore();
  expect(measured).toEqual([...pauses, pauses[0]]);
});

test.each([
  ['open', accept],
  ['waiting to retry', () => latest().onclose()],
])('stopping while %s leaves nothing running', (_, begin) => {
  begin();
  stop();
  jest.advanceTimersByTime(60_000);
  expect(sockets.map(({ closed }) => closed)).toEqual([true]);
});
