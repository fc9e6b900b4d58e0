import { useState } from 'react'
import Button from '../../components/Button'
import { passwordProblem } from '../../domain/credentials'
import { PasswordField } from './CredentialFields'
import Refusal, { refusalFrom } from './Refusal'

/** Asks for an existing password and hands it to `onSubmit`. If that rejects, the form says why and keeps the text. */
export default function PasswordForm({ label, submitLabel, onSubmit }) {
  const [password, setPassword] = useState('')
  const [problem, setProblem] = useState(null)
  const [refusal, setRefusal] = useState(null)
  const [isBusy, setIsBusy] = useState(false)

  function change(text) {
    setPassword(text)
    setProblem(null)
    if (refusal?.kind !== 'rate_limited') setRefusal(null)
  }

  async function submit() {
    if (isBusy) return
    const found = passwordProblem(password, false)
    setProblem(found)
    setRefusal(null)
    if (found) return
    setIsBusy(true)
    await onSubmit(password).catch(error => setRefusal(refusalFrom(error)))
    setIsBusy(false)
  }

  return (
    <>
      <PasswordField
        label={label}
        value={password}
        problem={problem}
        onChangeText={change}
        onSubmitEditing={submit}
      />
      {refusal && <Refusal {...refusal} />}
      <Button mode='contained' loading={isBusy} onPress={submit}>
        {submitLabel}
      </Button>
    </>
  )
}
