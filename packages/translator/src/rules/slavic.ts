import { defineNegationRule, defineRule, type RewriteRule } from './rewriteRule';

export const POLISH_RULES: RewriteRule[] = [
  defineRule(/^naj(?=.*(?:sz|si|ej))/, ''),
  defineNegationRule(/^nie(?=...)/),
  // Old spelling
  defineRule(/é/g, 'e'),
  defineRule(/(?<=...)em(i?)$/, 'ym$1|m$1', 'adjective'),
  defineRule(/(?<=..[^aeiouy])[yi]?j(?=[aeęąio])/, 'i|j'),
  // Movable personal endings and particles
  defineRule(/(?<=..)(?:by(?:m|ś|śmy|ście)?|e?(?:ś|śmy|ście)|że|ż)$/, ''),
  // Participles and verbal nouns
  defineRule(/(?<=...)ąc(?:[yaeą]|ego|emu|ej|ych|ymi?)?$/, 'ą', 'verb'),
  defineRule(/(?<=..)(?:an(?:i[eau]|iem|[yaeoią]|ego|ej|ych|ymi?)|awszy)$/, 'ać', 'verb'),
  defineRule(/(?<=...)(?:eni(?:[eau]|em)|on(?:[yaeoą]|ego|ej|ych|ymi?))$/, 'yć|ić|ć|eć', 'verb'),
  // Adverbs, abstract nouns, comparatives and diminutives
  defineRule(/(?<=...)(?:o|ie|ość|ości|ością|(?:iej)?sz(?:[yaeą]|ego|ej|ych|ymi?)|iej)$/, 'y|i', 'adjective'),
  defineRule(/(?<=...)(?:ecz)?(?:ek|[iy]k|k[aoiuęą]|kiem|kami)$/, '|a|o', 'noun'),
  defineRule(/(?<=..)wszy$/, 'ć', 'verb'),
];

const CZECH_ADJECTIVE_ENDING = '(?:[ýáéí]|ou|[éí]ho|[éí]mu?|[ýí]ch|[ýí]m[ia]?)';

export const CZECH_RULES: RewriteRule[] = [
  defineRule(/^nej(?=.*(?:[šč]í|ji|e$))/, ''),
  defineNegationRule(/^ne(?=..)/),
  // Old infinitives, colloquial endings and enclitics
  defineRule(/(?<=..)ti$/, 't', 'verb'),
  defineRule(/(?<=[^n])ej/, 'ý'),
  defineRule(/ý(?=ho$|mu$)/, 'é'),
  defineRule(/^v(?=o..)/, ''),
  defineRule(/-li$|(?<=...)[sž]$/, ''),
  defineRule(/(?<=[aeiouy])s(?=[aeiouyáíém])/, 'z'),
  // Forms that the Hunspell list holds as separate stems
  defineRule(new RegExp(`(?<=...)(?:[eě]jš|š)?${CZECH_ADJECTIVE_ENDING}$`), 'ý|í', 'adjective'),
  defineRule(/(?<=...)(?:[aeěiouyůí]|ou|[eěů]m|ov[ié]|[eáí]ch|[áí]m|[aeě]?mi)$/, '|a|o|e|ě|í|um|us', 'noun'),
  defineRule(/(?<=..)([kcnlrv])(?:[aeiuyů]|em|ům|ích)$/, 'e$1', 'noun'),
  defineRule(/(?<=..)e([kbnlrmv])$/, '$1a|$1o', 'noun'),
  defineRule(/(?<=..[^aeiouyáéíý])$/, 'a|o|e', 'noun'),
  defineRule(/(?<=..)uj(?:[eiuí]|eš|e?me|e?te|ou)$/, 'ovat', 'verb'),
  defineRule(/(?<=...)l[aoiy]?$/, 't|nout', 'verb'),
  // Participles and verbal nouns
  defineRule(/(?<=..(?:í|ou))c(?:e|í(?:ho|mu?|ch|mi)?)?$/, '', 'verb'),
  defineRule(new RegExp(`(?<=..)[aá]n(?:${CZECH_ADJECTIVE_ENDING}|[aoiy])?$`), 'at', 'verb'),
  defineRule(new RegExp(`(?<=...)[eě]n(?:${CZECH_ADJECTIVE_ENDING}|[aoiy])?$`), 'it|ený|ěný|ět|et'),
  defineRule(new RegExp(`(?<=..)nut(?:${CZECH_ADJECTIVE_ENDING}|[aoiy])?$`), 'nout', 'verb'),
  defineRule(/(?<=...)(?:[eíá](?:[šm]|me|te)?|o?u|[aeě]jí)$/, 'it|at|out|ět|et', 'verb'),
  // Adverbs, abstract nouns, possessive adjectives and diminutives
  defineRule(/(?<=...)(?:[eěoy]|[eě]ji|ost(?:[ií]|mi|ech)?)$/, 'ý|í', 'adjective'),
  defineRule(
    new RegExp(`(?<=...)(?:ův|ov(?:${CZECH_ADJECTIVE_ENDING}|[aoyuě])|[íe]ček|ík|ek|[ie]čka)$`),
    '|a|o',
    'noun',
  ),
];

const UKRAINIAN_ADJECTIVE_ENDING = '(?:ий|ій|ого|ому|ої|ою|им|ими|их|[аеуі])';

export const UKRAINIAN_RULES: RewriteRule[] = [
  defineRule(/^(?:як|що)?най(?=...)/, ''),
  defineRule(/-(?:но|бо|то|таки|от|же)$/, ''),
  // Euphonic alternations, and poetic and pre-1933 spelling
  defineRule(/^у(?=...)/, 'в'),
  defineRule(/^в(?=...)/, 'у'),
  defineRule(/^од/, 'від'),
  defineRule(/^и/, 'і'),
  defineRule(/^і(?=[зс]...)/, ''),
  defineRule(/сь$/, 'ся'),
  defineRule(/(?<=..)ть(ся)?$/, 'ти$1', 'verb'),
  defineRule(/ґ/g, 'г'),
  defineRule(/(?<=..)ова(?=ти|в|л)/, 'ува'),
  defineRule(/^[ій](?=д|ш)/, 'пі'),
  defineRule(/(?<=...)іте(ся)?$/, 'іть$1', 'verb'),
  defineRule(/(?<=..)сти$/, 'сті'),
  defineRule(/ія(?=[лнт])/, 'іа'),
  defineRule(/ля(?=.)/, 'ла'),
  defineRule(/льо/, 'ло'),
  defineRule(/(?<=...)(?:(а)я|(у)ю|(е)є|([иі])ї)$/, 'ий', 'adjective'),
  defineNegationRule(/^не(?=...)/),
  // Reflexive forms, participles and verbal nouns
  defineRule(/(?<=...)ся$/, '', 'verb'),
  defineRule(/(?<=..)вши(сь)?$/, 'ти$1', 'verb'),
  defineRule(new RegExp(`(?<=..[уюая])ч(?:и|ись|${UKRAINIAN_ADJECTIVE_ENDING})$`), 'ть|ться', 'verb'),
  defineRule(new RegExp(`(?<=..)ован(?:о|${UKRAINIAN_ADJECTIVE_ENDING})$`), 'увати', 'verb'),
  defineRule(new RegExp(`(?<=..[аяі])н(?:о|н[яіюь]|ням|${UKRAINIAN_ADJECTIVE_ENDING})$`), 'ти|тися', 'verb'),
  defineRule(
    new RegExp(`(?<=...)л?ен(?:о|н[яіюь]|ням|${UKRAINIAN_ADJECTIVE_ENDING})$`),
    'ити|лити|ти|итися',
    'verb',
  ),
  // Adverbs, comparatives, abstract nouns and diminutives
  defineRule(
    new RegExp(`(?<=...)(?:о|ість|ост[іи]|істю|(?:іш|еньк|есеньк)(?:о|${UKRAINIAN_ADJECTIVE_ENDING}))$`),
    'ий|ій',
    'adjective',
  ),
  defineRule(/(?<=..)(?:[ое]ньк|[оеи]чк)(?:[аоиуі]|ою|ом)$|(?<=...)(?:оч)?ок$/, 'а|я||о|е|ь', 'noun'),
  // Case endings that the paradigms lack
  defineRule(new RegExp(`(?<=...)${UKRAINIAN_ADJECTIVE_ENDING}$`), 'ий', 'adjective'),
  defineRule(/(?<=...)(?:[аяуюіиеоє]|[ое][мю]|[ое]ві|ів|[ая](?:х|ми?))$/, '|а|я|о|ь', 'noun'),
  // Prefixes that mostly mark the perfective aspect
  defineRule(/^(?:по|за|з|с|про|на|у)(?=....)/, '', 'verb'),
];
