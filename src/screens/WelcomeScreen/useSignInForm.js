import { useState } from 'react'
import { blamesEmail, credentialProblems } from '../../domain/credentials'
import { refusalFrom } from '../shared/Refusal'

/**
 * The state of Welcome's form. A field's problem appears at a submit and goes once the user has mended it.
 * The server's `refusal` goes when the user types again.
 */
export function useSignInForm(session, firstEmail) {
  const [values, setValues] = useState({ email: firstEmail, password: '' })
  const [shownProblems, setShownProblems] = useState({})
  const [refusal, setRefusal] = useState(null)
  const [busyWith, setBusyWith] = useState(null)

  function showFailure(error, how) {
    if (how === 'login' && blamesEmail(error.kind, values.email))
      setShownProblems({ email: true, isNewAccount: true })
    else setRefusal(refusalFrom(error))
  }

  async function submit(how) {
    if (busyWith) return
    const isNewAccount = how === 'signup'
    const problems = how === 'platform' ? {} : credentialProblems(values, isNewAccount)
    setShownProblems({ ...problems, isNewAccount })
    setRefusal(null)
    if (problems.email || problems.password) return
    setBusyWith(how)
    const body = { ...values, email: values.email.trim() }
    const attempt = how === 'platform' ? session.signInWithPlatform() : session.signIn(how, body)
    await attempt.catch(error => showFailure(error, how))
    setBusyWith(null)
  }

  const change = name => text => {
    setValues(current => ({ ...current, [name]: text }))
    if (!credentialProblems({ ...values, [name]: text }, shownProblems.isNewAccount)[name])
      setShownProblems({ ...shownProblems, [name]: null })
    // The server's wait is for an e-mail, so typing another password does not end it.
    if (name === 'email' || refusal?.kind !== 'rate_limited') setRefusal(null)
  }

  const currentProblems = credentialProblems(values, shownProblems.isNewAccount)
  const fieldOf = name => ({
    value: values[name],
    onChangeText: change(name),
    problem: shownProblems[name] && currentProblems[name],
  })

  return { email: fieldOf('email'), password: fieldOf('password'), refusal, busyWith, submit }
}
