/** Orders ids and ISO times by their code units, which is the same on every phone and far quicker than by locale. */
export const compareText = (a, b) => (a < b ? -1 : Number(a > b))
