import { readCommitment } from 'commitment-reader/readCommitment'
import { isPlainReply, readReply } from 'commitment-reader/readReply'
import { createChat, ModelFailure } from './chat.js'
import { promiseFromAnswer, promiseQuestion } from './promises.js'
import { replyFromAnswer, replyQuestion } from './replies.js'

// The built-in reader is this confident only when it has found one clear deadline.
const SURE_CONFIDENCE = 0.8

async function withFallback(rulesReading, readWithModel) {
  try {
    return { ...(await readWithModel()), modelCall: { failure: null } }
  } catch (failure) {
    if (!(failure instanceof ModelFailure)) throw failure
    return { ...rulesReading, modelCall: { failure } }
  }
}

/**
 * A reader that asks the operator's model about whatever the built-in reader may get wrong. The model only
 * reads the language: it is not told the date, and the built-in reader works out every time that it names.
 */
export function createModelReader(model) {
  const ask = createChat(model)

  return {
    name: `model ${model.name}`,

    /**
     * Makes the host load the model and cache both questions. Only `signal` ends the wait, because Ollama
     * abandons a load when its client leaves.
     */
    async warmUp(signal) {
      for (const question of [promiseQuestion, replyQuestion]) {
        await ask(question, question.examples[0].input, signal)
      }
    },

    async parse(input) {
      const rulesReading = readCommitment(input)
      if (rulesReading.confidence >= SURE_CONFIDENCE) return rulesReading
      return withFallback(rulesReading, async () => {
        const answer = await ask(promiseQuestion, { text: input.text })
        return promiseFromAnswer(answer, input, rulesReading)
      })
    },

    async reply(input) {
      const rulesReading = readReply(input)
      if (isPlainReply(input.text)) return rulesReading
      return withFallback(rulesReading, async () => {
        const answer = await ask(replyQuestion, { task: input.commitment.title, reply: input.text })
        return replyFromAnswer(answer, input)
      })
    },
  }
}
