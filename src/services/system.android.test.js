import { startActivityAsync } from 'expo-intent-launcher'
import { Platform } from 'react-native'

jest.mock('expo-application', () => ({ applicationId: 'host.exp.exponent' }))
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'exact alarms' },
  startActivityAsync: jest.fn(async () => ({})),
}))

test('the exact-alarm setting opens for the package that is running', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
  await require('./system').system.openExactAlarmSettings()
  expect(startActivityAsync).toHaveBeenCalledWith('exact alarms', { data: 'package:host.exp.exponent' })
})
