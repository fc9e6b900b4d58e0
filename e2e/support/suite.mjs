import { after, before, test } from 'node:test'
import { arrive } from './person.mjs'
import { startSite } from './site.mjs'

let site
before(async () => (site = await startSite()))
after(() => site.close())

/** A test with a new person on the site. It also fails if the console showed an error. */
export function story(name, live, options) {
  test(name, async () => {
    const person = await arrive(site, options)
    await live(person, site)
    await person.leave()
  })
}
