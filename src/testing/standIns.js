/** Something the app subscribes to, such as the foreground state or the connection. */
export function createSignal() {
  const listeners = new Set()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit: value => Promise.all([...listeners].map(listener => listener(value))),
  }
}

/** Reads Date.now, which tests move with Jest's fake timers. */
export function createClock(timezone = 'Europe/London') {
  const clock = {
    timezone,
    uses24h: true,
    now: () => Date.now(),
    preferences: () => ({ timezone: clock.timezone, uses24h: clock.uses24h, locale: 'en-GB' }),
  }
  return clock
}

/** Set `name` to stand for another install of the app, as after a restored backup. */
export function createInstall() {
  const install = { name: 'install-1', id: async () => install.name }
  return install
}
