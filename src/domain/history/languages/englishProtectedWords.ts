/** Frequent words, in the singular and without accents, that are one typo away from a keyword. */
export const englishProtectedWords = `
  abduction abnormalities abolition abound absorption abuser accent accidental accommodating
  activate activist addictive addition additionally admittedly adoration adversely advertise advise
  aerial aesthetic affection afflicted aggregate agility agreed ancient angle appeal appealed
  appealing appease arches arena aspiring astronomy atop attach attache attached attaching attacker
  attendant attentive attrition audition automatic autonomous avid awaken awakened awakening babe
  baking banking barring bat batches batter battered battle beak bean beard beast became behavioural
  believer bell betting bible bind bland blend blending blight blockade bloodshed bloom boat boating
  boiled bolster bond boner boost boosted booth booty bordering boring bought bowler braking bran
  brand breach breached breaches breadth breeding bridging brig brightest broadcaster broker brook
  broth brothel brunt bubble bumpy burden burdened buried burner burying bust butter calculation
  calif caller camel cameo cancel canceled canceling canoe cart carton carve carver case cash casing
  catchy catering causal cave certainly certainty chain champ char characterize characterized charge
  charged charter chartered chat chatting cheeky cheer chef chemically chilli chord chorus chronicle
  circulating clause cleaned clearer cling closer closet cloud clout clover clutches coalition
  coarse coat coding cognition coke collage collection collusion cologne colonies colony comet
  comfortably commune compete compilation complacent complain complained complaining completion
  complexes complexities complexity complicate complicated compliment complimented complying
  concealed conceded conceding conception concert concerted concession conclusion condemned
  condemning conditional conditioner condo condone conducted conferred confessed confession
  confidence confidently conform connected connecting connector consciously consented conserved
  considerate consisted consistency consistent consolation constable constituted constitution
  constraint construction consulate consultant consultative consumed contained content contention
  contest contestant contested contesting contiguous continent contingency continue continued
  continuum contract contracted contracting contractor contradiction controlled controlling
  convection convened convention conversion converted converting convicted conviction convinced
  coordinating coordinator copying core correct corrected correcting correction corrective cost
  councillor counted countess counties countless county coup coupe cove covert coveted cracker cram
  crane crank crap crappy creamy creepy criticism criticize criticized crook crop cruiser crunching
  cure curse curtain dank daring darkened decade dedication defamation defeat defeated defeating
  defend defendant defended defending deficient definite deflect deflection delegation deliberate
  delicious denial departmental dependent depot depressive derive descendant descended descriptive
  detect detected detecting detection detention deterioration deterrent developer diagnostic diary
  differed differing dimension diner ding dirt disbanded disclosed disco disguised disgusted
  dismissed disorderly dispersion disruptive distinction distortion dive divergent doping doubly
  drawn dread dripping driven driver drone drown dunk durability duty earl educating educational
  educator effectively electing election elective electorate electrical electronic elevation
  emergence emergent emotion employee endowment environmentally equation erase erased evacuate
  evacuated evacuation evaluation even evening exception exceptional exclusive exclusively executing
  execution exemption exhaustive exiting expensive experimented experimenting expert expertise
  exporting expressive extensive extensively extent extortion extreme extremism extremist facet
  factories factory faithful familiar farce fare farther fate feast feat feather fellow festivities
  fiancee fight filly finance finder finer finesse fire fist flag flaming flatter flattered
  flattering fleeing fleet float flood focussed follower font footballer forceful fore foreigner
  forge forged formatting formed forming formulate formulated foster fostered fostering framing
  freed fright fruity fueling fully functional funding fuss gal gaze genera generalized generate
  generated generating generic glowing gong gown grad grader graduate graduated graduating grain
  granting grape grasp grasses grassy gravel gravity grease grid grin grove guest hairy hamstring
  handy hanger harden hardened hardy harem harsh hart hating haven header healed healing healthier
  heartache heartbreak heartbreaking heartfelt hearty heath heaven heaviest hell helper herd herein
  heroes heroic herring hesitant hiding hiring hoard homelessness homer homework homie hop
  hopelessly hopping horse hose hospitalized hunter hunting hurling ideal illegally impatient
  importance importing imposing improvised impulse inaction incense incentive inception incidence
  incidental incubation independence inducted induction infect infected inflation ingenuity
  inhabited inhibit insanely insertion insider insisting inspect inspected inspecting inspection
  inspirational instance insulated insulting insure insured integrating integrity intensely
  intentional inter interaction intercept intercepted interesting interface interference
  internationally intersect intervene intervening intestine intimately intimidate intolerable
  intricate intro intrusive intuition invention inventive inverted investigative investigator
  invisible inviting irregularities issued join kinda kneel labourer lager large latent later latte
  launch launched launches launching leading leaping learn learning lease leasing least lefty legion
  lengthy lesser lesson licked licking lighten lightning likelihood limbo limitless linen liner
  linger lingering listing lively localities localized login loosen looted loser lotus loving lumber
  maker manager maniac manly maple mar martial mask masking master mastered mastering material
  mating matte meant medal medial mediate mediated mediation medically medicinal meditate meditation
  melting mentality messed messes metal mighty milky mined mining miserably misled mitigation
  moaning moderately moderator moist monkey monument moor mosquitoes moth motivational mourning
  mover movie multiplied multiplier multiply mutation mutilated nearly needles needy nervously nicer
  niche niece nigh nightlife nod novice nutritional nutritious officer operational operative
  operator ordinarily outsider overlay overrated oversee oversight overt overtly pace painfully
  paint palace pan panicked panicking paralyzed parental parentheses parlor parlour parson
  particularly party passer pasta pasture patched patent patented paused paying pen percentage
  perched perfected periodical persisted persistence persona personalised personalized personally
  personnel pharmacies physic pick picking pile pinched pine pinky piper pitcher plain planet plank
  planner plant planted planting plate plating platter pleaded plush polled polling pond powder
  praying precious precipitation predictive presence presenter presently preserving president
  presiding presumed pretending prevalent preventative prevention pricing primarily primate print
  privately proactive procedural proceed proceeded proceeding procession processor procure producer
  product production professed professionally professor progressive projecting projection promoted
  pronounce pronounced properties property prosecuted prosecution protecting protective protector
  protested provide provided providence provocative psychic psycho psychologically purity purposely
  qualified qualifies qualify qualifying quantities quantity quiet quilt racer racking radiator rage
  raging raid raided rained raining rallies ranger rapping raving readiness ready real reception
  recital recording recreated recreation redress reduction refinement refining reflex reflexes
  refuge refute regained regent register registered registering registry regulate regulated
  regulating regulation regulator rejection relational relatively relaxation relay releasing
  relegated relegation relive relocated relocation remainder rental rented repaid repealed
  repeatedly repent reply reporter repressed requirement requiring resent reset residence residency
  resilient resistance resisting resort respected response responsible restraining restraint
  restrictive resultant resurgence rethinking retiree retreated reuse revelation reviewing reviving
  riding rigging risky rose routinely routing ruining ruse rust sacred saddened safely safer sailed
  sailing sake sale sanctioned sand satin saturation saving scarf scary schizophrenic scoreless
  scorer screwing sealed sealing searching sectional seduction seed seeding seeking selection
  selfish sell selling semen sending sensational sensibility sensor sent separately sequence settler
  seven sewing shade shading shaft shaken shaker shallow shalt shame shaming shape shaping shark
  shaving sheen shelf shell shelling shilling shine shiny shipped shipping shirt shit shitting shock
  shore shortest shout shouting shown sigh significance significantly similarly simmer simulation
  simultaneous sin sincere sing sitter sketches skipper slamming slated slaying sleeper slick slid
  slide slight slipper slower smelly smiley snake sneaking snuck soaring socialist sold something
  sorta spam spanning sparse specialised specialising speciality specialize specialized specializing
  specially specialties specialty specified specifies sped speedy spiked spill spirit spirited spite
  split splitting spoiler spore spring sprint staged stain stake stale staple stare stared staring
  starlight starter startled startling starved stat static station stationed statue stature statute
  stead steak steam sticky stimulate stimulated stimulating stitches stock stoke stomp stoner stoop
  store storey stormy strait strand stranded strangely stranger strangest strangled stray strengthen
  strengthened strengthening stretcher strike striking string strongest strung stud stun sturdy
  sturgeon subsidies subsidized subsidy suction sufferer suite sung super supplemental supporter
  supportive supposedly surfer suspending suspicion swagger swamp swarm swat swayed swear swearing
  sweep sweeping swimmer swore table taker tally taping taxing teaming teasing temperate tempo tempt
  tended terminating terminator tester texted thank thanking thee theme thick thine thinker thirties
  thirty thorough though thrash threat thrice thrilling throughput thrust tickle timer tinder ting
  tolerance topic topical touchy transit translate translated translating transmitter traumatized
  treaties treaty treble trick trolling trough tying typed unbeatable unbreakable uncharted
  undergoing underwent unilaterally unsuitable unwilling usable vale valuation variation vegetation
  violently violet vocation waiter war wary watcher watershed weakening weaving wheat whereas
  wherever whine whopping width wight window windy winged witch wore worthy wrestling wright writ
  write yourselves
`;
