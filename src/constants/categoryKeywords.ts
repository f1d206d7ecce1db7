import type { StarterKey } from '../types/category';
import type { ItemKind } from '../types/item';

/** What an item is about. The topics without a starter apply if the user has such a category. */
export type CategoryTopic = Exclude<StarterKey, 'uncategorised'> | 'pets' | 'giving' | 'food';

/** Space-separated keywords by topic. A hyphen joins the words of a phrase of up to three. */
export type KeywordTable = Partial<Record<CategoryTopic, string>>;

const INSURANCE: KeywordTable = {
  insurance: `insurance assurance versicherung haftpflicht hausrat kasko rechtsschutz`,
};

const EXPENSES: KeywordTable = {
  housing: `rent mortgage landlord hoa strata council-tax property-tax ground-rent service-charge
    condo-fee cleaner cleaning gardener lawn-care pest-control self-storage storage-unit adt
    miete hypothek hauskredit hausrate baukredit immobilienkredit baufinanzierung hausgeld
    grundsteuer wohnsitzsteuer pacht mieterverein hausmeister hausverwaltung putzhilfe
    haushaltshilfe vonovia`,
  utilities: `utility utilities electric electricity power energy gas heating oil propane water
    sewer sewage trash garbage waste recycling octopus ovo edf e-on pg-e con-edison coned hydro
    strom erdgas heizung heizöl heizkosten fernwärme pellets wasser müll müllabfuhr müllgebühr
    abfall nebenkosten betriebskosten stadtwerke energie gasabschlag schornsteinfeger rundfunk gez
    serafe orf vattenfall enbw lichtblick yello tibber`,
  insurance: `liability life-cover income-protection breakdown-cover warranty applecare medicare
    allianz axa aviva admiral direct-line geico progressive state-farm allstate usaa lemonade aetna
    cigna blue-cross bupa zurich generali huk ergo debeka devk adam-riese signal-iduna gothaer arag
    barmenia hansemerkur cosmosdirekt helvetia mobiliar uniqa berufsunfähigkeit bu risikoleben
    zahnzusatz wohngebäude unfall krankenkasse pkv gkv aok tk barmer dak`,
  transport: `fuel petrol diesel gasoline parking toll bus train rail railcard metro subway tram
    transit commute travel-pass travelcard season-ticket oyster mot dvla car-tax road-tax
    vehicle-tax car-payment car-lease car-wash e-zpass uber lyft zipcar aaa aa rac automobile
    gas-station
    kfz-steuer benzin sprit tanken ladestrom leasing deutschlandticket d-ticket jobticket
    klimaticket semesterticket monatskarte fahrkarte bahn bahncard öpnv bvg hvv mvv rmv sbb öbb
    halbtax adac öamtc tcs tüv maut vignette stellplatz parkplatz parkausweis carsharing jobrad
    swapfiets`,
  communication: `phone iphone mobile cell landline internet broadband fibre fiber wi-fi sim
    vodafone o2 ee bt giffgaff talktalk plusnet virgin-media verizon at-t t-mobile comcast xfinity
    spectrum starlink rogers telus telstra optus jio airtel
    handy mobilfunk telefon festnetz dsl glasfaser wlan telekom magenta congstar 1-1 1-und-1
    aldi-talk fraenk freenet pyur swisscom sunrise a1`,
  subscriptions: `streaming netflix spotify disney prime amazon audible kindle youtube hulu hbo
    paramount peacock sky now-tv dazn crunchyroll deezer tidal twitch patreon substack apple icloud
    google-one dropbox microsoft office-365 adobe chatgpt vpn nordvpn xbox game-pass playstation
    ps-plus nintendo duolingo babbel tv cable newspaper magazine nyt economist guardian domain hosting
    zeitung zeitschrift magazin spiegel süddeutsche faz rtl joyn wow waipu zattoo magenta-tv
    fernsehen kabelanschluss hörbuch bookbeat unterhaltung`,
  health: `gym puregym fitness yoga pilates crossfit swimming tennis golf football soccer climbing
    peloton strava classpass dentist dental doctor therapy physio medication prescription pharmacy
    contact-lenses glasses headspace trainer training
    mcfit fitx clever-fit urban-sports wellpass sportverein turnverein vereinsbeitrag fußball
    schwimmen klettern bouldern zahnarzt arzt therapie medikament apotheke kontaktlinsen brille`,
  family: `childcare daycare nursery nanny babysitter childminder au-pair preschool school tuition
    tutor lesson pocket-money allowance child-support child-maintenance alimony nappies diapers
    kita kitabeitrag kitagebühr kindergarten krippe hort ogs tagesmutter betreuung schule schulgeld
    schulessen essensgeld nachhilfe unterricht taschengeld unterhalt semesterbeitrag windeln`,
  finance: `loan credit debt repayment instalment installment overdraft saving investment pension
    retirement emergency-fund isa ira 401-k etf bank-fee account-fee klarna affirm afterpay clearpay
    paypal visa mastercard amex vanguard fidelity
    kredit darlehen finanzierung ratenzahlung ratenkauf tilgung dispo sparen sparplan sparrate
    sparbuch bauspar rücklage notgroschen tagesgeld depot riester rürup altersvorsorge säule-3a
    bafög kontoführung kontogebühr girokonto trade-republic scalable autorate`,
  work: `union-dues union-fee trade-union coworking linkedin gewerkschaft verdi ig-metall
    berufsverband kammerbeitrag xing`,
  pets: `pet dog cat horse vet haustier tier tiere hund hunde katze pferd tierarzt futter zooplus`,
  giving: `charity donation giving tithe church unicef oxfam wwf greenpeace red-cross
    spende kirche patenschaft`,
  food: `grocery groceries hellofresh gousto meal-kit lebensmittel biokiste haushaltsgeld`,
};

/** These only qualify another word, as in "gym membership", unless they stand alone. */
const GENERIC_EXPENSES: KeywordTable = {
  housing: `home house housing flat apartment garage garden haus wohnen wohnung zuhause garten`,
  utilities: `bills abschlag`,
  transport: `car vehicle motorbike bike transport auto kfz motorrad fahrrad mobilität verkehr
    ticket`,
  communication: `communication kommunikation`,
  subscriptions: `subscription membership music media entertainment cloud abo abonnement
    mitgliedschaft musik medien`,
  health: `health sport medical club gesundheit verein`,
  family: `family child children kid baby familie kind kinder`,
  finance: `finance bank finanzen konto rate`,
  work: `work job arbeit beruf`,
  food: `food essen`,
};

const INCOME: KeywordTable = {
  work: `salary wage pay paycheck paycheque payroll bonus commission overtime freelance job work
    gehalt lohn nettolohn minijob nebenjob honorar besoldung weihnachtsgeld urlaubsgeld arbeit`,
  family: `benefit universal-credit child-support maintenance alimony allowance maternity
    kindergeld kinderzuschlag elterngeld unterhalt familienbeihilfe kinderzulage pflegegeld
    bürgergeld`,
  housing: `rent rental lodger tenant airbnb housing-benefit miete vermietung wohngeld`,
  finance: `interest dividend investment annuity zinsen kapitalertrag`,
};

/** Common words and brands in English and German. An earlier table takes precedence. */
export const CATEGORY_KEYWORDS: Record<ItemKind, readonly KeywordTable[]> = {
  expense: [INSURANCE, EXPENSES, GENERIC_EXPENSES],
  income: [INCOME, { work: 'income earnings einkommen einnahmen' }],
};
