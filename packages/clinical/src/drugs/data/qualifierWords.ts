const SALTS = `
  acetate acetato acetonida acetonide acid acido anhydrous anidra anidro arginina arginine axetil
  base benzathine benzatina benzoate benzoato besilate besilato besylate bisglicinato bissulfato
  bisulfate bitartarato bitartrate brometo bromide bromidrato butilbrometo butylbromide calcica
  calcico calcio calcium carbonate carbonato chloride cilexetil cilexetila cipionato citrate
  citrato cloreto cloridrato cypionate decanoate decanoato desoproxila di dicloridrato
  diethylamine dietilamonio difosfato digliconato digluconate digluconato dihidratada dihidratado
  dihydrate dihydrochloride diidratada diidratado dimesilato dimesylate dipropionate dipropionato
  disodium disoproxil dissodica dissodico enantato enanthate erbumina erbumine estearato estolate
  estolato etexilate etexilato ethylsuccinate fendizoato fosfato fumarate fumarato furoate furoato
  gliconato gluconate gluconato hbr hcl hemi hemidratado hemieptaidratada hemifumarato hemihydrate
  hemiidratado hemitartarato heptahidratado hexaidratado hiclato hidratada hidratado
  hidrogenotartarato hidroxinaftoato hyclate hydrate hydrobromide hydrochloride lisina lisinato
  lysine macrocrystals magnesica magnesico magnesio magnesium maleate maleato medoxomil medoxomila
  mesilate mesilato mesylate micronizada micronizado micronized mofetil mofetila mono
  monohidratada monohidratado monohydrate monoidratada monoidratado mucate mucato nitrate nitrato
  olamina oxalate oxalato palmitate palmitato pamoate pamoato phosphate potassica potassico
  potassio potassium prata propionate propionato sesqui sesquiidratado silver sodica sodico sodio
  sodium stearate succinate succinato sulfate sulfato sulphate tartarato tartrate tri trihidratada
  trihidratado trihydrate triidratada triidratado trometamina trometamol tromethamine undecanoate
  undecilato valerate valerato xinafoate xinafoato zinc zincica zinco`;

const UNITS = `
  # bid daily dose doses g gr gramas grams hora horas hour hours iu kg mcg meq mg micrograms ml
  mmol prn qid tid u ug ui unidades units x μg`;

const FORMS_AND_ROUTES = `
  adesivo adesivos aerosol aerossol amp ampola ampolas ampoule ampoules aplicador aplicadora
  aplicadores applicator aqueous aquosa aquoso auricular autoinjector autoinjetor bisnaga blister
  bochecho bombinha bottle box bucal buccal caixa caneta canetas cap capilar caplet caplets caps
  capsula capsulas capsule capsules carpule cartela cartridge cartridges chewable coated colirio
  colutorio comp comprimido comprimidos concentrado concentrate conta cp cpr cps cream creme
  cutanea cutaneo cutaneous dental dermatologica dermatologico dermica dermico descartaveis
  descartavel device diluent diluente disintegrating diskus dispersible dispersiveis dispersivel
  disposable dispositivo dosimetrado dragea drageas drops dry dura duras ear efervescente
  efervescentes effervescent elixir emplastro emulgel emulsao emulsion endovenosa endovenoso enema
  enteric enterica enterico envelope envelopes enxaguante enxaguatorio esmalte espuma ev eye
  filled film filme flaconete flaconetes flexpen foam frasco frascos gastro gastrorresistente
  gastrorresistentes gel gelatin gelatinosa gelatinosas geleia goma gota gotas granulado granules
  granulos gts gum hard im implant implante inalacao inalador inalante inalatoria inalatorio
  infusao infusion inhalation inhaled inhaler inj injecao injectable injection injetaveis
  injetavel intramuscular intranasal intrauterine intrauterino intravenosa intravenoso intravenous
  iv jato jatos jelly kwikpen lacquer liofilizado liquid liquida liquido locao lotion lozenge
  lozenges mastigaveis mastigavel metered microgranulos mole moles mouth mouthwash nasal
  nebulisation nebuliser nebulizacao nebulizer ocular oftalmica oftalmico oily ointment oleosa
  oleoso ophthalmic orabase oral orally orodispersible orodispersiveis orodispersivel oromucosal
  otic otologica otologico ovule ovulo ovulos pasta paste pastilha pastilhas patch patches pen
  penfill pens pessary pill pills po pomada powder pre preenchida preenchidas prefilled puff puffs
  rectal refil resistant respimat retal revestida revestidas revestido revestidos rinse sache
  saches sachet sachets sc seringa seringas shampoo sl soft softgel softgels sol solostar soluble
  solucao solution soluveis soluvel spray subcutanea subcutaneo subcutaneous sublinguais
  sublingual supositorio supositorios suppositories suppository susp suspensao suspension syringe
  syringes syrup tab tablet tablets tabs topica topical topico transdermal transdermica
  transdermicas transdermico transdermicos tube tubete tubetes tubo turbuhaler vaginais vaginal
  vial vials vo xampu xarope`;

const RELEASE_AND_AUDIENCE = `
  acao acting action adult adulto bd cd controlada controlled cr delayed depot desintegracao
  dissolucao dr ds ec er estendida extended fast forte generic generico imediata immediate
  infantil intermediaria intermediate ir la lenta liberacao long longa lp modificada modified mr
  odt paediatric ped pediatric pediatrica pediatrico programada prolongada prolonged rapid rapida
  release retard retardada short slow sr sustained ultrarrapida xl xr`;

const MANUFACTURERS = `ache cimed ems eurofarma germed medley mylan prati sandoz teuto teva`;

const CONNECTIVES = `da de do em for in of para per por uso use via`;

export const SALT_WORDS: ReadonlySet<string> = new Set(SALTS.match(/\S+/g));

/** Folded words that accompany a drug name without changing its ingredients. */
export const QUALIFIER_WORDS: ReadonlySet<string> = new Set(
  [SALTS, UNITS, FORMS_AND_ROUTES, RELEASE_AND_AUDIENCE, MANUFACTURERS, CONNECTIVES]
    .join(" ")
    .match(/\S+/g),
);
