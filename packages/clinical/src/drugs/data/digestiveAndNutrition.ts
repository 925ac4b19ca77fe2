import type { IngredientTable } from "./drugClasses";

export const DIGESTIVE_AND_NUTRITION: IngredientTable = {
  protonPumpInhibitors: [
    ["omeprazole | omeprazol", "Losec, Prilosec, Peprazol"],
    ["esomeprazole | esomeprazol", "Nexium, Esio"],
    ["pantoprazole | pantoprazol", "Pantozol, Protonix, Tecta"],
    ["lansoprazole | lansoprazol", "Prevacid, Prazol, Zoton"],
    ["dexlansoprazole | dexlansoprazol", "Dexilant"],
    ["rabeprazole | rabeprazol", "Pariet, Aciphex"],
  ],
  h2Blockers: [
    ["cimetidine | cimetidina", "Tagamet"],
    ["famotidine | famotidina", "Pepcid, Famox"],
    ["ranitidine | ranitidina", "Antak"],
  ],
  antacids: [
    ["aluminium hydroxide, aluminum hydroxide | hidróxido de alumínio"],
    ["magnesium hydroxide, milk of magnesia | hidróxido de magnésio, leite de magnésia"],
    ["sodium bicarbonate | bicarbonato de sódio"],
  ],
  antiemetics: [
    ["metoclopramide | metoclopramida", "Plasil, Reglan, Maxolon"],
    ["bromopride | bromoprida", "Digesan, Plamet"],
    ["domperidone | domperidona", "Motilium, Peridal"],
    ["ondansetron | ondansetrona", "Zofran, Vonau, Vonau Flash"],
    ["aprepitant | aprepitanto", "Emend"],
  ],
  antimuscarinics: [
    ["hyoscine, scopolamine | escopolamina, hioscina", "Buscopan"],
    ["atropine | atropina"],
    ["oxybutynin | oxibutinina", "Retemic, Ditropan"],
    ["solifenacin | solifenacina", "Vesicare"],
    ["tolterodine | tolterodina", "Detrusitol, Detrol"],
    ["biperiden | biperideno", "Akineton"],
  ],
  laxatives: [
    ["lactulose", "Lactulona, Duphalac"],
    ["macrogol, polyethylene glycol | macrogol, polietilenoglicol", "MiraLax, PEG-Lax"],
    ["bisacodyl | bisacodil", "Dulcolax, Lacto-Purga"],
    ["senna | sene", "Senokot"],
    ["psyllium, ispaghula, plantago ovata | psyllium, plantago ovata", "Metamucil, Fybogel"],
    ["picosulfate | picossulfato", "Guttalax, Dulcolax Gotas"],
    ["docusate | docusato", "Colace"],
  ],
  aminosalicylates: [
    ["mesalazine, mesalamine, 5-ASA | mesalazina", "Mesacol, Pentasa, Asacol"],
    ["sulfasalazine | sulfassalazina", "Azulfin, Salazopyrin"],
  ],
  gastrointestinalDrugs: [
    ["simeticone, simethicone | simeticona, dimeticona", "Luftal"],
    ["loperamide | loperamida", "Imosec, Imodium"],
    ["racecadotril | racecadotrila", "Tiorfan"],
    ["sucralfate | sucralfato", "Sucrafilm, Carafate"],
    ["bismuth subsalicylate | subsalicilato de bismuto", "Pepto-Bismol"],
    ["mebeverine | mebeverina", "Duspatalin, Colofac"],
    ["trimebutine | trimebutina", "Digedrat"],
    ["adiphenine | adifenina"],
    ["cisapride | cisaprida"],
    ["orlistat | orlistate", "Xenical"],
    ["ursodeoxycholic acid, ursodiol | ácido ursodesoxicólico", "Ursacol"],
    ["saccharomyces boulardii", "Floratil"],
    ["oral rehydration salts | sais para reidratação oral, soro de reidratação oral"],
  ],
  minerals: [
    ["iron, ferrous | ferro, ferroso, ferripolimaltose", "Noripurum, Neutrofer"],
    [
      "calcium, calcium carbonate, calcium citrate | cálcio, carbonato de cálcio, citrato de cálcio",
      "Os-Cal, Tums",
    ],
    ["magnesium, magnesium oxide | magnésio, óxido de magnésio"],
    [
      "potassium, potassium chloride, potassium citrate, KCl | potássio, cloreto de potássio, citrato de potássio",
      "Slow-K, Klor-Con, Litocit",
    ],
    ["zinc | zinco"],
    [
      "sodium chloride, saline, normal saline | cloreto de sódio, soro fisiológico",
      "Neosoro Infantil",
    ],
  ],
  vitamins: [
    ["folic acid, folate | ácido fólico", "Endofolin"],
    ["vitamin A, retinol | vitamina A, retinol", "Arovit"],
    ["vitamin B1, thiamine | vitamina B1, tiamina", "Benerva"],
    ["vitamin B6, pyridoxine | vitamina B6, piridoxina"],
    [
      "vitamin B12, cyanocobalamin, hydroxocobalamin | vitamina B12, cianocobalamina, hidroxocobalamina, mecobalamina",
      "Dozemast",
    ],
    ["vitamin C, ascorbic acid | vitamina C, ácido ascórbico"],
    [
      "vitamin D, vitamin D3, colecalciferol, cholecalciferol | vitamina D, vitamina D3, colecalciferol",
      "Addera, Addera D3, DePura",
    ],
    ["vitamin K, phytomenadione, phytonadione | vitamina K, fitomenadiona", "Kanakion"],
    ["calcitriol", "Rocaltrol"],
    ["vitamin E, tocopherol | vitamina E, tocoferol"],
  ],
  herbals: [
    [
      "St John's wort, St Johns wort, hypericum, hypericum perforatum | erva-de-são-joão, hipérico, hypericum perforatum",
    ],
    ["ginkgo biloba, ginkgo", "Tebonin, Tanakan"],
    ["valerian | valeriana"],
  ],
};
