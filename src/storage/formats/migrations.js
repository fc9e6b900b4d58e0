import { fromFormat1 } from './fromFormat1'
import { fromFormat2 } from './fromFormat2'

/*
The steps from each stored format to the next, oldest first. A step has a pure function for each kind of value that
it changes: `commitment`, or the name of a row. A commitment's function also gets `{ upgradeZone }`, the zone to
assume for what was stored without one. A step can have two more members:

  commitmentFields  does the same as `commitment` for all but the events, which lets a launch read those later
  oldChecks         the older format's checks by kind, for each kind that today's check would judge differently
*/
export const MIGRATIONS = [fromFormat1, fromFormat2]

export const CURRENT_FORMAT = MIGRATIONS.length + 1

/** Passes a value of this kind through each of the steps. */
export const migrate = (steps, kind, value, context) =>
  steps.reduce((older, step) => (step[kind] ? step[kind](older, context) : older), value)
