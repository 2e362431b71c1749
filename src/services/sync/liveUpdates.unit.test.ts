import { TestNetwork } from '../../../dev/testing/testNetwork';
import { runBackgroundTasks, setUpFakeTimers } from '../../../dev/testing/testRuntime';
import { startLiveUpdates } from './liveUpdates';

setUpFakeTimers();

function connectSocket() {
  const { sockets, openSocket } = new TestNetwork(() => new Response());
  const abortController = new AbortController();
  const onUnauthorized = jest.fn();
  startLiveUpdates(
    { apiUrl: 'http://localhost', openSocket, getRandomNumber: () => 0.5 },
    { getToken: () => 'token', signal: abortController.signal, onTopic() {}, onUnauthorized },
  );
  const closeSocket = (code: number) => (sockets[0] as WebSocket).onclose?.({ code } as CloseEvent);
  return { sockets, abortController, onUnauthorized, closeSocket };
}

it('reconnects after the connection drops', async () => {
  const { sockets, closeSocket } = connectSocket();

  closeSocket(1006);
  await runBackgroundTasks();

  expect(sockets).toHaveLength(2);
});

it('cancels a scheduled reconnection when the signal aborts', async () => {
  const { sockets, abortController, closeSocket } = connectSocket();
  closeSocket(1006);

  abortController.abort();
  await runBackgroundTasks();

  expect(sockets).toHaveLength(1);
});

it('reports a refused token', () => {
  const { onUnauthorized, closeSocket } = connectSocket();

  closeSocket(4401);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});
