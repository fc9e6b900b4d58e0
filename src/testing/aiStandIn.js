/** The two AI calls. Set `parsed` and `replied` for a fixed answer, `error` to fail, and `delayMs` to be slow. */
export function createAiStandIn() {
  const call = answerOf => async body => {
    ai.requests.push(body)
    if (ai.delayMs) await new Promise(resolve => setTimeout(resolve, ai.delayMs))
    if (ai.error) throw Object.assign(new Error('The stand-in failed'), { kind: ai.error })
    return answerOf()
  }
  const ai = {
    requests: [],
    delayMs: 0,
    error: null,
    parse: call(() => ai.parsed),
    reply: call(() => ai.replied),
  }
  return ai
}
