import i18n from '../../i18n'
import { capitalised } from '../../i18n/phrases'

const MODES = {
  datetime: { wording: 'when', prompt: 'picker.pick', icon: 'calendar' },
  date: { wording: 'exactDay', prompt: 'picker.pickDay', icon: 'calendar' },
  time: { wording: 'time', prompt: 'picker.pickTime', icon: 'clock-outline' },
}

/** What the field shows while no picker is open, as the props of a FieldValue. */
export function closedField(mode, value, format) {
  const { wording, prompt, icon } = MODES[mode]
  const text = value ? capitalised(format[wording](value.toMillis())) : i18n.t(prompt)
  return { text, isPrompt: !value, icon }
}
