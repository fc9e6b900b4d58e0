import { anyOf, regex } from '../text/patterns.js'

const CANADA = anyOf(
  `Canada/, America/${anyOf(`Toronto, Montreal, Vancouver, Edmonton, Winnipeg,
  Halifax, Regina, St_Johns, Moncton, Whitehorse`)}`,
)

const UNITED_STATES = anyOf(`US/, Pacific/Honolulu, Pacific/Guam, [ECMP]ST\\d[ECMP]DT,
  America/${anyOf(`New_York, Chicago, Denver, Los_Angeles, Phoenix, Anchorage, Detroit, Boise, Juneau, Adak, Nome,
  Sitka, Menominee, Indiana, Kentucky, Louisville, North_Dakota, Puerto_Rico`)}`)

const EAST_ASIA = `Asia/${anyOf('Manila, Tokyo, Seoul, Shanghai, Taipei')}`

const REGIONS = {
  Canada: regex`^${CANADA}`,
  India: /^Asia\/(?:Kolkata|Calcutta)/,
  Australasia: /^(?:Australia\/|Pacific\/Auckland)/,
  'British Isles': /^Europe\/(?:London|Dublin|Belfast|Jersey|Guernsey|Isle_of_Man)/,
  'month first': regex`^(?:${UNITED_STATES}|${CANADA}|${EAST_ASIA})`,
  // A fixed offset says nothing about the customs of the place.
  unknown: /^(?:Etc\/|[^/]*$)/,
}

export const isIn = (region, zone) => REGIONS[region].test(zone)
