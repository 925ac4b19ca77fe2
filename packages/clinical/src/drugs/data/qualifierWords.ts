const SALTS = `
  acetate acetato acetonida acetonide acid acido anhydrous anidra anidro arginina arginine axetil
  base benzathine benzatina benzoate benzoato besilate besilato besylate bissulfato bisulfate
  bitartarato bitartrate brometo bromide bromidrato butilbrometo butylbromide calcica calcico calcio
  calcium carbonate carbonato chloride cilexetil cilexetila cipionato citrate citrato cloreto
  cloridrato cypionate decanoate decanoato di dicloridrato diethylamine dietilamonio difosfato
  digliconato digluconate digluconato dihidratada dihidratado dihydrate dihydrochloride dipropionate
  dipropionato disodium disoproxil desoproxila dissodica dissodico enanthate enantato erbumina erbumine
  estearato estolate estolato etexilate etexilato ethylsuccinate fosfato fumarate fumarato furoate
  furoato gliconato gluconate gluconato hbr hcl hemi hemifumarato hemihydrate hemitartarato hiclato
  hidratada hidratado hyclate hydrate hydrobromide hydrochloride lisina lysine magnesica magnesico
  magnesio magnesium maleate maleato medoxomil medoxomila mesilate mesilato mesylate micronizada
  micronized mofetil mofetila mono monohidratada monohidratado monohydrate monoidratada monoidratado nitrate nitrato
  olamina oxalate oxalato pamoate pamoato phosphate potassica potassico potassio potassium prata
  propionate propionato sesqui silver sodica sodico sodio sodium stearate succinate succinato
  sulfate sulfato sulphate tartarato tartrate tri trihidratada trihidratado trihydrate triidratada
  triidratado trometamina trometamol tromethamine undecanoate undecilato valerate valerato xinafoate
  xinafoato zinc zincica zinco`;

const UNITS = `g gr grams gramas iu kg mcg meq mg micrograms ml mmol u ug μg ui unidades units x #`;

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

const CONNECTIVES = `da de do em for in of para per por uso use via`;

/** Folded words that accompany a drug name without changing its ingredients. */
export const QUALIFIER_WORDS: ReadonlySet<string> = new Set(
  [SALTS, UNITS, FORMS_AND_ROUTES, RELEASE_AND_AUDIENCE, CONNECTIVES].join(" ").match(/\S+/g),
);
