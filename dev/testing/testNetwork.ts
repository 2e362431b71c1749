import axios, { AxiosError } from 'axios';
import type { AxiosAdapter } from 'axios';

import type { LiveSocket } from '../../src/services/appServices';

export type RequestHandler = (request: Request) => Response | Promise<Response>;

/** Decides what becomes of a request. Throwing loses it; `forward` delivers it to the server. */
export type Interceptor = (request: Request, forward: () => Promise<Response>) => Promise<Response>;

/** One phone's connection to a server, with switches for its faults. */
export class TestNetwork {
  /** Each request that the app sent, as "PUT /attempts/1". */
  requestLog: string[] = [];
  interceptor?: Interceptor;
  sockets: LiveSocket[] = [];
  private isOnline = true;
  private connectivityListeners = new Set<(isOnline: boolean) => void>();
  private handleRequest: RequestHandler;

  constructor(handleRequest: RequestHandler) {
    this.handleRequest = handleRequest;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  sendLiveUpdate(topic: string) {
    const socket = this.sockets.at(-1) as WebSocket;
    socket.onmessage?.({ data: JSON.stringify({ topic }) } as MessageEvent);
  }

  subscribeToConnectivity = (listener: (isOnline: boolean) => void) => {
    this.connectivityListeners.add(listener);
    return () => void this.connectivityListeners.delete(listener);
  };

  openSocket = () => {
    const socket = { onopen: null, onmessage: null, onclose: null, send() {}, close() {} };
    this.sockets.push(socket);
    return socket;
  };

  httpAdapter: AxiosAdapter = async (config) => {
    const request = new Request(axios.getUri(config), {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
    });
    const reply = await this.sendRequest(request).catch(() => {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    });
    const response = {
      config,
      status: reply.status,
      statusText: reply.statusText,
      headers: Object.fromEntries(reply.headers),
      data: await (config.responseType === 'arraybuffer' ? reply.arrayBuffer() : reply.text()),
    };
    if (config.validateStatus?.(reply.status)) return response;
    throw new AxiosError(`Status ${reply.status}`, undefined, config, request, response);
  };

  private async sendRequest(request: Request) {
    this.requestLog.push(`${request.method} ${new URL(request.url).pathname}`);
    if (!this.isOnline) throw new Error('The test network is offline.');
    const forward = async () => this.handleRequest(request);
    return this.interceptor ? this.interceptor(request, forward) : forward();
  }
}
