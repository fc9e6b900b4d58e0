import { afterQuietHours } from '../domain/quietHours'
import { toIso, toMs } from '../domain/time'

/*
The steps from each stored format to the next, oldest first: the format's version is their number plus one.
A step has a pure function for each kind of record that it changes, of commitment, settings, entitlement
and notifications. For example: { commitment: record => ({ ...record, tags: [] }) }
*/
export const MIGRATIONS = [
  {
    commitment: record => ({ ...record, dueDay: null, doneAt: null }),
    settings: ({ carriedOver, ...settings }) => ({ ...settings, pinned: pinsFrom(carriedOver, settings) }),
    notifications: ({ scheduled }) => ({
      scheduled: scheduled.map(({ isRepeat, ...record }) => ({
        ...record,
        kind: isRepeat ? 'again' : 'first',
      })),
      usedButtons: [],
      installId: null,
    }),
  },
]

// Format 1 kept what quiet hours held when they last changed. What the new ones would have let go kept its time.
function pinsFrom(carriedOver, settings) {
  return (carriedOver?.asks ?? [])
    .filter(({ at }) => afterQuietHours(toMs(at), settings) <= toMs(carriedOver.since))
    .map(({ commitmentId, at, fireAt }) => ({
      commitmentId,
      key: at,
      fireAt: toIso(afterQuietHours(toMs(fireAt), settings)),
    }))
}
