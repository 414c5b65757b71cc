import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { valibotSchema } from '@ai-sdk/valibot';
import { APICallError, extractJsonMiddleware, generateText, jsonSchema, Output, wrapLanguageModel } from 'ai';
import * as v from 'valibot';
import type { OrganizeReply, OrganizeRequest } from '../../src/core/organize/contract';
import { OrganizeReplySchema } from '../../src/core/organize/contract';
import { dropUnsupported } from '../../src/core/organize/support';
import { ASKED_SHAPE, INSTRUCTIONS, promptFor } from './prompt';
import type { ModelSettings } from './settings';

type ModelAnswer = { reply: OrganizeReply } | { problem: 'model-timeout' | 'model-failed' };
export type AskModel = (request: OrganizeRequest, callerLeft: AbortSignal) => Promise<ModelAnswer>;

/** The SDK's errors quote the prompt and the answer, and a provider's may quote the key, so none is logged as it is. */
function describe(error: unknown): string {
  if (!APICallError.isInstance(error)) return 'did not answer with the JSON asked for';
  if (error.statusCode === undefined) return 'could not be reached; check AI_BASE_URL';
  return `failed, with HTTP status ${error.statusCode}`;
}

export function connectModel({ baseUrl, name, apiKey, timeoutMs, maxOutputTokens }: ModelSettings): AskModel {
  const provider = createOpenAICompatible({ name: 'model', baseURL: baseUrl, apiKey, supportsStructuredOutputs: true });
  // Not every model keeps to the schema: some fence their JSON or leave a key out. The contract is the judge.
  const model = wrapLanguageModel({ model: provider.chatModel(name), middleware: extractJsonMiddleware() });
  const output = Output.object({ schema: jsonSchema(valibotSchema(ASKED_SHAPE).jsonSchema) });

  return async (request, callerLeft) => {
    const timeUp = AbortSignal.timeout(timeoutMs);
    try {
      const result = await generateText({
        model,
        output,
        instructions: INSTRUCTIONS,
        prompt: promptFor(request),
        maxOutputTokens,
        // One counted call is one paid call.
        maxRetries: 0,
        abortSignal: AbortSignal.any([timeUp, callerLeft]),
      });
      return { reply: dropUnsupported(v.parse(OrganizeReplySchema, result.output), request) };
    } catch (error) {
      if (!callerLeft.aborted) console.error(`The model ${timeUp.aborted ? 'took too long' : describe(error)}.`);
      return { problem: timeUp.aborted ? 'model-timeout' : 'model-failed' };
    }
  };
}
