import { hash } from 'node:crypto'

/** How a value is stored when it must be recognised later but not read back. */
export const digest = value => hash('sha256', value, 'base64url')
