import OpenAI from 'openai'
import { z } from 'zod'
import { ApiError } from '../../http/errors.js'

// The app gives up after 10 s, and should hear why first.
const TIMEOUT_MS = 8000

/** Returns a function that sends `data` to a chat-completions server and returns its validated answer. */
export function createChat({ baseUrl, name, apiKey, timeoutMs = TIMEOUT_MS }) {
  // Whatever is left out here, the client would take from OPENAI_* variables.
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  })

  // The client's own timeout ends with the headers; a signal covers the body too.
  return async ({ instructions, answer }, data, signal = AbortSignal.timeout(timeoutMs)) => {
    try {
      const completion = await client.chat.completions.create(
        {
          model: name,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: JSON.stringify(data) },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'reading', strict: true, schema: z.toJSONSchema(answer) },
          },
        },
        { signal },
      )
      return answer.parse(JSON.parse(completion.choices[0].message.content))
    } catch (cause) {
      throw signal.aborted
        ? new ApiError('model_timeout', 'The model did not answer in time.')
        : new ApiError('model_failed', 'The model gave no usable answer.', { cause })
    }
  }
}
