/** A loopback stand-in for an OpenAI-compatible model. It understands nothing: it answers what a test tells it to. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ModelCall {
  authorization: string | undefined;
  body: { model: string; messages: { role: string; content: string }[]; [option: string]: unknown };
  /** The post as the backend handed it over. */
  post: { title: string; description: string; note: string };
  /** Whether the backend hung up before the answer. */
  abandoned: boolean;
}

/** An object is the model's JSON, a string its raw text, and a Response the provider's whole reply. */
type Answer = object | string | Response;
type Answering = (call: ModelCall) => Answer | Promise<Answer>;

export const CAFE_POST = {
  title: 'A retro coffee shop',
  description: 'Pudding and hand-drip at Kissa Hoshi. 2-3-1 Jingumae, Shibuya, Tokyo',
  note: '',
};
export const CAFE_REPLY = {
  shopName: 'Kissa Hoshi',
  address: '2-3-1 Jingumae, Shibuya, Tokyo',
  genre: 'Food',
  tags: ['coffee', 'retro'],
};

function completion(answer: Answer): Response {
  if (answer instanceof Response) return answer;
  const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
  return Response.json({
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 0,
    model: 'stand-in',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    usage: { prompt_tokens: 1, completion_tokens: 1, total_tokens: 2 },
  });
}

export async function startModel(answer: Answering = () => CAFE_REPLY) {
  const calls: ModelCall[] = [];
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') return void response.writeHead(404).end();
    const body = (await json(request)) as ModelCall['body'];
    const { post } = JSON.parse(body.messages.at(-1)!.content);
    const call = { authorization: request.headers.authorization, body, post, abandoned: false };
    calls.push(call);
    response.on('close', () => (call.abandoned = !response.writableEnded));
    const reply = completion(await answer(call));
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    /** The settings that point a backend at this model. */
    env: {
      AI_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      AI_MODEL: 'stand-in',
      AI_API_KEY: 'stand-in-key',
    },
    calls,
    async close() {
      server.closeAllConnections();
      await new Promise((closed) => server.close(closed));
    },
  };
}
