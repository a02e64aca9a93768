// Without accents or capitals. The French and Spanish words are model-made.

export interface Vocabulary {
  /** Words that say nothing about which field is meant. */
  filler: RegExp;
  negation: RegExp;
  and: RegExp;
  or: RegExp;
  but: RegExp;
  /** What stands between a label and its answer. */
  is: RegExp;
  faulty: RegExp;
  /** A fault that is put as a negation. */
  outOfOrder: RegExp;
  sound: RegExp;
  /** In the label of a field that takes the whole story. */
  story: RegExp;
  /** Yesterday, today and tomorrow. */
  days: RegExp[];
}

const anyOf = (words: string): RegExp =>
  new RegExp(`(?<![\\p{L}\\d])(?:${words})(?![\\p{L}\\d])`, 'iu');

const en: Vocabulary = {
  filler: anyOf(
    'a|an|the|and|or|of|to|in|on|at|by|for|from|with|it|is|are|was|were|be|do|did|have|will|would|can|i|we|they|my|our|this|any|anyone|what|who|how|s',
  ),
  negation: anyOf("no|not|never|none|nobody|nothing|neither|nor|without|cannot|\\w+n't"),
  and: anyOf('and'),
  or: anyOf('or|nor'),
  but: anyOf('but|however|although'),
  is: anyOf('is|are|was|were'),
  faulty: anyOf(
    'broken?|crack(?:s|ed)?|bent|leak(?:s|ing)?|worn|damaged|missing|loose|fail(?:s|ed)?|faulty|frayed|flat|stuck|dead|torn|dented|spongy',
  ),
  outOfOrder: anyOf("(?:not|\\w+n't) work(?:ing)?$"),
  sound: anyOf('fine|good|ok|okay|works?|pass(?:es|ed)?|checked|tested'),
  story: anyOf('describe|description|notes|comments|what did you see'),
  days: ['yesterday|last night', 'today|this (?:morning|afternoon)', 'tomorrow'].map(anyOf),
};

const fr: Vocabulary = {
  filler: anyOf('le|la|les|l|un|une|des|de|du|d|a|au|aux|en|et|ou|est|sont|il|elle|t|par|pour|sur'),
  negation: anyOf('ne|n|pas|non|jamais|aucune?|rien|ni|sans'),
  and: anyOf('et'),
  or: anyOf('ou|ni'),
  but: anyOf('mais|cependant|pourtant'),
  is: anyOf('est|sont|etait|etaient'),
  faulty: anyOf(
    '(?:casse|brise|fissure|tordu|use|endommage|manquant|desserre|bloque|creve)e?s?|defectueu(?:x|ses?)|fuit|fuient|fuites?|en panne',
  ),
  outOfOrder: anyOf('ne (?:fonctionne|marche)(?:nt)? (?:pas|plus)$'),
  sound: anyOf('bon(?:ne)?s?|bien|ok|conformes?|fonctionne(?:nt)?|verifie'),
  story: anyOf('decrivez|description|notes|remarques|commentaires'),
  days: ['hier', "aujourd'hui|ce matin", 'demain'].map(anyOf),
};

const es: Vocabulary = {
  filler: anyOf('el|la|los|las|un|una|de|del|a|al|en|y|o|es|son|esta|estan|se|por|para|con|que'),
  negation: anyOf('no|nunca|jamas|ningun[ao]?|nadie|nada|ni|sin|tampoco'),
  and: anyOf('y'),
  or: anyOf('o|ni'),
  but: anyOf('pero|aunque|sin embargo'),
  is: anyOf('es|son|era|fue'),
  faulty: anyOf(
    '(?:rot|agrietad|doblad|(?:des)?gastad|danad|suelt|floj|defectuos|averiad|atascad)[ao]s?|fugas?|gotean?|faltan?|fallan?',
  ),
  outOfOrder: anyOf('no funcionan?$'),
  sound: anyOf('bien|buen[ao]?s?|ok|funcionan?|revise'),
  story: anyOf('describa|descripcion|notas|observaciones|comentarios'),
  days: ['ayer|anoche', 'hoy|esta manana', '(?<!la |esta )manana'].map(anyOf),
};

export const vocabularyOf = (language: string): Vocabulary =>
  ({ fr, es })[language.toLowerCase().split('-')[0] ?? ''] ?? en;
