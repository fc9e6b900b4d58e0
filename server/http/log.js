// An error's message can quote a row, a sentence or a model's answer, so only its kind and place are logged.
function describeError(error) {
  const { stack = '', message = '' } = error
  const afterMessage = stack.slice(stack.indexOf(message) + message.length)
  return {
    type: error.constructor.name,
    code: error.status ?? error.code,
    stack: afterMessage.match(/(?<=^ {4})at .*/gm),
  }
}

export const loggerOptions = stream => ({ level: 'warn', stream, serializers: { err: describeError } })
