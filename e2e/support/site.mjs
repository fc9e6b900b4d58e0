import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { chromium } from 'playwright-core'
import sirv from 'sirv'
import { startServer } from '../../server/testing/process.js'

const DIST = fileURLToPath(new URL('../../dist', import.meta.url))

const findChromium = () =>
  process.env.CHROMIUM ??
  execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser || command -v google-chrome'])
    .toString()
    .trim()

/** The web build, the real server on an empty database, and a browser that can reach only those two. */
export async function startSite() {
  const cleanUps = []
  const dataDir = mkdtempSync(join(tmpdir(), 'commitments-'))
  const api = await startServer(
    { after: cleanUp => cleanUps.push(cleanUp) },
    { DATA_DIR: dataDir, AUTH_REQUESTS_PER_MINUTE: '1000' },
  )
  const pages = createServer(sirv(DIST, { single: true })).listen(0, '127.0.0.1')
  await once(pages, 'listening')

  // The build calls port 3000 of its own host, which is mapped so that the tests need no fixed port.
  const hosts = `MAP localhost:3000 ${new URL(api.address).host}, MAP localhost 127.0.0.1, MAP * ~NOTFOUND`
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [`--host-resolver-rules=${hosts}`],
  })

  async function close() {
    await browser.close()
    pages.close()
    await Promise.all(cleanUps.map(cleanUp => cleanUp()))
    rmSync(dataDir, { recursive: true })
  }

  return { url: `http://localhost:${pages.address().port}`, api, browser, close }
}
