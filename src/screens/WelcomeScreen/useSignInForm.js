import { useState } from 'react'
import { blamesEmail, credentialProblems } from '../../domain/credentials'

const SECOND = 1000

/**
 * The fields of Welcome and what is wrong with them. A field's problem shows from a submit until it is mended,
 * and the server's `refusal`, `{ kind, endsAt }`, until what it was about is changed.
 */
export function useSignInForm(session, firstEmail) {
  const [values, setValues] = useState({ email: firstEmail, password: '' })
  const [flagged, setFlagged] = useState({})
  const [refusal, setRefusal] = useState(null)
  const [busyWith, setBusyWith] = useState(null)

  function showFailure({ kind = 'unknown', retryAfterSeconds }, how) {
    if (how === 'login' && blamesEmail(kind, values.email)) setFlagged({ email: true, isStrict: true })
    else setRefusal({ kind, endsAt: retryAfterSeconds && Date.now() + retryAfterSeconds * SECOND })
  }

  async function submit(how) {
    if (busyWith) return
    const isStrict = how === 'signup'
    const found = how === 'platform' ? {} : credentialProblems(values, isStrict)
    setFlagged({ ...found, isStrict })
    setRefusal(null)
    if (found.email || found.password) return
    setBusyWith(how)
    const body = { ...values, email: values.email.trim() }
    const attempt = how === 'platform' ? session.signInWithPlatform() : session.signIn(how, body)
    await attempt.catch(error => showFailure(error, how))
    setBusyWith(null)
  }

  const change = name => text => {
    setValues(current => ({ ...current, [name]: text }))
    if (!credentialProblems({ ...values, [name]: text }, flagged.isStrict)[name])
      setFlagged({ ...flagged, [name]: null })
    // Another password does not end a wait.
    if (name === 'email' || refusal?.kind !== 'rate_limited') setRefusal(null)
  }

  const current = credentialProblems(values, flagged.isStrict)
  const fieldOf = name => ({
    value: values[name],
    onChangeText: change(name),
    problem: flagged[name] && current[name],
  })

  return { email: fieldOf('email'), password: fieldOf('password'), refusal, busyWith, submit }
}
