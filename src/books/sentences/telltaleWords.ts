import { wordSet } from '../../utils/wordLists';

/** Words that are no names, so that with a capital they can only start a sentence. */
export const SENTENCE_OPENERS: Partial<Record<string, ReadonlySet<string>>> = {
  en: wordSet(`
    a about after afterwards again all almost already also although always an and another any
    anyone anything anyway are as ask at be because before being besides both bring but by call can
    come could despite did didn do does doesn don during each either even eventually every
    everybody everyone everything few finally for fortunately from get give had has have having he
    her here him his how however i if in indeed inside instead is isn it its just keep last later
    let like look luckily many maybe meanwhile more moreover most much my naturally neither never
    nevertheless next no nobody none nor not nothing now of often oh on once one only or other
    others otherwise our outside over people perhaps please sadly see several she should since so
    some somebody someone something sometimes soon still such suddenly take tell thank that the
    their then there therefore these they things this those though three thus to today together
    tomorrow twice two unfortunately unless until was we well were what whatever when where whether
    which while who whose why with within without would years yes yesterday yet you your`),
  es: wordSet(`
    a ahora al allí aquí así aunque como cómo con cuando de desde después el él ella ellos en
    entonces era es esa ese eso esta este esto fue había hay la las le lo los luego me mi nada nadie
    no nos nunca para pero por qué se si sin su sus también todo todos un una y ya yo`),
  fr: wordSet(`
    à alors après au aujourd avec c ce cela ces cet cette dans depuis des elle elles en enfin
    ensuite et il ils j je l la le les leur ma mais mon nous on ou par personne pour pourquoi puis
    qu quand que qui rien sa ses si son tous tout tu un une vous`),
  de: wordSet(`
    aber alle alles als am an auch auf aus bei da dabei damals danach dann das dem den denn der
    deshalb die dies diese dieser doch dort du ein eine er es für heute hier ich ihr ihre im in
    jetzt keiner man mein meine mit nach nicht nichts niemand noch nun nur sein seine seit sie so
    später trotzdem und viele warum was wenn wer wie wir wo`),
  it: wordSet(`
    a allora anche che ci come con dopo e è egli era gli i il in io l la le lei lo loro lui ma mi
    nel nessuno noi non ora per poi quando questa questo se si tutti un una`),
  pt: wordSet(`
    a agora as com como depois e é ela elas ele eles em então era essa esse esta este eu foi isso
    mas na não ninguém no nós o os para por quando se todos um uma`),
  nl: wordSet(`
    als daar daarna dan dat deze die dit een en er het hij ik in je maar met na niemand nu op toen
    wat we wij ze zij`),
  pl: wordSet(
    'a ale był była było czy gdy i ja jak my na nie nikt on ona oni po potem ta ten to w z',
  ),
  ru: wordSet(`
    а в вот все всё вы да его если затем и как когда мы на не никто но он она они по после потом с
    так там теперь тогда ты у что это этот я`),
};

/** After these a single letter is a label, not somebody's initial. */
export const LETTER_LABELS = wordSet(`
  plan vitamin appendix exhibit grade class type group option section part block wing row gate
  platform figure table letter point model team hepatitis annex schedule an a`);

/** After these I, V and X are numerals, not somebody's initial. */
export const RULERS = wordSet(`
  alexander charles edward elizabeth francis george henry james leo louis malcolm napoleon nicholas
  philip pius richard`);

/** These carry a name or a time on past an abbreviation: "Acme Co. Ltd.", "6 p.m. Friday". */
export const NAME_CONTINUATIONS = wordSet(`
  co inc ltd corp ceo chairman president chief day boulevard avenue street drive memorial pictures
  monday tuesday wednesday thursday friday saturday sunday eastern central pacific utc gmt bst cet
  et est edt cst cdt mst pt pst pdt`);

export const SPEECH_VERBS = wordSet(`
  added agreed announced answered asked asks barked began begged bellowed blurted breathed called
  calls continued cried cries croaked declared demanded demands echoed ejaculated enquired
  exclaimed exclaims gasped groaned growled grumbled hissed howled inquired insisted interrupted
  moaned mumbled murmured muttered observed offered ordered panted persisted pleaded pressed
  prompted protested queried remarked repeated replied replies retorted roared said say ask says
  screamed screams shouted shouts shrieked snapped snarled sneered sobbed squealed stammered
  suggested thought thundered urged ventured wailed warned whispered whispers wondered yelled yells`);

/** German writes an ordinal as a number and a dot. One of these beside it gives it away. */
export const BEFORE_GERMAN_ORDINAL = wordSet(`
  am ans beim das dem den der des die ein eine einem einen einer ihr ihre ihrem ihren ihrer ihres
  im ins jede jedem jeden jeder jedes mein meine meinem meinen meiner sein seine seinem seinen
  seiner seines unser unsere unserem unseren unserer vom zum zur`);

export const AFTER_GERMAN_ORDINAL = wordSet(`
  januar jänner februar märz april mai juni juli august september oktober november dezember jan feb
  aug sept okt nov dez jahrhundert jahrhunderts jh auflage kapitel klasse stock platz geburtstag`);

/** After "St." these make it a saint, even where a name stands before it: "Mount St. Helens". */
export const SAINTS = wordSet(`
  agnes albans andrew andrews anne anthony augustine bartholomew bernard catherine clair clare
  david denis edmunds francis george germain giles helena helens ives james john joseph jude
  lawrence louis luke margaret mark martin mary matthew michael nicholas patrick paul peter
  petersburg pierre simon stephen thomas vincent`);
