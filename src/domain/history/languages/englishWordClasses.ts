export const englishWordClasses = {
  pain: `pain painful ache achy achey hurt sore soreness discomfort tender tenderness uncomfortable
    agony`,
  symptom: `symptom it this cough fever temperature rash headache vomiting diarrhoea nausea
    dizziness swelling bleeding lump itch stiffness numbness tingling weakness tightness pressure
    sensation breathlessness itching wheeze palpitations discharge constipation tiredness fatigue
    shortness-of-breath bloating tremor`,
  trouble: 'trouble problem issue difficulty',
  illness: 'illness disease condition disorder ailment',
  detail: `when-did how-long since-when where whereabouts start begin worse better describe scale
    rate how-bad how-severe radiate spread feel-like what-kind what-type what-sort constant
    come-and-go how-often before previous relieve ease help trigger aggravate sharp dull
    for-the-pain for-the-headache out-of-ten out-of-10 affect sudden suddenly gradually taken tried
    cause pain-go pain-move pain-travel the-pain this-pain your-pain the-back-pain your-back-pain
    this-back-pain the-chest-pain your-chest-pain this-chest-pain the-headache your-headache
    this-headache these-headaches is-it here-for`,
  start: 'start begin come-on appear develop first-notice kick-in set-in kick-off',
  worse: 'worse worsen aggravate exacerbate intensify hurt-more more-painful increase',
  better: `better ease easier relieve relief help improve alleviate settle go-away lessen soothe
    calm subside reduce`,
  exertion: `exertion exert exercise effort activity physical-activity walk run climb stairs uphill
    sport active cycling bike jog swim gym work-out hill hurry`,
  trigger: `exertion exert exercise effort activity physical-activity walk run climb stairs sport
    move movement bend lean lift twist turn sit stand lie lying lay position posture breathe
    deep-breath inspiration inhale cough sneeze strain eat food meal fatty-food spicy-food press
    touch stress fatigue weight-bearing bumps sitting-down cold-air weather swim jog stretch kneel
    squat chew`,
  circumstance: 'eat meal food dinner lunch breakfast lift rest sleep work sex stress argument sit',
  background: `smoke smoker cigarette tobacco vape quit drink alcohol drug cannabis marijuana
    cocaine work job retired married marriage together relationship partner sex sexually intercourse
    live take taking use medication medicine tablet pill inhaler been-on diabetes diabetic
    hypertension blood-pressure cholesterol asthma copd diagnosed surgery operation hospital
    hospitalised pregnant pregnancy born period cycle menstrual menopause contraception travel trip
    abroad flight stay away exercise gym sport allergy allergic vaccine feed breastfeed nappy diaper
    smear mammogram coffee give-birth mood heart-failure heart-attack heart-disease stroke cancer
    epilepsy thyroid vegetarian vegan sober dating divorced widowed stent pacemaker doctor gp
    dentist x-ray scan mri ultrasound test sugar appendix tonsils die move-here`,
  bodyPart: `head face jaw neck throat shoulder shoulder-blade arm hand finger chest back side flank
    abdomen stomach belly tummy groin hip buttock leg thigh knee calf ankle foot toe eye ear temple
    testicle forehead scalp cheek rib spine elbow wrist forearm thumb armpit pelvis shin heel`,
  organ: `heart cardiac cardiovascular coronary vascular artery lung respiratory pulmonary chest
    breathing skin eye joint bleeding clotting psychiatric eating seizure bowel`,
  abdomen: `abdomen abdominal abdo stomach belly tummy gut pelvis pelvic epigastric navel
    belly-button iliac-fossa quadrant suprapubic tum umbilicus umbilical under-your-ribs`,
  leg: 'leg calf thigh shin lower-limb lower-extremity',
  joint: 'joint knee hip shoulder elbow wrist knuckle big-toe thumb',
  genitals: `genital genitalia vagina vaginal vulva penis penile testicle testicular testes scrotum
    scrotal urethra urethral down-below down-there private-parts privates foreskin labia willy
    perineum nether-regions`,
  swelling: 'swelling puffy puffiness oedema',
  blood: 'blood bloody bleed bled bloodstained',
  breath: `short-of-breath shortness-of-breath out-of-breath breathless breathlessness dyspnoea sob
    winded puffed catch-your-breath get-your-breath gasp enough-air suffocate air-hunger out-of-puff
    short-winded lose-your-breath run-out-of-air`,
  urine: `urine urinate urination urinary pee wee piss pass-water micturition void spend-a-penny
    number-one make-water`,
  stool: `stool poo poop faeces faecal bowel bowel-movement motions diarrhoea defecate defecation
    number-two bm bowel-motion bowel-action the-runs`,
  vomit: 'vomit vomitus throw-up threw-up thrown-up puke emesis barf spew chuck-up upchuck',
  period: `period menstrual menstruation menstruate menses cycle menstrual-cycle menstrual-period
    monthlies time-of-the-month`,
  sti: `sti stis std hiv chlamydia gonorrhoea syphilis herpes genital-warts venereal
    pelvic-inflammatory pid trichomonas trichomoniasis gum-clinic`,
  medicine: 'medication medicine meds tablet pill prescription prescribed treatment capsule',
  remedy: `paracetamol acetaminophen tylenol panadol calpol painkiller analgesic analgesia codeine
    co-codamol tramadol morphine antacid gaviscon tums cream ointment lotion moisturiser emollient
    antihistamine ice ice-pack heat-pack heating-pad hot-water-bottle physiotherapy physio
    physical-therapy massage chiropractor acupuncture cough-syrup cough-medicine lozenge imodium
    rehydration dioralyte triptan gtn nitroglycerin oxycodone percocet vicodin hydrocodone norco
    muscle-relaxant muscle-relaxer flexeril cyclobenzaprine buscopan pepto pepto-bismol rennie
    maalox loperamide antiemetic anti-sickness gravol ondansetron benadryl cetirizine loratadine
    piriton lemsip nyquil dayquil robitussin strepsils sumatriptan excedrin nitro hydrocortisone
    eye-drops nasal-spray cold-compress warm-compress tens-machine chiropractic osteopath
    pedialyte`,
  nsaid: `nsaid anti-inflammatory antiinflammatory ibuprofen advil motrin nurofen naproxen aleve
    diclofenac voltaren aspirin asa brufen voltarol meloxicam ketorolac toradol indomethacin
    celebrex mefenamic *profen *coxib`,
  allergy: 'allergy allergic allergen',
  vaccine: 'vaccine vaccination vaccinated immunisation immunised jab booster vax',
  doctor: `doctor gp specialist cardiologist neurologist gynaecologist paediatrician dermatologist
    surgeon pharmacist nurse midwife provider professional clinic urgent-care emergency-room
    consultant dentist optician optometrist obstetrician physiotherapist practitioner *ologist`,
  relative: `family relative father mother dad mum mom parent brother sister sibling grandparent
    grandmother grandfather grandma grandpa granny aunt uncle cousin maternal paternal grandad
    granddad nan nana auntie niece nephew twin`,
  partner: 'partner husband wife spouse boyfriend girlfriend fiance',
  household: `live support help nearby look-after here-with come-with call contact told know-you
    visit`,
  travel: `travel traveller travelling travelled trip abroad overseas holiday vacation flight flown
    flew plane aeroplane airplane journey tropical tropics cruise`,
  complaint: `it this they that-is symptom pain ache hurt discomfort headache episode attack start
    begin come-on onset`,
  surgery: `surgery surgical operation operated procedure arthroscopy circumcision circumcised
    amputation resection excision *ectomy *ectomies *otomy *otomies *ostomy *plasty *pexy *rrhaphy`,
  presence: 'did-you-have was-there',
};
