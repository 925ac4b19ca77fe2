// Each value lists the names that an allergy tag may use, as "English names | Portuguese names".
// Each language starts with its label. A singular is derived by dropping each final "s", and any
// other singular is listed.

/** An allergy to one member raises a major alert for every other member. */
export const ALLERGY_CLASSES = {
  aceInhibitors: "ACE inhibitors, ACEIs | inibidores da ECA, IECAs, inibidor da ECA",
  amideAnaesthetics:
    "amide local anaesthetics, amide anesthetics, amides | anestésicos locais tipo amida, amidas",
  aminoglycosides: "aminoglycosides | aminoglicosídeos",
  aminoquinolines: "aminoquinolines | aminoquinolinas",
  aminosalicylates: "aminosalicylates | aminossalicilatos",
  arbs: "angiotensin receptor blockers, ARBs, sartans | bloqueadores do receptor de angiotensina, bloqueador do receptor de angiotensina, BRAs, sartanas",
  azoles: "azole antifungals, azoles | antifúngicos azólicos, azóis, azol, azólicos, imidazólicos",
  barbiturates: "barbiturates | barbitúricos",
  benzimidazoles: "benzimidazole anthelmintics | anti-helmínticos benzimidazólicos",
  benzodiazepines: "benzodiazepines, benzos | benzodiazepínicos, benzodiazepinas",
  betaBlockers:
    "beta blockers, betablockers | betabloqueadores, betabloqueador, beta bloqueadores, beta bloqueador",
  bisphosphonates: "bisphosphonates | bisfosfonatos, bifosfonatos",
  carbapenems: "carbapenems | carbapenêmicos",
  cephalosporins: "cephalosporins | cefalosporinas",
  corticosteroids:
    "corticosteroids, steroids, cortisone | corticoides, corticosteroides, cortisona",
  dihydropyridines: "dihydropyridines | di-hidropiridinas",
  ergotAlkaloids: "ergot alkaloids, ergots | alcaloides do ergot, ergotamínicos",
  esterAnaesthetics:
    "ester local anaesthetics, ester anesthetics, esters, PABA | anestésicos locais tipo éster, ésteres",
  fibrates: "fibrates | fibratos",
  gabapentinoids: "gabapentinoids | gabapentinoides",
  gliflozins: "SGLT2 inhibitors, gliflozins | inibidores do SGLT2, inibidor do SGLT2, gliflozinas",
  gliptins: "DPP-4 inhibitors, gliptins | inibidores da DPP-4, inibidor da DPP-4, gliptinas",
  glp1Agonists: "GLP-1 agonists | agonistas do GLP-1",
  guanosineAntivirals: "aciclovir-type antivirals | antivirais análogos do aciclovir",
  heparins: "heparins | heparinas",
  insulins: "insulins | insulinas",
  iodineCompounds: "iodine compounds, iodine | compostos iodados, iodo, iodados",
  lincosamides: "lincosamides | lincosamidas",
  macrolides: "macrolides | macrolídeos, macrólidos",
  nitrates: "nitrates | nitratos",
  nitroimidazoles: "nitroimidazoles | nitroimidazólicos",
  nsaids:
    "NSAIDs, anti-inflammatories, anti-inflammatory, non-steroidal anti-inflammatory, nonsteroidal anti-inflammatory | AINEs, AINH, anti-inflamatórios, antiinflamatórios, anti-inflamatórios não esteroides, anti-inflamatórios não esteroidais",
  oestrogens: "oestrogens, estrogens | estrogênios, estrógenos",
  opioids: "opioids, opiates, narcotics | opioides, opiáceos",
  penicillins: "penicillins, PCN, aminopenicillins | penicilinas, aminopenicilinas",
  phenothiazines: "phenothiazines | fenotiazinas",
  pde5Inhibitors: "PDE5 inhibitors | inibidores da PDE5, inibidor da PDE5",
  piperazineAntihistamines: "piperazine antihistamines | anti-histamínicos piperazínicos",
  protonPumpInhibitors:
    "proton pump inhibitors, PPIs | inibidores da bomba de prótons, inibidor da bomba de prótons, IBPs",
  pyrazolones: "pyrazolones, pyrazolidines | pirazolonas, pirazolônicos, pirazolidinas",
  quinolones: "quinolones, fluoroquinolones | quinolonas, fluoroquinolonas, fluorquinolonas",
  retinoids: "retinoids | retinoides",
  rifamycins: "rifamycins | rifamicinas",
  salicylates: "salicylates | salicilatos",
  ssris: "SSRIs | ISRS",
  statins: "statins | estatinas",
  sulfonamides:
    "sulfonamide antibiotics, sulfonamides, sulphonamides, sulfas, sulphas | sulfonamidas antibacterianas, sulfonamidas",
  sulfonylureas: "sulfonylureas | sulfonilureias",
  tetracyclines: "tetracyclines | tetraciclinas",
  thiazides: "thiazide diuretics, thiazides | diuréticos tiazídicos, tiazídicos",
  thienopyridines: "thienopyridines | tienopiridinas",
  thionamides: "thionamides | tionamidas",
  thiopurines: "thiopurines | tiopurinas",
  tricyclics: "tricyclic antidepressants, tricyclics | antidepressivos tricíclicos, tricíclicos",
  triptans: "triptans | triptanos",
};

/** Members differ chemically, so only a tag that names the class matches all of them. */
export const THERAPEUTIC_CLASSES = {
  alphaBlockers: "alpha blockers | alfabloqueadores, alfabloqueador",
  analgesics: "analgesics, painkillers | analgésicos",
  antacids: "antacids | antiácidos",
  antiarrhythmics: "antiarrhythmics | antiarrítmicos",
  antibiotics: "antibiotics | antibióticos",
  anticancerDrugs: "anticancer medicines | antineoplásicos",
  anticoagulants: "anticoagulants | anticoagulantes",
  antidepressants: "antidepressants | antidepressivos",
  antidiabetics: "diabetes medicines | antidiabéticos",
  antiemetics: "antiemetics | antieméticos",
  antiepileptics: "antiepileptics, anticonvulsants | antiepilépticos, anticonvulsivantes",
  antifungals: "antifungals | antifúngicos",
  antihistamines: "antihistamines | anti-histamínicos, antialérgicos",
  antimuscarinics: "antimuscarinics, anticholinergics | antimuscarínicos, anticolinérgicos",
  antiparasitics: "antiparasitics | antiparasitários",
  antiplatelets: "antiplatelets | antiplaquetários, antiagregantes",
  antipsychotics: "antipsychotics | antipsicóticos, neurolépticos",
  antiseptics: "antiseptics | antissépticos",
  antivirals: "antivirals | antivirais",
  betaAgonists: "beta-2 agonists | agonistas beta-2",
  betaLactams: "beta-lactams, betalactams | betalactâmicos, beta-lactâmicos",
  calciumChannelBlockers:
    "calcium channel blockers | bloqueadores dos canais de cálcio, bloqueador dos canais de cálcio",
  cardiovascularDrugs: "cardiovascular medicines | medicamentos cardiovasculares",
  cholinesteraseInhibitors:
    "cholinesterase inhibitors | inibidores da colinesterase, inibidor da colinesterase",
  decongestants: "decongestants | descongestionantes",
  dentalProducts: "oral care products | produtos de uso bucal",
  dermatologicals: "skin medicines | medicamentos dermatológicos",
  diuretics: "diuretics | diuréticos",
  dopaminergics: "dopaminergic medicines | dopaminérgicos",
  eyeDrugs: "eye medicines | medicamentos oftálmicos",
  gastrointestinalDrugs: "digestive medicines | medicamentos do aparelho digestivo",
  generalAnaesthetics:
    "general anaesthetics, general anesthetics | anestésicos gerais, anestésico geral, anestesia geral",
  goutDrugs: "gout medicines | antigotosos",
  h2Blockers: "H2 blockers | bloqueadores H2, bloqueador H2",
  herbals: "herbal medicines | fitoterápicos",
  hormones: "hormonal medicines | medicamentos hormonais",
  hypnotics: "hypnotics | hipnóticos",
  immunosuppressants: "immunosuppressants | imunossupressores, imunossupressor",
  laxatives: "laxatives | laxantes",
  localAnaesthetics:
    "local anaesthetics, local anesthetics, anaesthetics, anesthetics | anestésicos locais, anestésico local, anestesia local, anestésicos",
  loopDiuretics: "loop diuretics | diuréticos de alça",
  maois: "MAO inhibitors, MAOIs | inibidores da MAO, inibidor da MAO, IMAOs",
  minerals: "minerals | minerais",
  muscleRelaxants: "muscle relaxants | relaxantes musculares, relaxante muscular",
  musculoskeletalDrugs: "bone and joint medicines | medicamentos osteoarticulares",
  nervousSystemDrugs: "nervous system medicines | medicamentos do sistema nervoso",
  potassiumSparingDiuretics: "potassium-sparing diuretics | diuréticos poupadores de potássio",
  progestogens: "progestogens, progestins | progestágenos",
  proteaseInhibitors:
    "HIV protease inhibitors | inibidores da protease do HIV, inibidor da protease do HIV",
  respiratoryDrugs: "respiratory medicines | medicamentos do aparelho respiratório",
  snris: "SNRIs | IRSN",
  stimulants: "amphetamine-like stimulants, amphetamines | estimulantes anfetamínicos, anfetaminas",
  sulfites: "sulfites, sulphites, metabisulfites | sulfitos, metabissulfitos, bissulfitos",
  urologicals: "urological medicines | medicamentos urológicos",
  vasoconstrictors:
    "adrenergic vasoconstrictors, vasoconstrictors | vasoconstritores adrenérgicos, vasoconstritores, vasoconstritor",
  vitamins: "vitamins | vitaminas",
};

export type DrugClass = keyof typeof ALLERGY_CLASSES | keyof typeof THERAPEUTIC_CLASSES;

/**
 * Both values are comma-separated. `names` is "English names | Portuguese names", or one list for
 * both languages. The first English name is the id, and the first Portuguese one is the DCB name.
 */
type IngredientRow = [names: string, brands?: string];

/** Ingredients under their main class. `CLASS_MEMBERS` and `DRUG_GROUPS` add the other classes. */
export type IngredientTable = Partial<Record<DrugClass, IngredientRow[]>>;
