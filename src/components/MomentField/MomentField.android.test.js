import nativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker'
import nativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { toMs } from '../../domain/time'
import { createFormat } from '../../i18n/format'
import { NOW } from '../../testing/builders'
import MomentField from '.'

const format = createFormat({ now: NOW, zone: 'Europe/London', uses24h: true })

async function choose(timeAnswer, mode) {
  nativeDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: toMs('2027-07-20T10:00Z') })
  nativeTimePicker.open.mockResolvedValue(timeAnswer)
  const onChange = jest.fn()
  render(<MomentField label='Due' mode={mode} value={null} format={format} onChange={onChange} />)
  await act(async () => fireEvent.press(screen.getByRole('button')))
  return onChange.mock.calls.map(([moment]) => moment.toISO())
}

test("the time step, which answers with today's date, keeps the chosen day and its offset", async () => {
  const chosen = await choose({ action: 'timeSetAction', timestamp: toMs('2027-01-06T18:30:12Z') })
  expect(chosen).toEqual(['2027-07-20T18:30:00.000+01:00'])
})

test('backing out of the time step changes nothing', async () => {
  expect(await choose({ action: 'dismissedAction' })).toEqual([])
})

test('a day alone needs only the first dialog', async () => {
  nativeTimePicker.open.mockClear()
  expect(await choose(null, 'date')).toEqual([expect.stringMatching(/^2027-07-20/)])
  expect(nativeTimePicker.open).not.toHaveBeenCalled()
})
