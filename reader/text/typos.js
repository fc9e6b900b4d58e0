/** Whether `limit` edits turn one word into the other. Swapping two neighbours is one edit. */
function withinEdits(a, b, limit) {
  if (a === b) return true
  if (limit === 0 || Math.abs(a.length - b.length) > limit) return false
  let same = 0
  while (a[same] === b[same]) same++
  const after = (inA, inB) => withinEdits(a.slice(same + inA), b.slice(same + inB), limit - 1)
  const swapped = a[same] === b[same + 1] && a[same + 1] === b[same]
  return after(1, 1) || after(1, 0) || after(0, 1) || (swapped && after(2, 2))
}

/** The one known word that is `limit` edits away. The first letter, rarely mistyped, must agree. */
export function intendedWord(word, knownWords, limit = 1) {
  const near = [...knownWords].filter(known => known[0] === word[0] && withinEdits(word, known, limit))
  return near.length === 1 ? near[0] : undefined
}
