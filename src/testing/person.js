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

const PLACE = { x: 100, y: 100 }

/** One touch, offered first to each ancestor that captures touches, as React Native's responder system does. */
function touch(element, { x, y }) {
  let isStopped = false
  const nativeEvent = { pageX: x, pageY: y, timestamp: Date.now() }
  const event = { nativeEvent, stopPropagation: () => (isStopped = true) }
  const ancestors = []
  for (let node = element.parent; node; node = node.parent)
    if (typeof node.type === 'string') ancestors.unshift(node)
  const watchers = ancestors.filter(({ props }) => props.onTouchEnd && !props.onResponderGrant)
  const isTaken = watchers.some(({ props }) => props.onStartShouldSetResponderCapture?.(event) || isStopped)
  watchers.forEach(({ props }) => props.onTouchEnd(event))
  if (!isTaken) fireEvent.press(element)
}

export async function tap(name, role) {
  touch(control(name, role), PLACE)
  await wait()
}

/** Two taps 100 ms apart. The second lands on `then`, by default the same button, and `apart` dp from the first. */
export async function doubleTap(name, { then, apart = 5 } = {}) {
  const [button] = screen.getAllByRole('button', { name })
  touch(button, PLACE)
  await wait(100)
  touch(then?.() ?? button, { ...PLACE, y: PLACE.y + apart })
  await wait()
}

/** The last button of that name, which is the dialog's where the screen has one too. */
export async function confirm(name) {
  touch(screen.getAllByRole('button', { name }).at(-1), PLACE)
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
