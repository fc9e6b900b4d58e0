import { wordSet } from '../text/patterns.js'

const PLACES_AND_PRODUCTS =
  wordSet(`london leeds york bristol liverpool glasgow edinburgh cardiff belfast dublin cork galway oxford cambridge
  newcastle bath reading paris lyon berlin munich vienna zurich geneva rome milan madrid barcelona lisbon porto
  amsterdam brussels prague warsaw oslo stockholm copenhagen athens istanbul dubai cairo lagos nairobi accra cape
  durban delhi mumbai chennai pune kolkata bangalore bengaluru kochi goa noida singapore bangkok manila tokyo seoul
  beijing shanghai hong bali sydney melbourne perth brisbane adelaide canberra hobart toronto vancouver montreal ottawa
  calgary chicago denver seattle dallas austin atlanta miami phoenix vegas san los la nyc dc texas florida california
  ohio canada mexico brazil spain france italy germany portugal greece wales boston houston india china japan kenya australia europe
  uk us usa english spanish french german italian hindi mandarin thai indian chinese heathrow gatwick
  excel word powerpoint outlook teams slack zoom jira trello notion figma github gitlab git docker kubernetes python
  java rust react node postgres linux ubuntu windows android chrome google drive dropbox icloud gmail salesforce xero
  quickbooks canva photoshop netflix spotify youtube instagram facebook linkedin ebay amazon paypal venmo zelle
  ikea costco tesco aldi lidl walmart target bunnings goodwill diwali eid ramadan thanksgiving`)

const LIKE_A_PLACE =
  /\w{2}(?:bury|burgh?|borough|chester|mouth|ville|field|ford|[gnt]ham|[gph]ton|abad|rdam|pur|land|shire|port)$/

/** Whether a lower-case word is a well-known place, language or product, or ends like the name of a town. */
export const isPlaceOrProduct = word => PLACES_AND_PRODUCTS.has(word) || LIKE_A_PLACE.test(word)
