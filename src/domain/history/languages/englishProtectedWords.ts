/** Frequent words, in the singular and without accents, that are one typo away from a keyword. */
export const englishProtectedWords = `
  abduction abnormalities abolition abound absence absorption abuser academia accent accidental
  accommodating activate activist addictive addition additionally admittedly adoration adversely
  advertise advise aerial aesthetic affection afflicted aggregate agility agreed ambient amused
  ancient angle anonymously anthropologist appeal appealed appealing appease archaeologist arches
  arena aspiring astronomy atop attach attache attached attaching attacker attendant attentive
  attrition auction audition autobiography automatic autonomous avid awaken awakened awakening babe
  backer baked baking banking barring bashing bat batch batches batter battered batting battle beak
  bean beard beast became behavioural believer bell betting bible bibliography biker bikini bind
  bland blend blending blight blockade bloodshed bloom boat boating bolster bond boner booing boost
  boosted booth booty bordering bought bowing bowler braking bran brand breach breached breaches
  breadth breeding bridging brig brightest broadcaster broker brook broth brothel brunt bubble bumpy
  burden burdened buried burner burying bust butter calculation calif caller calorie camel cameo
  cancel canceled canceling canoe cart carton carve carver case cash casing castle catchy catering
  causal cave certainly certainty champ char characterize characterized charge charged charter
  chartered chat chatting cheeky cheer chef chem chemically chilli chord choreography chorus
  chronicle chuckle cinematography circulating clause cleaned clearer cling closer closet cloud
  clout clover clutches coalition coarse coat coding cognition coke collage collection collusion
  cologne colonies colony comet comfort comfortably comforting commune compassion compete
  compilation complacent complain complained complaining completion complexes complexities
  complexity complicate complicated compliment complimented complying compressor comprise concealed
  conceded conceding conception concert concerted concession conclusion condemned condemning
  conditional conditioner condone conducted conducting conductor conferred confessed confession
  confidence confidently conform conjunction connected connecting connector consciously consented
  conserved considerate consisted consistency consistent consolation constable constituted
  constitution constraint construction consulate consultancy consultative consumed contained content
  contention contest contestant contested contesting contiguous continent contingency continue
  continued continuum contract contracted contracting contractor contradiction contributor
  controlled controlling convection convened convention conversion converted converting convicted
  conviction convinced cooling coordinating coordinator copying coral core correct corrected
  correcting correction corrective cost councillor counted countess counties countless county coup
  coupe cove covert coveted cram crane crank crap crappy creamy creator creepy cricketer criticism
  criticize criticized crook crop cruiser crunching cure curse dank daring darkened dawn decade
  dedication defamation defeat defeated defeating defend defendant defended defending deficient
  definite deflect deflection delegation deliberate delicious denial dentistry departmental
  dependence dependent depot depressive derive descendant descended descriptive detect detected
  detecting detection detention deterioration deterrent developer diagnostic diary differed
  differing dimension diner ding diploma dirt disbanded discarded disclosed disco disguised
  disgusted dismissed disorderly dispersion disruptive distinction distortion dive divergent doubly
  dozen dresser dripping driven driver drone drown dunk durability duty earl educating educational
  educator effectively electing election elective electorate electrical electronic elevator
  emergence emergent emotion employee endowment environmentally equation erase erased evacuate
  evacuated evacuation evaluation even evening exception exceptional exclusion exclusive exclusively
  excursion executing execution exemption exhaustive exiting expensive experimented experimenting
  expert expertise exporting expressive extensive extensively extent extortion extreme extremism
  extremist facet factories factory faithful fame familiar farce fare farther fate feast feat
  feather fellow festivities fiancee fight filly finance finder finer finesse fire firearm fired
  fishy fist flag flaming flashy flatter flattered flattering fleeing fleet float flood focussed
  follower font footballer forceful fore foreigner forge forged formatting formed forming formulate
  formulated foster fostered fostering freed fright froze fruity fueling fully functional funding
  fuss gal gaze genera generalized generate generated generating generic gloom glowing glued gong
  gown grad grader graduate graduated graduating grain granting grape grappling grasp grasses grassy
  grave gravel gravity grease grid grin grove guest hairy handy hanger harden hardened hardy harem
  harsh hart hater hating haven header healed healer healing healthier heartache heartbreak
  heartbreaking heartfelt hearty heath heather heaven heaviest hell helper her herd herein heroes
  heroic herring hesitant hiding hilly hiring hoard holder homelessness homemade homer homework
  homie hop hopelessly hopping horde hose hospitalized hosted hostess hostile hotel hotter
  housewives hunter hunting hurling ideal illegally impatient importance importing imposing
  improvised impulse inaction incense incentive inception incidence incidental incubation
  independence inducted induction infect infected inflation ingenuity inhabited inherent inhibit
  insanely insertion insider insisting inspect inspected inspecting inspection inspector
  inspirational instance insulated insulting insure insured integrating integrity intending
  intensely intentional inter interaction intercept intercepted interesting interface interference
  internationally intersect intervene intervening intestine intimately intimidate intolerable
  intricate intro intrusive intuition invention inventive inverted investigative investigator
  invisible inviting irregularities issued join kicker kinda labourer large latent later latitude
  latte launch launched launches launching leaping learn learning lease leasing least lefty legion
  lending lengthy lesser lesson licked licking lighten lightning likelihood limbo limitless linen
  liner linger lingering listing litigation lively loading localities localized login loosen looted
  loser lotus loving lumber machinery maker malignant manager maniac manly maple mar martial mask
  masking master mastered mastering material mating matte meant medal medial mediate mediated
  mediation medically medicinal meditate meditation melting mentality messed messes metal methane
  mighty milky mined mining miserably misled mitigation moaning moderately moderator moist monkey
  monument moor mosquitoes moth motivational mourning mover movie multiplied multiplier multiply
  mutation mutilated nearly needles needy neither nervously nicer niche nigh nightlife novice
  nutritional nutritious officer oklahoma operational operative operator ordinarily outsider overlay
  overrated oversee oversight overt overtly pace painfully pal palace palate pan panicked panicking
  paralyzed parental parentheses parlor parlour parson particularly party passer pasta pasture
  patent patented paused paying pensioner pepper percentage perched perfected periodical perished
  permitted persistence persona personalised personalized personally personnel pharmacies photograph
  photographed photographer photographic photographing physic pick picking pile pine pinky piper
  pirate pitcher plain planet plank planner plant planted planting platter pleaded plural plush
  polled polling polo pond ponder pornography posse posses praying precious precipitation predictive
  presence presenter presently preserving president presiding presumed pretending prevalent
  preventative prevention pricing primarily primate print prison privately proactive procedural
  proceed proceeded proceeding procession processor procure producer product production professed
  professionally professor prognosis progressive projecting projection promoted pronounce pronounced
  properties property prosecuted prosecution protecting protective protector protested provide
  provided providence provocative psychic psycho psychologically punching purity purposely qualified
  qualifies qualify qualifying quantities quantity quiet quilt racer racking radiator rage raging
  raid raided rained raining rallies ranger rapping raving readiness ready real receiver reception
  recital recording recreated recreation redress reduction redundancy reelection refinement refining
  reflection reflex reflexes refuge refute regained regent register registered registering registry
  regulate regulated regulating regulation regulator rejection relational relatively relaxation
  relay releasing relegated relegation religion relive relocated relocation remainder removable
  rental rented repaid repealed repeatedly repent reply reporter repressed requirement requiring
  resent reset residence residency resilient resistance resisting resort respected response
  responsible restraining restraint restrictive resultant resurgence rethinking retiree retreated
  reuse revelation reviewing reviving riding rigging risky roller rose routinely routing ruby
  ruining ruse rust sack sacred saddened safely safer sailed sailing sake sale sanctioned sand satin
  saturation saving scarf scary scattered schizophrenic scoreless scorer sealed sealing searching
  seasonally sectional seduction seed seeding seeking selection selfish sell selling semen semi send
  sending sensational sensibility sensor sent separate separately separating sequence settler seven
  sewing shade shading shaft shaken shaker shallow shalt shame shaming shape shaping shark shaving
  sheen shelf shell shelling shilling shine shiny shipped shipping shirt shit shitting shock
  shocking shore shortest shout shouting shown sigh significance significantly similarly simmer
  simple simulation simultaneous sin sincere sing singing sipping sitter sketches skipper slamming
  slated slaying sleeper slick slid slide slider slight slipper slower smelly smiley snake sneaking
  sniffing snuck soaring socialist softened sold something sorta spam sparse spawn specialised
  specialising speciality specialize specialized specializing specially specialties specialty
  specified specifies spectroscopy sped speedy spiked spill spiral spirit spirited spite split
  splitting spoiler spore spring sprint squirt stack stacking staffed staged stain stake stale
  staple stare stared staring starlight starter startled startling starved stat static station
  stationed statue stature statute stead steak steam stem sticky stimulate stimulated stimulating
  stitches stitching stoke stomp stoner stoop store storey stormy strait strand stranded strangely
  stranger strangest strangled stray strengthen strengthened strengthening stretcher strike striking
  string stripping strongest strung stud studio stun sturdy sturgeon style subsidies subsidized
  subsidy suction sufferer suite sulfate sung super supplemental supporter supportive supposedly
  surfer suspending suspicion swagger swamp swarm swat swayed swear swearing sweep sweeping sweet
  swimmer swore table taker tally taping taxing teaming teasing teen temperate tempo tempt tend
  tended tent terminating terminator tester texted thank thanking thee theme thick thine thinker
  thirties thirty thorn thorough though thrash threat thrice thrilling throughput thrust tickle
  timer tinder ting tolerant topic topical topography touchy transit translate translated
  translating transmitter traumatized treaties treaty treble trick trolling trough twain tying typed
  unbeatable unbreakable uncharted undergoing underwent unilaterally unsuitable unwilling usable
  vale valuation variation vegetation veggie vehicle ventilation violently violet vocation waiter
  war wary washer wasted wasting watcher watershed weakening weaving wedding wheat whereas wherever
  whine whit whopping width wielding wight wildly window windy winged witch woody wore worthy
  wrestling wretched wright writ write yourselves zoned
`;
