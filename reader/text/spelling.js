import { glossary, regex, wordSet } from './patterns.js'
import { rule } from './rewrite.js'
import { intendedWord } from './typos.js'
import { DAY_WORD, DETERMINER, MAY_REPEAT, WEEKDAY, WEEKDAYS } from './vocabulary.js'

const SHORT_FORMS = glossary(`today: 2day tdy tday todya tody toady toda todat; yesterday: yday yest;
  tomorrow: tmrw tmr tmw tmrow tmro tmoro tmrrw tmmrw tmorow tomo tomoz tomm tomor tomoro tomrw tomrow tommo
  tmz 2moro 2morrow 2morro 2morow 2mrw 2mro 2moz 2mor 2mr; tonight: 2nite 2night 2nyt tonite tnite tonyt tngt;
  monday: mon mond; tuesday: tue tues tus teus; wednesday: wed weds wedn wensday;
  thursday: thu thur thurs thrs; friday: fri frid; saturday: sat; sunday: sun; morning: morn mrng;
  afternoon: arvo aft aftn; evening: evng; night: nite; next: nxt nex; week: wk weke; weeks: wks;
  weekend: wknd wkend wkd; mid week: midweek; month: mth mnth; months: mths mnths mos; quarter: qtr;
  year: yr; years: yrs; minutes: mins; hours: hrs huors; before: b4; until: til till untill; christmas: xmas;
  every: evry evey evrey evert eery ev; everyday: evryday everday; daily: dialy; weekly: wkly;
  monthly: mthly montly; weekdays: wkdays; monday/wednesday/friday: mwf`)

const OFTEN_MISTYPED =
  wordSet(`${WEEKDAYS.join(' ')} tomorrow tonight morning afternoon evening midnight weekend
  minutes christmas january february august september october november december`)
const BADLY_MISTYPED = wordSet('tomorrow tuesday wednesday thursday saturday')
const NOT_TYPOS = wordSet(`frida sundae sundar sundry sunray moaning mourning mooring morphing minute minuets
  augusta auguste augusto weakend mornings afternoons evenings weekends`)

function mendTypo(word) {
  if (word.length < 5 || NOT_TYPOS.has(word)) return undefined
  const looksLikeADay = word.length > 6 && /(?:y|ya|r+ow?)$/.test(word)
  return intendedWord(word, OFTEN_MISTYPED) ?? (looksLikeADay && intendedWord(word, BADLY_MISTYPED, 2))
}

const PLURAL_DAY = regex`^(${DAY_WORD}|tomm?orr?ow|tmrw)s$`

function spellOut([word]) {
  const [, day] = PLURAL_DAY.exec(word) ?? []
  return day ? `${spellOut([day]) || day}'s` : (SHORT_FORMS.get(word) ?? mendTypo(word))
}

const ORDINARY_WORD_BEFORE = regex`\b(?:${DETERMINER}|some|i|we|he|she|they|who|just|has|have|newly|c')\s?$`
const ORDINARY_WORD_AFTER = regex`^[ -](?:cream|screen|hat|block|lotion|lounger|room|nav|down|exams?|tests?
  |prep|scores?|practice|results?|tutor|essay|registration|ami|cheri)\b`
const STRESSES_A_WORD = regex`(?:\b(?:${DETERMINER}|this|that|than|as|for|if|first|worst)|est) $`

export const spellingRules = [
  rule(/\b(?:sat|sun|wed|mon)\b/, (match, { before, after }) =>
    ORDINARY_WORD_BEFORE.test(before) || ORDINARY_WORD_AFTER.test(after) ? 'word' : undefined,
  ),
  rule(/(?<=\b(?:mon|tues?|wed|thu|thurs?|fri|sat|sun))\. ?(?=\d|at\b)/, ', '),
  rule(/\b(\w{3,6}day|tomorrow|tmrw|at|by)(?=\d\d?(?:\b|[ap]m))/, ([word]) => `${word} `),
  rule(/(?<=\d)(?:mins|hrs|wks|mths)\b/, ([unit]) => ` ${unit}`),
  rule(/\b2?[a-z]+4?\b/, spellOut),
  // These slips for "every" are words too: "this very Sunday", "our first ever week".
  rule(
    regex`\b(?:ever|very|ea\.?)(?= (?:${WEEKDAY}|day|week|month)\b)`,
    (match, { before }) => !STRESSES_A_WORD.test(before) && 'every',
  ),
  rule(/(?<=\b(?:every|each) )mo\b/, 'month'),
  rule(/\b(?:mid[ -](?:night|day)|week[ -]end|after noon)\b/, ([words]) => words.replace(/[ -]/, '')),
  rule(/(?<=\b(?:this|next) )(week|month|morning|afternoon|evening)s\b/, ([, unit]) => `${unit}'s`),
  rule(
    /\b(?:first|next) (?:one|time|payment|due)(?: is)?(?: due)?\b/,
    (match, { before }) => MAY_REPEAT.test(before) && 'starting',
  ),
  rule(/\bm-f\b/, 'monday-friday'),
  rule(/\bfor the (?:rest|remainder) of\b/, (match, { text }) => MAY_REPEAT.test(text) && 'until'),
  rule(/\beo[wm](?= (?:next|this) )/, 'end of'),
  rule(/ ?[@~] ?(?=\d|noon|midnight|lunch)/, ' at '),
  rule(regex`(?<=\b(?:${DAY_WORD}|this|in the) )(?:eve|([ap])\.?m\b\.?)(?!\w| i\b)`, ([, half]) =>
    half ? { a: 'morning', p: 'afternoon' }[half] : 'evening',
  ),
]
