import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { clientFor } from './client.js'

/** Runs an entry point with only the given settings. `ended` gives its exit code and all that it printed. */
export function run(entry, env, args = []) {
  const child = spawn(process.execPath, [fileURLToPath(new URL(`../${entry}`, import.meta.url)), ...args], {
    env,
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk))
  return { child, ended: once(child, 'close').then(([code]) => ({ code, output })) }
}

/** The server as the operator runs it, on a free port. It is killed after `t`. */
export async function startServer(t, env) {
  const { child, ended } = run('main.js', { PORT: '0', ...env })
  const stop = signal => {
    child.kill(signal)
    return ended
  }
  t.after(() => stop('SIGKILL'))

  const failed = ended.then(({ output }) => Promise.reject(new Error(output)))
  const banner = String(await Promise.race([once(child.stdout, 'data'), failed]))
  return { ...clientFor(/http:\S+/.exec(banner)[0]), banner, stop }
}
