import { fromFormat1 } from './fromFormat1'
import { fromFormat2 } from './fromFormat2'

/*
The steps from each stored format to the next, oldest first: the format's version is their number plus one.
A step has a pure function for each kind of record that it changes: a commitment, or a row of that name.
Its `wasSound` has the check of the older format, for each kind that today's check would judge differently.
*/
export const MIGRATIONS = [fromFormat1, fromFormat2]
