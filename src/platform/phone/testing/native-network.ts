import { DeviceEventEmitter } from 'react-native';
import { device, type SentRequest } from './device';

function answer(id: number, request: SentRequest) {
  const emit = (event: string, ...details: unknown[]) => DeviceEventEmitter.emit(event, [id, ...details]);
  const reply = device.isConnected ? device.web[request.url] : undefined;
  if (reply === 'silence') return;
  if (!reply) return emit('didCompleteNetworkResponse', 'The host was not found.', false);

  const body = Buffer.from(reply.body ?? '');
  emit('didReceiveNetworkResponse', reply.status ?? 200, reply.headers ?? {}, reply.url ?? request.url);
  emit(
    'didReceiveNetworkDataProgress',
    reply.sentBytes ?? body.length,
    Number(reply.headers?.['Content-Length'] ?? -1),
  );
  if (request.aborted) return;
  emit('didReceiveNetworkData', body.toString('base64'));
  emit('didCompleteNetworkResponse', null, false);
}

/** The native module under React Native's own XMLHttpRequest. It answers from `device.web` and opens no socket. */
export const nativeNetwork = {
  sendRequest(request: SentRequest, created: (id: number) => void) {
    const id = device.requests.push(request);
    created(id);
    setImmediate(() => answer(id, request));
  },
  abortRequest(id: number) {
    const request = device.requests[id - 1];
    if (request) request.aborted = true;
  },
};
