import { anyOf, regex } from '../text/patterns.js'

const CANADA = anyOf(`Canada/,
  America/(?:Toronto|Montreal|Vancouver|Edmonton|Winnipeg|Halifax|Regina|St_Johns|Moncton|Whitehorse)`)
const UNITED_STATES = anyOf(`US/, Pacific/Honolulu, Pacific/Guam, [ECMP]ST\\d[ECMP]DT,
  America/${anyOf(`New_York, Chicago, Denver, Los_Angeles, Phoenix, Anchorage, Detroit, Boise, Juneau, Adak,
  Nome, Sitka, Menominee, Indiana, Kentucky, Louisville, North_Dakota, Puerto_Rico`)}`)
const EAST_ASIA = 'Asia/(?:Manila|Tokyo|Seoul|Shanghai|Taipei)'

const REGIONS = {
  Canada: regex`^${CANADA}`,
  India: /^Asia\/(?:Kolkata|Calcutta)/,
  Australasia: /^(?:Australia\/|Pacific\/Auckland)/,
  'British Isles': /^Europe\/(?:London|Dublin|Belfast|Jersey|Guernsey|Isle_of_Man)/,
  'month first': regex`^(?:${UNITED_STATES}|${CANADA}|${EAST_ASIA})`,
  'Sunday first': regex`^(?:${UNITED_STATES}|${CANADA}|America/(?:Mexico_City|Sao_Paulo|Bogota|Lima)
    |Asia/(?:Manila|Tokyo|Seoul|Taipei|Hong_Kong|Singapore|Kolkata|Calcutta|Karachi|Jerusalem|Tel_Aviv
    |Riyadh)|Africa/Johannesburg)`,
  // A fixed offset says nothing about the customs of the place.
  unknown: /^(?:Etc\/|[^/]*$)/,
}

export const isIn = (region, zone) => REGIONS[region].test(zone)

const COUNTRY = /^[a-z]{2,3}(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z])/i
const MONTH_FIRST_COUNTRY = /^(?:US|PR|GU|CA|PH|JP|KR|CN|TW|HU)$/i
const SUNDAY_FIRST_COUNTRY = /^(?:US|PR|GU|CA|MX|BR|CO|PE|PH|JP|KR|TW|HK|SG|IN|PK|IL|SA|ZA)$/i

/**
 * Whether weeks start on Sunday, by the locale's country or else the zone's. Hermes has no Intl.Locale to
 * ask.
 */
export function weekStartsOnSunday(locale, zone) {
  const [, country] = COUNTRY.exec(locale ?? '') ?? []
  return country ? SUNDAY_FIRST_COUNTRY.test(country) : isIn('Sunday first', zone)
}

/** How 4/5 is read: "month first", "day first", or undefined if neither locale nor zone names a place. */
export function dateOrder(locale, zone) {
  const [, country] = COUNTRY.exec(locale ?? '') ?? []
  if (country) return MONTH_FIRST_COUNTRY.test(country) && !/^fr/i.test(locale) ? 'month first' : 'day first'
  if (isIn('unknown', zone)) return undefined
  return isIn('month first', zone) ? 'month first' : 'day first'
}
