/*
The steps from each stored format to the next, oldest first: the format's version is their number plus one.
A step has a pure function for each kind of record that it changes, of commitment, settings, entitlement
and notifications. For example: { commitment: record => ({ ...record, tags: [] }) }
*/
export const MIGRATIONS = []
