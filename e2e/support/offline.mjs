/** With AI on. It waits for the reader, the page's second script, whose cut-off download would be a console error. */
export async function signUpAndGoOffline(person) {
  let scripts = 0
  const readerFetched = person.page.waitForEvent('requestfinished', {
    predicate: request => request.resourceType() === 'script' && ++scripts === 2,
    timeout: 60_000,
  })
  await person.signUp({ withAi: true })
  await readerFetched
  await person.context.setOffline(true)
}
