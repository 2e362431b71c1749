import type { AppServices, LiveSocket } from '../appServices';
import { getBackoffDelayMs } from './backoff';

/** 'ready' follows each connection; the others name what changed on the server. */
export type LiveTopic = 'ready' | 'content' | 'entitlements' | 'records';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveUpdateOptions {
  getToken: () => string;
  signal: AbortSignal;
  onTopic: (topic: LiveTopic) => void;
  onUnauthorized: () => void;
}

/** Keeps a socket open until `signal` aborts, reconnecting with backoff. */
export function startLiveUpdates(
  services: Pick<AppServices, 'apiUrl' | 'openSocket' | 'getRandomNumber'>,
  { getToken, signal, onTopic, onUnauthorized }: LiveUpdateOptions,
): void {
  let socket: LiveSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = services.openSocket(`${services.apiUrl.replace(/^http/, 'ws')}/ws`);
    // The token is a message, not a query parameter, so that no access log holds it.
    socket.onopen = () => socket.send(JSON.stringify({ token: getToken() }));
    socket.onmessage = (event) => {
      failureCount = 0;
      onTopic((JSON.parse(event.data) as { topic: LiveTopic }).topic);
    };
    socket.onclose = (event) => {
      if (signal.aborted) return;
      if (event.code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
      failureCount += 1;
      const delayMs = getBackoffDelayMs(failureCount, services.getRandomNumber());
      reconnectTimer = setTimeout(connectSocket, delayMs);
    };
  }

  connectSocket();
  signal.addEventListener('abort', () => {
    clearTimeout(reconnectTimer);
    socket.close();
  });
}
