// The words of the product's English text, with months, weekdays and function words. A word that
// is also Brazilian Portuguese (dose, total, link, for, use) is left out.
const WORDS = `
about above abscess absorbed absorption accents accept accepted access accompanied account
accumulates ace aceclofenac aceis acenocoumarol acetazolamide acid acidosis acitretin action actions
activated active activity acts adapt add added addenda addendum address adds adjust adjusted
adrenergic adult adverse advice advise advisory affected afresh after aftercare afternoon afterwards
again against age aged agitation ago agomelatine agonists agranulocytosis agreed agreement aim
alcohol alendronate alert alerts alfuzosin align aliskiren all allergic allergies allergy
allopurinol allow allows alone alpha already also alternatives aluminium always am amendment
amendments amide amides amikacin aminoglycosides aminopenicillins aminophylline aminoquinolines
aminosalicylates amiodarone amlodipine among amount amoxicillin amphetamine amphetamines ampicillin
an anaesthesia anaesthetic anaesthetics anagrelide analgesic anaphylaxis anastrozole ancestors and
anesthetics angiotensin another answer answered answers antacids antagonists anthelmintics
antiarrhythmics antibiotic antibiotics anticancer anticoagulant anticoagulants antidepressant
antidepressants antiemetics antiepileptic antiepileptics antifungal antihistamines antimuscarinic
antimuscarinics antiplatelet antiplatelets antipsychotic antipsychotics antithrombotic antivirals
any anything anywhere apixaban appear appearing appears apply applying appointment apr aprepitant
april arbs archive archived archiving are area aripiprazole aromatase aromatic around arrhythmia
arrival arrived arsenic articaine ask asked asking aspirate aspirin assess assessed assessment
astemizole at atomoxetine atorvastatin atropine attachment attempt attempts attendance attended aug
august authorisation available avenue avoid awaiting awaits azathioprine azithromycin back
background baclofen barbiturates barrier baseline be bearer became because become becomes bedtime
been before began begun being belong belongs below beneath benefit benefits benzamide benzimidazole
benzimidazoles benzocaine benzodiazepines benzphetamine beside best betablockers betamethasone
between bezafibrate bimatoprost biometrics biperiden birth bismuth bisphosphonate bisphosphonates
bite blank blanks bleeding block blockade blocked blocker blockers blocks blood blue body bone
border born bosentan both bottom box braces brackets bradycardia brain brand break breaking breast
breathing breathlessness brimonidine bring broken bromopride brompheniramine bronchodilator
bronchospasm bruising brush buccal budesonide bullets bundle bupivacaine buprenorphine bupropion
buspirone busy but by calcium call called calls came can cancel cancellation cancelled cancelling
cancels cancer cannot capecitabine capsule carbamazepine carbapenems carbinoxamine cardiology care
carer carried carries cartridges case cefadroxil cefalexin cefalotin cefoxitin cefprozil celecoxib
cephalosporin cephalosporins certificate certify chain challenge change changed changes channel
character characters charge chart check checked checking checks cheek chest chew child childhood
chin chloramphenicol chlormadinone chloroquine chlorphenamine chlorpromazine choice choices
cholinesterase choose chosen chronic ciclosporin cimetidine cinnarizine ciprofibrate ciprofloxacin
cisapride city clarithromycin class clean clear clearance cleared clinic clinical clinician
clomipramine clonidine clonixin close closed closely closure clotting clozapine cobicistat cocaine
code codeine codes colchicine cold colestyramine colleague colleagues color column columns
combination combined commands common compact companion compiled completed complications compounds
concern conclusion condition conditions conduction confirm confirmed confirms confusion conjugated
connect connected connection connects consent consents consider constipation consultation contact
contacts contain contains content continuation continued continuing continuous contraception
contraceptive contraceptives contraction contraindicated control converted cool copied copies copy
correct corrected correction corticosteroid corticosteroids cortisone cost cough could council count
counting country counts course courses court cover covers cream create creates creating creatinine
crisis cross current cutaneous cyclobenzaprine cyproheptadine cyproterone dabigatran damage damaged
dapsone dark darkening database date dated dates daughter day days dead dear dec december decimals
decision declaration declare declined decongestant decongestants deep deeper default deflazacort
delayed delete deleted deleting deletion delivered deliveries delivery denied denies dental dentist
department departure depress depression derivatives dermatology desloratadine destination
desvenlafaxine detailed details device devices dexamethasone dexchlorpheniramine dexketoprofen
dextroamphetamine dextromethorphan diagnosis diarrhea diarrhoea diclofenac did dienogest
diethylpropion different differently difficulty digestive digit digits digoxin dihydroergotamine
dihydropyridines dimenhydrinate diphenhydramine dipyridamole dipyrone direct discard discarded
disease disopyramide dispensing display distinct disulfiram diuretic diuretics dizziness doctor
document documents does dofetilide domperidone done donepezil dopamine dopaminergic double doubles
down downloaded downloading doxycycline draft drafts dressing drinking driving dronedarone drops
drospirenone drowsiness drug drugs dry due duloxetine duplicate duplication duration during
dutasteride dystonia each ear earlier early ears easy eat edit edited editing edoxaban effect
effective effects either electrolytes electronically eletriptan else elsewhere emergency employer
empty encrypted end ended endocrinology endodontics ends english enough entacapone enter entered
entries entry enzyme ephedrine epilepsy epinephrine eplerenone erased erases ergotamine error
erythromycin esomeprazole estrogens eszopiclone ethinylestradiol etodolac etoricoxib even evening
event events every everything exact exactly exam examination examined exams except exchange exercise
existing exists expected expecting expire expired expires explained export exported exports exposure
extraction extrapyramidal eye eyes factors facts fail failed failure fainting fall falls false
family famotidine far fasting father feb february febuxostat fee fees felodipine female fenofibrate
fentanyl fever few fewer fibrates field fields file filename files fill filled fillings filter
filters finasteride find finding findings finerenone fingerprint fingers finish finished firm firmly
first fit fitness five flecainide float fluconazole flunarizine fluoroquinolones fluorouracil
fluoxetine flurbiprofen fluticasone fluvastatin fluvoxamine follow following follows font food
forgot forgotten form format foul found fracture frame free freely frequency fresh fri friday from
full fully function further fusidic future gabapentinoids galantamine gallstones gap gastric gauze
gemfibrozil general gentamicin gently gestodene get gets give given giving gliflozins gliptins
glucosamine glucose glycoprotein go goes going gone good got gout grant grateful greatest
griseofulvin grounds group guaranteed guardian guess gut gym gynaecology had halofantrine hand
happened happens hard has have he head heading heal hearing heart help heparins her here hide hides
high higher highest him his history hives hold holds home hormone hour hours how hydrocodone
hydrocortisone hydroxide hydroxychloroquine hydroxyzine hyperkalaemia hypersensitivity hypertension
hypertensive hypnotics hypoglycaemia hypotension ibandronate ibuprofen ibutilide icd identity if
image images imaging immunosuppressant immunosuppressants impaired in inactive include included
includes including incomplete increases increasing indicated indication indometacin inducers
induction ineffective infection infective information informed ingredient ingredients inhalation
inhaled inhaler inhibitor inhibitors initial initials injection injury ink insert inside instead
instructions instrument insulin insulins insurer interaction interactions interrupted interval into
intolerance intracranial intrauterine intravenous intravenously invalid investigation iodide iodine
irinotecan iron is ischaemia isocarboxazid isometheptene isoniazid isotretinoin issue issued issuer
issuing it itching items itraconazole its itself ivabradine january jaw job joint journey july june
just justification justify keep keeping keeps kept ketoconazole ketoprofen ketorolac kidney kidneys
kind kinds know known label laboratory lactams lamotrigine lane lang language large last lasts
latanoprost later latest laxatives least leave leaves leflunomide left lengthen lercanidipine less
letrozole lets letter letterhead letters levamlodipine level levels levofloxacin levomepromazine
levomethadyl levothyroxine lidocaine ligatures like likely limb limbs limit limitations limited
limits lincosamides line linezolid lip liquid lisdexamfetamine list listed lists lithium little
liver load loading lock locked locks log long longer look loperamide loratadine loss lost
lovastatin low lower lowers lowest loxoprofen lurasidone macrolides made magnesium mailed main
mainly major make makes male malignant many maois march margin mark marked markedly marrow mask
match matched matches matching may meals meant meclizine medical medication medicine medicines
medroxyprogesterone mefenamic melatonin member mercaptopurine merge mesoridazine message messages
metabisulfites metabolic metabolism metabolite metformin methadone methaemoglobinaemia
methamphetamine methocarbamol method methotrexate methyl methyldopa methylene methylprednisolone
metoclopramide metronidazole mexiletine miconazole might mild million mine minor minute minutes
mirabegron mirtazapine mistake moclobemide modafinil model moderate moment mon monday monitor
monitoring months more morning morphine most mother mouth mouthwash moved moves moxifloxacin much
muscle must my mycophenolate myopathy nabumetone naltrexone name names naproxen nausea nearby
nearest nebulised nebulized necessity need needed needles needs nefazodone nervous network
neuroleptic neurology neurotoxicity never new newer newest next nifedipine nimesulide nitrates
nitrous nka nkda non none norethisterone norfloxacin norgestimate not note notes nothing notice
noticed notifications november now nsaid nsaids number numbers numbness occasionally oct october
oestrogen oestrogens of off offline ofloxacin often ointment olanzapine old older oldest omeprazole
on once ondansetron one ones ongoing only open opened opening opens ophthalmology opinion opioid
opioids oppose opposes optional options or orally order orlistat oromucosal orphenadrine
orthodontics orthopaedics other our out outcome outlook outpatient outside over overflow overlaps
own oxcarbazepine oxide oxybutynin oxycodone pack packaging pad padding page pain painful pairs
paliperidone palpitations pantoprazole paper parkinsonism paroxetine part passcode passed password
passwords past path patient patients pause paused penicillins pentamidine people per perforation
period periodontics permanent permission person personal pethidine pharmacies phenazopyridine
phendimetrazine phenelzine phenothiazines phenprocoumon phentermine phenylbutazone phenytoin phone
phones photo photos physical physiotherapy pimozide pioglitazone piperazine pitavastatin
place plain plan planned please pm poor posaconazole possible possibly potassium practice
practitioner pravastatin prednisolone prednisone prefer pregnancy prescribe prescribed prescriber
prescription prescriptions presence pressure prevent prevention preview previews priapism prilocaine
primary print printable printed printout prints private probenecid problem procainamide procarbazine
procedure procedures proceed prochlorperazine products profession profile progestogens prognosis
prolong prolongation prolonged promethazine promotes proof propafenone prophylaxis proposed
prostaglandin protect protection protocol protocols proton pseudoephedrine psychiatry psychosis
pulse pump purpose push puts pyrazolones quantity question questions quetiapine queued quickly
quinidine quinine quinolones racecadotril radius raise raises raloxifene ramelteon range rare rarely
rasagiline rash reached react reaction reactions read reason reasons rebound recent recipient
recipients recognise recognised reconnect record recorded records recreational rectal recur
recurrence redness reductase refer referral referrer referring reflects refresh refused regimen
registration rejection related relationship relative relaxants relief relieve removal removed
removes render renew renewal renewed renin repaglinide repeat repeats replace replaced replacement
replaces replies reply report reported request requested requester requesting requests required
resend resent reset resistance respiratory response restarted restarts restoration restore restored
restricted restriction restrictions result results retention retinoids retry return returned
returning returns retype reuptake reuse review reviewed revoke rewrite rhabdomyolysis rifabutin
rifamycins right rinse rinsing riociguat rise risedronate rises risk risks risperidone rivaroxaban
road root ropinirole ropivacaine rosuvastatin route routine row rows rules running runs rupture
safe salicylate salicylates salt same sample sartans sat saturday save saved saving
saxagliptin say says scale scar schedule school screen seal search searched second secondary secret
section sections security sedating sedation sedatives see seek seizure seizures select selected
selection selective self send sending sent sep separate sept september serious serotonergic
serotonin sertraline server service sessions set sets settings several severe severity sevoflurane
sex shall share shared sharing sharply she shorter shortest should show showing shown sibutramine
side sign signature signed signing signs simvastatin since single sinus sirolimus size skin slightly
slow slower slowly small smaller smoking snris so soaking soap socket sodium soft solid solifenacin
solution solutions some someone something sometimes son soon sooner source space span sparfloxacin
sparing specialist specialty spiramycin spironolactone spitting spouse spread spreading ssris stable
stand stands start started starter starting starts state stated statement statin statins stay stays
step steps steroids still stimulants stitches stomach stop stopped stopping stops store stored story
straw street strength stretches strong stronger struck study style subcutaneous submitted
subsalicylate substance substrates success such sucralfate suggest suggestions sulfadiazine
sulfamethoxazole sulfite sulfites sulfonamide sulfonamides sulfonylurea sulfonylureas sulindac
sulphas sulphites sulphonamides sulpiride summaries summary sun sunday superseded supplements
supplies supply support suppress suppression surgery suspected suspension swallowing swelling
swimming switch switched sympathomimetics symptom sync synced syncs syndrome system systemic tablet
tablets tabs tacrolimus take taken takes taking tamoxifen tamsulosin tap tapering target taste tax
teeth telithromycin tell template templates temporary tenderness tendon terbinafine terfenadine
terms test testosterone tests tetracyclines text texts than thank that the their them then
theophylline there these they thiazides thienopyridines thionamides thiopurine thiopurines
thioridazine third this those three threshold throat thrombosis through throughout thu thursday
tibolone tick ticked ticlopidine time timeline times tirzepatide tissues title titles tizanidine to
tobramycin today together tolterodine tomorrow tongue tonight too took tooth top topical topiramate
touching town toxicity training tranexamic transferred transparent transport tranylcypromine travel
travelling trazodone treat treatment tretinoin triamcinolone tricyclics tried tries trimethoprim
trioxide triples triptans true try tue tuesday turn turned twice two type typed ulcer ulcers
unavailable uncommon uncomplicated unconfirmed undecided under understand undo undone unfinished
unfit unhandled unknown unless unlikely unlock unlocking unlocks unreachable unreadable unsaved
unsigned unstable untick unticked until unusual up upcoming updated updates upload upon upper ups
urgency urgent urinary urological us used uses usual usually valid valproate value values vancomycin
vandetanib vardenafil varenicline variant vasoconstriction vasoconstrictor vasoconstrictors
vasospasm venlafaxine verification version viewed viewport visit visits vitamin vomiting
voriconazole vortioxetine wait waiting warfarin warm warn warning warns was wash watch water way
ways we wed wednesday week weeks weigh weight welcome went were what whatever when where wherever
whether which while white who whoever whole whom whose why width will with withdraw withdrawal
withdrawn withhold within without word wording words work working works worse worsen wort would
wound wrap wrapped write writing written wrong wrote xanthines year years yes yesterday yet you your
yours yourself zileuton zinc ziprasidone zoledronic zone zones zopiclone
`;

export const ENGLISH_WORDS: ReadonlySet<string> = new Set(WORDS.trim().split(/\s+/));
