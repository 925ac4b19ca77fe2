import type { IngredientTable } from "./drugClasses";

export const SKIN_AND_IMMUNOLOGY: IngredientTable = {
  retinoids: [
    ["isotretinoin | isotretinoína", "Roacutan, Roaccutane, Accutane"],
    ["acitretin | acitretina", "Neotigason, Soriatane"],
    ["tretinoin | tretinoína", "Vitanol-A, Retin-A, Vitacid"],
    ["adapalene | adapaleno", "Differin"],
  ],
  salicylates: [
    ["salicylic acid | ácido salicílico"],
    ["methyl salicylate | salicilato de metila"],
  ],
  dermatologicals: [
    ["benzoyl peroxide | peróxido de benzoíla", "Benzac"],
    ["azelaic acid | ácido azelaico", "Azelan, Finacea"],
    ["zinc oxide | óxido de zinco"],
    ["dexpanthenol | dexpantenol", "Bepantol"],
  ],
  eyeDrugs: [
    ["latanoprost | latanoprosta", "Xalatan"],
    ["brimonidine | brimonidina", "Alphagan"],
    ["dorzolamide | dorzolamida", "Trusopt"],
    ["acetazolamide | acetazolamida", "Diamox"],
    ["carmellose | carmelose"],
    ["bimatoprost | bimatoprosta", "Lumigan"],
    ["olopatadine | olopatadina", "Patanol"],
  ],
  thiopurines: [
    ["azathioprine | azatioprina", "Imuran"],
    ["mercaptopurine | mercaptopurina", "Purinethol"],
  ],
  immunosuppressants: [
    ["methotrexate, MTX | metotrexato", "Metrexato, Tecnomet, Trexall"],
    ["ciclosporin, cyclosporine, cyclosporin | ciclosporina", "Sandimmun, Neoral"],
    ["tacrolimus | tacrolimo", "Prograf"],
    ["sirolimus | sirolimo", "Rapamune"],
    ["mycophenolate | micofenolato", "CellCept"],
    ["leflunomide | leflunomida", "Arava"],
    ["adalimumab | adalimumabe", "Humira"],
  ],
  anticancerDrugs: [
    ["tamoxifen | tamoxifeno", "Nolvadex"],
    ["anastrozole | anastrozol", "Arimidex"],
    ["letrozole | letrozol", "Femara"],
    ["capecitabine | capecitabina", "Xeloda"],
    ["fluorouracil | fluoruracila"],
    ["irinotecan | irinotecano", "Camptosar"],
    ["procarbazine | procarbazina", "Matulane"],
    ["anagrelide | anagrelida", "Agrylin"],
    ["arsenic trioxide | trióxido de arsênio", "Trisenox"],
    ["vandetanib | vandetanibe", "Caprelsa"],
  ],
};
