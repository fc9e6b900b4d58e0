/** A browser's storage is not restored into another browser. */
export const install = { id: async () => 'browser' }
