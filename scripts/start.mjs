// Runs the server and Expo's dev server together, open to the local network. Stopping either stops both.
import { spawn } from 'node:child_process'
import { setTimeout } from 'node:timers/promises'
import qrcode from 'qrcode-terminal'
import { expoCommand, expoEnv } from './expo.mjs'

const { PORT = '3000', HOST = '0.0.0.0', EXPO_PORT = '8081' } = process.env
const preview = `http://localhost:${EXPO_PORT}`

const children = [
  spawn(process.execPath, ['server/main.js'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PORT, HOST },
  }),
  spawn(process.execPath, [expoCommand, 'start', '--port', EXPO_PORT, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...expoEnv, API_PORT: PORT },
  }),
]

let isStopping = false
function stop(exitCode) {
  if (isStopping) return
  isStopping = true
  process.exitCode = exitCode
  children.forEach(child => child.kill())
}

for (const child of children) child.on('exit', code => stop(code ?? 0))
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0))

if (!process.env.HOST)
  console.log(`The server is open to your local network on port ${PORT}, so that a phone can reach it.`)

// Expo prints its QR code and addresses only for a terminal. Its link endpoint knows the phone's address.
async function printAddresses() {
  while (!isStopping) {
    const link = await fetch(`${preview}/_expo/link?platform=android`, { redirect: 'manual' }).catch(
      () => null,
    )
    const address = link?.headers.get('location')
    if (address) {
      qrcode.generate(address, { small: true })
      return console.log(`Phone: scan the code, or open ${address} in Expo Go\nWeb preview: ${preview}`)
    }
    await setTimeout(500)
  }
}

if (!process.stdout.isTTY || process.env.CI) await printAddresses()
