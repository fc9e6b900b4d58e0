/** A result of `resolve`, or null, as the `dueAt` and `dueDay` of an answer. */
export const dueFields = due => ({ dueAt: due?.instant.toISOString() ?? null, dueDay: due?.day ?? null })
