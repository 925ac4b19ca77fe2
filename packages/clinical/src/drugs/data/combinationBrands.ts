/** Comma-separated product names, and the ingredient ids that each of them contains. */
export const COMBINATION_BRANDS: [brands: string, ingredientIds: string][] = [
  // Anti-infectives
  [
    "Augmentin, Clavulin, Sigma-Clav, Sinot Clav, Novamox, Co-amoxiclav",
    "amoxicillin, clavulanic acid",
  ],
  ["Bactrim, Bactrim F, Septra, Septrin, Infectrin", "sulfamethoxazole, trimethoprim"],
  ["Co-trimoxazole, Cotrimoxazole, Cotrimoxazol", "sulfamethoxazole, trimethoprim"],
  ["Unasyn", "ampicillin, sulbactam"],
  ["Tazocin, Zosyn", "piperacillin, tazobactam"],
  ["Pyloripac", "amoxicillin, clarithromycin, lansoprazole"],
  ["Nebacetin", "neomycin, bacitracin"],
  ["Candicort", "ketoconazole, betamethasone"],
  ["Novacort", "ketoconazole, betamethasone, neomycin"],
  ["Diprogenta", "betamethasone, gentamicin"],
  ["Decadron Colírio", "dexamethasone, neomycin"],
  ["Decadron Nasal", "dexamethasone, neomycin, phenylephrine"],
  ["Tobradex", "tobramycin, dexamethasone"],
  ["Paxlovid", "nirmatrelvir, ritonavir"],
  ["Kaletra", "lopinavir, ritonavir"],
  ["Truvada", "tenofovir, emtricitabine"],

  // Pain
  ["Tylex, Paco, Codex, Co-codamol, Tylenol #3, Tylenol #4", "paracetamol, codeine"],
  ["Tylenol #1, Tylenol #2, Tylenol No. 1, Tylenol No. 2", "paracetamol, codeine, caffeine"],
  ["Tylenol 3, Tylenol 4, Tylenol No. 3, Tylenol No. 4", "paracetamol, codeine"],
  ["Co-dydramol", "paracetamol, dihydrocodeine"],
  ["Ultracet, Revange, Paratram", "paracetamol, tramadol"],
  ["Percocet", "paracetamol, oxycodone"],
  ["Vicodin, Norco, Lortab", "paracetamol, hydrocodone"],
  ["Codaten", "diclofenac, codeine"],
  ["Suboxone", "buprenorphine, naloxone"],
  ["Neosaldina, Doralgina", "dipyrone, isometheptene, caffeine"],
  ["Dorflex", "dipyrone, orphenadrine, caffeine"],
  ["Buscopan Composto", "dipyrone, hyoscine"],
  ["Buscoduo", "paracetamol, hyoscine"],
  ["Lisador", "dipyrone, promethazine, adiphenine"],
  ["Cefaliv", "dihydroergotamine, dipyrone, caffeine"],
  ["Cefalium", "dihydroergotamine, paracetamol, caffeine, metoclopramide"],
  ["Cafergot", "ergotamine, caffeine"],
  ["Sumaxpro, Treximet", "sumatriptan, naproxen"],
  [
    "Torsilax, Tandrilax, Mioflex A, Beserol, Trilax, Infralax",
    "diclofenac, carisoprodol, paracetamol, caffeine",
  ],
  ["Alginac", "diclofenac, vitamin b1, vitamin b6, vitamin b12"],
  ["Doril, Cafiaspirina", "aspirin, caffeine"],
  ["Doril Enxaqueca", "aspirin, paracetamol, caffeine"],
  ["Adorlan", "diclofenac, tramadol"],
  ["Targin", "oxycodone, naloxone"],
  ["Dolamin Flex", "clonixin, cyclobenzaprine"],
  ["Vimovo", "naproxen, esomeprazole"],

  // Dental and topical anaesthetics
  ["Mepiadre, Mepivalem AD", "mepivacaine, epinephrine"],
  ["Mepinor", "mepivacaine, norepinephrine"],
  ["Alphacaine, Lidostesim AD, Lignospan", "lidocaine, epinephrine"],
  ["Septocaine, Septanest, Orabloc", "articaine, epinephrine"],
  ["Prilonest, Citocaína", "prilocaine, felypressin"],
  ["Emla, Oraqix", "lidocaine, prilocaine"],

  // Cardiovascular and endocrine
  ["Entresto", "sacubitril, valsartan"],
  ["Hyzaar, Aradois H, Corus H", "losartan, hydrochlorothiazide"],
  ["Exforge, Diovan Amlo", "valsartan, amlodipine"],
  ["Moduretic", "amiloride, hydrochlorothiazide"],
  ["Aldazida", "spironolactone, hydrochlorothiazide"],
  ["Ablok Plus, Tenoretic", "atenolol, chlortalidone"],
  ["Vytorin, Zetsim, Inegy", "ezetimibe, simvastatin"],
  ["Daflon", "diosmin, hesperidin"],
  ["Janumet", "sitagliptin, metformin"],
  ["Galvus Met", "vildagliptin, metformin"],
  ["Xigduo", "dapagliflozin, metformin"],
  ["Glyxambi", "empagliflozin, linagliptin"],
  ["Combodart", "dutasteride, tamsulosin"],

  // Contraceptives
  ["Microvlar, Ciclo 21, Nordette, Microgynon, Rigevidon", "ethinylestradiol, levonorgestrel"],
  ["Yasmin, Yaz, Elani, Iumi", "ethinylestradiol, drospirenone"],
  ["Diane 35, Selene, Dianette", "ethinylestradiol, cyproterone"],
  ["Mercilon, Marvelon", "ethinylestradiol, desogestrel"],
  ["Tâmisa, Femiane, Gynera", "ethinylestradiol, gestodene"],
  ["NuvaRing", "ethinylestradiol, etonogestrel"],
  ["Sprintec", "ethinylestradiol, norgestimate"],
  ["Qlaira", "estradiol, dienogest"],
  ["Mesigyna, Noregyna", "estradiol, norethisterone"],

  // Respiratory and allergy
  ["Symbicort, Alenia, Vannair, Foraseq", "budesonide, formoterol"],
  ["Seretide, Advair", "fluticasone, salmeterol"],
  ["Relvar, Breo", "fluticasone, vilanterol"],
  ["Fostair", "beclometasone, formoterol"],
  ["Dymista", "azelastine, fluticasone"],
  ["Allegra D", "fexofenadine, pseudoephedrine"],
  ["Claritin D", "loratadine, pseudoephedrine"],
  ["Tylenol Sinus", "paracetamol, pseudoephedrine"],
  ["Cimegripe, Resfenol, Multigrip", "paracetamol, chlorphenamine, phenylephrine"],
  ["Coristina D", "aspirin, dexchlorpheniramine, phenylephrine, caffeine"],
  ["Benegrip", "dipyrone, chlorphenamine, caffeine"],
  ["Decongex Plus", "brompheniramine, phenylephrine"],
  ["Celestamine", "betamethasone, dexchlorpheniramine"],

  // Nervous system and nutrition
  ["Sinemet, Co-careldopa", "levodopa, carbidopa"],
  ["Prolopa, Madopar", "levodopa, benserazide"],
  ["Adderall", "amphetamine, dextroamphetamine"],
  ["Contrave", "naltrexone, bupropion"],
  ["Dramin B6", "dimenhydrinate, vitamin b6"],
  ["Citoneurin", "vitamin b1, vitamin b6, vitamin b12"],
  ["Maalox", "aluminium hydroxide, magnesium hydroxide, simeticone"],
];

/** Wording that implies ingredients, and is never suggested as a name. */
export const INGREDIENT_PHRASES: [phrases: string, ingredientIds: string][] = [
  // "Comp" can abbreviate "Composto" or "comprimido", so the reading with more ingredients applies.
  ["Buscopan comp", "dipyrone, hyoscine"],

  // An anaesthetic cartridge states whether it contains a vasoconstrictor.
  ["1:50.000, 1:80.000, 1:100.000, 1:200.000, 1:50000, 1:80000, 1:100000, 1:200000", "epinephrine"],
  ["sem vaso, sem vasoconstritor, sem epinefrina, sem adrenalina", ""],
  ["plain, without vasoconstrictor, without epinephrine, without adrenaline", ""],
];
