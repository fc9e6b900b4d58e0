import OpenAI from 'openai'
import { z } from 'zod'

// The app gives up after 10 seconds, and the built-in reader's answer must reach it before then.
const TIMEOUT_MS = 8000

/** The model gave no answer that can be used. `reason` is a fixed word, so it is safe to log. */
export class ModelFailure extends Error {
  constructor(reason, cause) {
    super(`The model failed: ${reason}`, { cause })
    this.reason = reason
  }
}

const message = (role, data) => ({ role, content: JSON.stringify(data) })

// Every message but the last is the same in each request, so the host can cache its work on them.
const messagesFor = ({ instructions, examples }, input) => [
  { role: 'system', content: instructions },
  ...examples.flatMap(example => [message('user', example.input), message('assistant', example.answer)]),
  message('user', input),
]

/**
 * Returns `ask(question, input)`, which puts a question to a chat-completions server. It resolves to an
 * answer that fits the question's schema, or rejects with a ModelFailure.
 */
export function createChat({ baseUrl, name, apiKey, temperature, reasoningEffort, timeoutMs = TIMEOUT_MS }) {
  // The client would fill in any of these options that is left out from the OPENAI_* environment variables.
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  })

  // The client's own timeout stops counting when the headers arrive. A signal covers the body too.
  return async function ask(question, input, signal = AbortSignal.timeout(timeoutMs)) {
    const request = {
      model: name,
      messages: messagesFor(question, input),
      // These two are sent only if the operator sets them, because some hosted models refuse any value.
      temperature,
      reasoning_effort: reasoningEffort,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'reading', strict: true, schema: z.toJSONSchema(question.schema) },
      },
    }
    const completion = await client.chat.completions.create(request, { signal }).catch(cause => {
      throw new ModelFailure(signal.aborted ? 'timeout' : 'request_failed', cause)
    })
    try {
      return question.schema.parse(JSON.parse(completion.choices[0].message.content))
    } catch (cause) {
      throw new ModelFailure('invalid_answer', cause)
    }
  }
}
