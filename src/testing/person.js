import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { toMs } from '../domain/time'

// What a person does on the screen that is rendered. Each step lets animations and promises finish.

const STEP_MS = 700

export const wait = (ms = STEP_MS) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Something that happens outside the screens, such as a tap on a notification. */
export async function happens(event) {
  await act(async () => void event())
  await wait()
}

export const control = (name, role = 'button') => screen.getByRole(role, { name })
export const sees = (...texts) => texts.forEach(text => expect(screen.queryAllByText(text)).not.toEqual([]))
export const misses = text => expect(screen.queryByText(text)).toBeNull()
export const field = label => screen.getByLabelText(label)

export async function tap(name, role) {
  fireEvent.press(control(name, role))
  await wait()
}

export async function doubleTap(name) {
  const button = control(name)
  fireEvent.press(button)
  await wait(100)
  fireEvent.press(button)
  await wait()
}

/** The last button of that name, which is the dialog's where the screen has one too. */
export async function confirm(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1))
  await wait()
}

export const openTab = name =>
  tap(new RegExp(`^${name}(, tab.*)?$`), Platform.OS === 'ios' ? 'button' : 'tab')

export async function type(label, text) {
  fireEvent.changeText(field(label), text)
  await wait()
}

// Found by label, since the testing library does not know Android's switch by its role.
export async function setSwitch(name, isOn) {
  fireEvent(field(name), 'valueChange', isOn)
  await wait()
}

/** Sets a date or time field through the platform's own picker. */
export async function pick(label, time) {
  const date = new Date(toMs(time))
  const opener = new RegExp(`^${label}`)
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, date))
    return tap(opener)
  }
  await tap(opener)
  fireEvent(screen.getByTestId('wheels'), 'valueChange', {}, date)
  await tap(opener)
}

export async function enter(button, email = 'ada@example.com', password = 'a long password') {
  await type('E-mail', email)
  await type('Password', password)
  await tap(button)
}

export async function write(words) {
  await tap('Add')
  await type('What did you promise?', words)
}

export async function add(words, due) {
  await write(words)
  await pick('Due', due)
  await tap('Save')
}

export async function reply(words) {
  await type('Reply in your own words', words)
  await tap('Send')
}
