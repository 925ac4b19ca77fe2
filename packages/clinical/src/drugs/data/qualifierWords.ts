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
  # bid daily g gr gramas grams iu kg mcg meq mg micrograms ml mmol prn qid tid u ug ui unidades
  units x μg`;

const FORMS_AND_ROUTES = `
  adesivo aerosol aerossol amp ampola ampolas ampoule bucal cap caplet caplets caps capsula capsulas
  capsule capsules cartridge chewable coated colirio comp comprimido comprimidos cp cpr cps cream creme
  dental dermatologica dermatologico dispersible dragea drageas drops ear efervescente effervescent
  elixir emulgel enteric enxaguante eye film frasco gel gotas granulado granules gts im inalatoria
  inalatorio infusion inhaled inhaler injection injectable injetavel intramuscular intravenous iv ev liquid liquido
  locao lotion lozenge mastigavel mouthwash nasal oftalmica oftalmico ointment ophthalmic orabase oral
  orodispersivel otologica pasta paste pastilha patch pill pills po pomada powder retal rectal revestido revestidos
  rinse sache sachet shampoo sc sl sol solucao solution spray sublingual supositorio suppository susp
  suspensao suspension syrup tab tablet tablets tabs topica topical topico transdermal tubete vaginal
  vo xampu xarope`;

const RELEASE_AND_AUDIENCE = `
  adult adulto bd cd cr delayed dr ds ec er extended forte generic generico infantil ir la liberacao
  lp modified mr odt paediatric pediatric pediatrico prolongada prolonged release retard sr
  sustained xl xr`;

const MANUFACTURERS = `ache cimed ems eurofarma germed medley mylan prati sandoz teuto teva`;

const CONNECTIVES = `da de do em for in of para per por uso use via`;

export const SALT_WORDS: ReadonlySet<string> = new Set(SALTS.match(/\S+/g));

/** Folded words that accompany a drug name without changing its ingredients. */
export const QUALIFIER_WORDS: ReadonlySet<string> = new Set(
  [SALTS, UNITS, FORMS_AND_ROUTES, RELEASE_AND_AUDIENCE, MANUFACTURERS, CONNECTIVES]
    .join(" ")
    .match(/\S+/g),
);
