import { isTaskVerb } from '../task/verbs.js'
import { regex, wordSet } from './patterns.js'
import { LINKING_WORD } from './vocabulary.js'

// Words for days and times in other languages, without their accents. One is enough, even in English.
const FOREIGN_TIME = wordSet(`demain aujourd soir lundi mardi mercredi jeudi vendredi samedi dimanche heures
  prochain manana hoy lunes martes miercoles jueves viernes sabado noche tarde semana amanha hoje feira noite
  domani oggi stasera lunedi martedi mercoledi giovedi venerdi sabato domenica morgen ubermorgen heute uhr
  montag dienstag mittwoch donnerstag freitag samstag sonntag vandaag vanavond uur maandag dinsdag woensdag
  donderdag vrijdag zaterdag zondag imorgon imorgen mandag tirsdag tisdag onsdag torsdag fredag lordag sondag
  jutro zitra holnap huomenna yarın besok esok bukas kesho kal aaj parso parson baje subah shaam dopahar raat
  naalai`)

const FOREIGN_GRAMMAR = wordSet(`le la les du des et pour avec chez je au el los las del de al con para por
  que y una un em na da das dos com ao il alle di per della um der die den dem und mit zum zur beim ich bis om
  het een naar op ik och att kl klo w z ko ka ki ke hai se mein karna ng sa ang jam pukul saat`)

// English has these too, so they count for neither side.
const SHARED = wordSet('a i w do in on so no me an as re café résumé fiancé fiancée crèche')

const ENGLISH = regex`^(?:${LINKING_WORD}|pm|of|up|out|off|me|\w+day|tomorrow|tonight|\w{3,}(?:ing|ment
  |tion))$`
const OTHER_SCRIPT = /(?![a-z\u00df-\u024f])\p{L}/u

/** Whether the text is in another language, or names its day in one. Its digits alone would mislead. */
export function isForeign(text) {
  const typed = text.match(/[\p{L}\p{M}]{2,}|(?<!\S)\p{L}(?!\S)/gu) ?? []
  let foreignCount = 0
  let englishCount = 0
  for (const word of typed) {
    const lower = word.toLowerCase()
    const plain = lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    if (FOREIGN_TIME.has(plain) && (word === lower || word === typed[0] || word.length > 4)) return true
    if (SHARED.has(lower)) continue
    // A capital marks a name, which English text may take from anywhere.
    const isAccented = plain !== lower && word === lower
    if (ENGLISH.test(lower) || isTaskVerb(lower)) englishCount++
    else if (FOREIGN_GRAMMAR.has(word) || isAccented || OTHER_SCRIPT.test(plain)) foreignCount++
  }
  return foreignCount > englishCount
}
