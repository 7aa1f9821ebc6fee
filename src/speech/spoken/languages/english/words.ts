import { wordSet } from '../../../../utils/wordLists';

export const NUMBERED_THINGS = wordSet(`
  chapter chapters chap ch part parts pt book books bk volume volumes vol vols act acts scene scenes
  section sections sec canto stanza stave sonnet psalm letter lesson lecture article art appendix
  annex schedule title amendment table plate figure fig page pages p pp phase stage type class grade
  level tier category division episode mark version number bowl`);

export const SHORT_WORDS = wordSet(`
  a ah am an as at aw ax ay be by do eh ex go he hi ho if in is it lo me my no of oh on or ow ox so
  to uh up we ye yo ace act add ado age ago aha aid ail aim air ale all and ant any ape apt arc are
  ark arm art ash ask ass ate awe axe aye bad bag bah ban bar bat bay bed bee beg bet bid big bin
  bit boa bog boo bow box boy bud bug bum bun bus but buy bye cab can cap car cat cod cog con cop
  cot cow coy cry cub cue cup cut dad dam day den dew did die dig dim din dip doe dog dot dry due
  dug dye ear eat ebb eel egg ego elf elk elm end era ere eve ewe eye fad fan far fat fax fed fee
  few fig fin fir fit fix flu fly foe fog for fox fry fun fur gag gap gas gay gem get gin god got
  gum gun gut guy gym had hag ham has hat hay hem hen her hex hey hid him hip his hit hog hop hot
  how hub hue hug huh hum hut ice icy ill imp ink inn ion its ivy jam jar jaw jet jew jig job jog
  joy jug key kid kin kit lab lad lag lap law lay led leg let lid lie lip lit log lot low mad man
  map mat may men met mid mix mob mom mop mud mug mum nap nay net new nil nod non nor not now nun
  nut oak oar oat odd ode off oft oil old one opt orb ore our out owe owl own pad pal pan par pat
  paw pay pea peg pen per pet pew pie pig pin pit pod pop pot pre pro pry pub pun pup put rag ram
  ran rap rat raw ray red rib rid rig rim rip rob rod rot row rub rug rum run rye sad sap sat saw
  say sea see set sew sex she shy sin sip sir sit six ski sky sly sob sod son sow soy spa spy sub
  sue sum sun tab tag tan tap tar tax tea ten the thy tie tin tip toe ton too top tow toy try tub
  tug two ugh urn use van vat vet via vow wag war was wax way web wed wee wet who why wig win wit
  woe won woo wow yak yam yay yea yep yes yet yew you zap zen zip zoo ada amy ann ben bob dan don
  eva ian jan jim joe jon kim lee leo liz max meg ned roy sam ted tim tom zoe gif rom sim lan dos gnu`);
