import { regex, wordSet } from '../text/patterns.js'

export const HONORIFICS =
  wordSet(`mr mrs ms miss dr doctor prof professor sgt capt sir aunt auntie aunty uncle cousin
  grandma grandpa coach pastor rev nurse`)

/** People and parties named by what they are to the writer. */
export const ROLES = wordSet(`mum mom mommy mummy mam mama mother dad daddy papa father parents folks nan
  nana nanna gran granny pops pop nonna oma opa grandma grandmother grandad granddad grandpa grandfather
  grandparents sister sis brother bro son daughter kid kids twins children wife husband hubby partner
  girlfriend boyfriend gf bf fiance fiancee aunt auntie aunty uncle cousin niece nephew family in-laws
  mother-in-law father-in-law sister-in-law brother-in-law friend friends mate neighbour neighbours neighbor
  neighbors roommate flatmate housemate boss manager supervisor colleague colleagues coworker co-worker team
  crew staff group board committee client clients customer customers supplier vendor contractor investor
  investors recruiter intern assistant editor publisher designer developer director ceo cfo cto vp hr qa legal
  finance marketing sales accounts accounting payroll support ops landlord landlady tenant tenants agent
  plumber electrician builder gardener cleaner mechanic painter roofer babysitter sitter nanny doctor doc gp
  dentist vet physio therapist optician pharmacist lawyer solicitor attorney accountant adviser advisor broker
  teacher tutor professor coach trainer students caterer florist photographer cook maid driver nurse bank
  council insurer company amma appa ammi abba dadi dada nani didi bhaiya chachi mami masi abuela abuelo nonno
  stepdad stepmum stepmom grandson granddaughter grandkids godson goddaughter mentor mentee leadership
  management auditor bookkeeper realtor surveyor architect handyman decorator locksmith hairdresser barber
  childminder midwife counsellor counselor principal headteacher instructor secretary treasurer trustees
  governors interns contractors builders teachers doctors volunteers members guests patient owner buyer seller
  candidate lecturer apprentice boys girls`)

/** Parties only when they are contacted: "call the garage", but not "clean the garage". */
export const BUSINESSES =
  wordSet(`garage school office pharmacy clinic hospital surgery hotel restaurant airline gym
  insurance nursery daycare venue shop store library agency`)

/** Names that are ordinary words too. They need a capital, or a place where only a person fits. */
export const WORDS_TOO = wordSet(
  'will hope joy faith april may june august bill sue rob pat grant dawn rose penny ray',
)

/** Words that stand where a name could, and are none. */
export const NOT_NAMES =
  wordSet(`whether its these those some any all both i'd i'll me him it's us them we'd myself
  everyone everybody someone somebody anyone people of off out up down back into later soon asap are more
  new old last first one two three home work school bed lunch dinner breakfast brunch coffee drinks class
  church town sleep rent bills taxes money card cards fees invoices reports notes minutes slides deck photos
  docs files papers emails messages feedback contract forms link details results updates reminder calendar
  meeting meetings appointment event party birthday wedding trip holiday vacation approval prod production
  staging main master server website site app project deadline sick free good sure ready homework laundry
  dishes groceries shopping milk food gas car dog dogs cat cats taxi cab uber resume cv time let's today
  tomorrow tonight yesterday week month year monday tuesday wednesday thursday friday saturday sunday mon
  tue tues wed thu thurs fri sat sun morning night christmas easter halloween valentine there what who how
  here standup exam conference sprint retro gym yoga football kitchen garden house office bathroom business
  insurance budget everything something anything sale fun real dessert tea date college uni speed bike fence
  plants lawn bins oven boiler room desk laptop parcel package letter storage cloud charity recycling dump
  airport station printer folder group thread channel portal system i'm i've we'll we're guys sir round rego
  tax fine fines toll tuition mortgage loan deposit balance electric electricity power internet broadband
  wifi rates dues subs premium invoice fee cash online extra half rest remainder childcare daycare utilities
  emi hoa vat gst tv`)

const PLACES_AND_PRODUCTS = wordSet(`london leeds york bristol liverpool glasgow edinburgh cardiff belfast
  dublin cork galway oxford cambridge newcastle bath reading paris lyon berlin munich vienna zurich geneva
  rome milan madrid barcelona lisbon porto amsterdam brussels prague warsaw oslo stockholm copenhagen athens
  istanbul dubai cairo lagos nairobi accra cape durban delhi mumbai chennai pune kolkata bangalore bengaluru
  kochi goa noida singapore bangkok manila tokyo seoul beijing shanghai hong bali sydney melbourne perth
  brisbane adelaide canberra hobart toronto vancouver montreal ottawa calgary chicago denver seattle dallas
  austin atlanta miami phoenix vegas san los la nyc dc texas florida california ohio canada mexico brazil
  spain france italy germany portugal greece wales boston houston india china japan kenya australia europe
  uk us usa english spanish french german italian hindi mandarin thai indian chinese heathrow gatwick excel
  word powerpoint outlook teams slack zoom jira trello notion figma github gitlab git docker kubernetes
  python java rust react node postgres linux ubuntu windows android chrome google drive dropbox icloud gmail
  salesforce xero quickbooks canva photoshop netflix spotify youtube instagram facebook linkedin ebay amazon
  paypal venmo zelle visa mastercard amex monzo revolut stripe adobe microsoft apple vimeo tiktok twitter
  reddit discord whatsapp sharepoint onedrive confluence asana hubspot shopify etsy vinted airbnb aws azure
  workday moodle canvas blackboard turnitin duolingo strava fedex ups dhl usps asda waitrose argos kmart
  coles woolies woolworths asos uniqlo starbucks costa vodafone verizon telstra comcast ikea costco tesco
  aldi lidl walmart target bunnings goodwill diwali eid ramadan thanksgiving`)

const LIKE_A_PLACE = regex`\w{2}(?:bury|burgh?|borough|chester|mouth|ville|field|ford|[gnt]ham|[gph]ton|abad
  |rdam|pur|land|shire|port|gate|pool|bridge|stead|minster)$`

/** Whether a lower-case word is a well-known place, language or product, or ends like the name of a town. */
export const isPlaceOrProduct = word => PLACES_AND_PRODUCTS.has(word) || LIKE_A_PLACE.test(word)
