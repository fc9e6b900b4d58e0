const STATUS = {
  invalid_input: 400,
  wrong_password: 401,
  unauthorized: 401,
  not_found: 404,
  email_taken: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  provider_failed: 502,
  unavailable: 503,
}

/** A failure that the caller is told about. Its message never quotes what the caller sent. */
export class ApiError extends Error {
  constructor(code, message, { cause, retryAfterSeconds } = {}) {
    super(message, { cause })
    this.code = code
    this.retryAfterSeconds = retryAfterSeconds
  }
}

function toApiError(error) {
  if (error instanceof ApiError) return error
  if (error.statusCode === 413) return new ApiError('too_large', 'The body is larger than 16 KB.')
  if (error.statusCode === 415) return new ApiError('invalid_input', 'The body must be application/json.')
  if (error.code === 'FST_ERR_BAD_URL') return new ApiError('invalid_input', 'The path is not a valid URL.')
  if (error.statusCode === 400) return new ApiError('invalid_input', 'The body is not valid JSON.')
  return new ApiError('internal', 'Something went wrong on the server.', { cause: error })
}

export function answerError(error, request, reply) {
  const { code, message, cause, retryAfterSeconds } = toApiError(error)
  const status = STATUS[code]
  if (status >= 500) request.log.error({ route: request.routeOptions.url, code, err: cause }, message)
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds)
  reply.code(status).send({ error: { code, message, retryAfterSeconds } })
}
