import { fileURLToPath } from 'node:url'
import ipaddr from 'ipaddr.js'
import { z } from 'zod'

const projectData = fileURLToPath(new URL('../data', import.meta.url))
const perMinute = z.coerce.number().int().min(1).max(1e9).default(30)
const addressList = z
  .string()
  .transform(list => list.split(',').map(entry => entry.trim()))
  .refine(
    entries => entries.every(entry => ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)),
    'must be IP addresses or CIDR ranges, separated by commas',
  )

const environment = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: addressList.optional(),
    DATA_DIR: z.string().default(projectData),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
    AUTH_REQUESTS_PER_MINUTE: perMinute,
    APPLE_BUNDLE_ID: z.string().optional(),
    GOOGLE_WEB_CLIENT_ID: z.string().optional(),
    AI_REQUESTS_PER_MINUTE: perMinute,
    AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }).optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_TEMPERATURE: z.coerce.number().min(0).max(2).optional(),
    AI_REASONING_EFFORT: z.enum(['none', 'minimal', 'low', 'medium', 'high']).optional(),
  })
  .refine(env => !env.AI_BASE_URL === !env.AI_MODEL, 'AI_BASE_URL and AI_MODEL must be set together')

/** Reads the operator's settings. An empty variable counts as unset; a bad one throws, by name. */
export function readSettings(variables) {
  const result = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  )
  if (!result.success) {
    throw new Error(result.error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; '))
  }
  const env = result.data
  return {
    listen: { port: env.PORT, host: env.HOST },
    trustProxy: env.TRUST_PROXY,
    database: { url: env.DATABASE_URL, directory: env.DATA_DIR },
    perMinute: { auth: env.AUTH_REQUESTS_PER_MINUTE, ai: env.AI_REQUESTS_PER_MINUTE },
    platforms: {
      apple: { audience: env.APPLE_BUNDLE_ID, keysUrl: 'https://appleid.apple.com/auth/keys' },
      google: { audience: env.GOOGLE_WEB_CLIENT_ID, keysUrl: 'https://www.googleapis.com/oauth2/v3/certs' },
    },
    model: env.AI_BASE_URL && {
      baseUrl: env.AI_BASE_URL,
      name: env.AI_MODEL,
      apiKey: env.AI_API_KEY,
      temperature: env.AI_TEMPERATURE,
      reasoningEffort: env.AI_REASONING_EFFORT,
    },
  }
}
