import { TASK_VERBS } from '../task/verbs.js'
import { anyOf, regex } from './patterns.js'

// In chrono's order, where Sunday is 0.
export const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday']
export const WEEKDAY = anyOf(WEEKDAYS.join(', '))

export const MONTH = anyOf(`jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?,
  aug(?:ust)?, sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`)
export const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ')

export const ORDINAL = String.raw`\d{1,2}(?:st|nd|rd|th)`
export const DAY_WORD = `(?:${WEEKDAY}|today|tomorrow|tonight)`
export const PART_OF_DAY = anyOf('morning, afternoon, evening, night')
export const DETERMINER = anyOf('the, a, an, my, our, your, his, her, their')

export const TASK_VERB = `(?:${[...TASK_VERBS].join('|')})`

export const MOVE_VERB = anyOf(`mov(?:e|ed|ing), push(?:ed|ing)?, reschedul(?:e|ed|ing), postpon(?:e|ed|ing),
  shift(?:ed)?, bump(?:ed)?, delay(?:ed)?, defer(?:red)?, chang(?:e|ed), rearranged?, extend(?:ed)?, snooze`)

export const PAST_VERB =
  anyOf(`(?!need|feed|speed|proceed)\\w{2,}ed, sent, paid, bought, brought, gave, took, wrote, made,
  met, saw, rang, spoke, went, got, had, did, left, lent, sold, found, lost, came`)

export const MOVES_SOMETHING = regex`\b${MOVE_VERB}\b`

/**
 * Tests a whole text: it has a word that repeats are made of. Phrases such as "for 6 weeks" count only
 * then.
 */
export const MAY_REPEAT = regex`\b(?:(?:every|each|alternate|alternating) ?(?:other|single|couple|few|last
  |final|\d|day|week|work|business|school|fortnight|month|quarter|year|hour|${PART_OF_DAY}|${WEEKDAY}
  |${MONTH}\b)|(?<!\b${DETERMINER} )(?:bi|fort)?(?:dai|night|week|month|quarter|year|annual)ly\b|week(?:day
  |night|end)s|${WEEKDAY}'s(?! (?!at |on |and |until |for |from |in |start)[a-z])|(?:once|twice|times
  |\dx) (?:a|per|every)\b|${PART_OF_DAY}s\b|(?:a|per) (?:day|week|fortnight|month)(?: for| starting| until
  |(?<=(?:\d|number) \w+ \w+) $)|(?:dai|week|month)ly (?:remind|al))`

export const LINKING_WORD = anyOf(`at, on, in, by, to, for, from, with, about, re, and, or, but, so, if, then,
  that, because, as, when, before, after, until, till, around, this, next, please, pls, plz, thanks, ok, okay,
  sharp, latest, instead, is, was, will, would, works?, should, i, we, you, he, she, it, they, there, not, no,
  sorry, every, each, daily, weekly, monthly, quarterly, yearly, annually, starting,
  now, too, again, though, maybe, probably, sometime, tops, max,
  promise, need, must, without, via, over, while, once, unless, since, near, regarding, either, hopefully,
  definitely, w, ${DETERMINER}`)

/** Tests the text after a number or a name: it stands alone, and counts or describes no noun. */
export const ENDS_PHRASE = regex`^(?:$|[.,:](?!\d)| ?[^\w\s.,:%/'$£€°+-]| -
  | (?:${LINKING_WORD}|${DAY_WORD}|${PART_OF_DAY}|${TASK_VERB}|last night|noon|midnight|\d\d?:\d\d[apm]*)\b)`

/** Tests the text after a date: a word follows that the date may describe, as in "Tuesday email". */
export const BEFORE_A_NOUN = regex`^ (?!(?:${LINKING_WORD}|${DAY_WORD}|${PART_OF_DAY}s?|noon
  |starting|beginning|except|apart|excluding|through|ending|onwards)\b)[a-z]`

/** Tests the text after a number: it counts something, or is part of an address. */
export const COUNTS_SOMETHING = regex`^(?:[%°/+]|[.,:]\d|-[a-z]| (?:(?!(?:this|his|is|was|as|pls|thanks
  |works|tops|plus|unless|class|sounds|suits|lets)\b)[a-z]+s(?!')|percent|per|people|children|each|more|of|k
  |kg|km|mph|ft|feet|quid|grand|cent|star|minute|hour|day|week|month|year
  |(?:(?!${LINKING_WORD} )[a-z]+ ){1,2}(?:street|st|road|rd|avenue|ave|lane|drive|way|close|place|square
  |court|blvd))\b)`

export const AFTER_MONTH = regex`\b${MONTH}\.? $`
export const AFTER_WEEKDAY = regex`\b${WEEKDAY},? $`
// Normalizing spells "Mondays" as "monday's".
export const FOLLOWS_A_DATE = regex`\b(?:${DAY_WORD}|${ORDINAL}|${MONTH} \d\d?|\d\d? ${MONTH}
  |${ORDINAL} (?:of )?${MONTH}|\d/\d\d?|${WEEKDAY}'s|weekdays|weekends),? $`
