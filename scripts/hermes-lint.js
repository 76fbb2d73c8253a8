// An ESLint rule against built-ins that Node and Chromium have and Hermes lacks, which no other test would notice.
const among = (names) => `/^(${names.replaceAll(' ', '|')})$/`;
const member = (object, names) => `MemberExpression[object.name="${object}"][property.name=${among(names)}]`;
const method = (names) => `CallExpression > MemberExpression.callee[property.name=${among(names)}]`;

const ITERATOR_HELPERS = 'map filter flatMap forEach reduce some every find take drop toArray';
// Object.keys(x) and its kin give arrays, and take an argument.
const GIVES_ITERATOR = `:matches([object.callee.property.name=${among('keys values entries')}][object.arguments.length=0], [object.callee.property.name="matchAll"])`;

const MISSING = [
  [method('toSorted'), 'toSorted. Sort a copy'],
  [`${member('Object', 'groupBy')}, ${member('Map', 'groupBy')}`, 'groupBy. Use core/collections.js'],
  [member('Array', 'fromAsync'), 'Array.fromAsync'],
  [
    `${method(ITERATOR_HELPERS)}${GIVES_ITERATOR}, MemberExpression[object.name="Iterator"]`,
    'iterator helpers. Spread it into an array',
  ],
  [
    'MemberExpression[object.name="Intl"]:not([property.name=/^(Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)$/])',
    'this part of Intl',
  ],
  [`Property[key.name=${among('signDisplay compactDisplay')}]`, 'this number format on iOS'],
  ['MemberExpression[object.name=/^(crypto|Temporal|WebAssembly|Atomics)$/]', 'this global'],
];

// Too new to count on. zod has a union and an intersection of its own.
const UNPROVEN = [
  `${method('union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom')}[object.name!='z']`,
  method('getOrInsert getOrInsertComputed toBase64 toHex'),
  member('Promise', 'try'),
  member('RegExp', 'escape'),
  member('Math', 'sumPrecise'),
  member('Uint8Array', 'fromBase64 fromHex'),
].join(', ');

const MESSAGES = [
  ...MISSING.map(([selector, what]) => [selector, `Hermes lacks ${what}.`]),
  [UNPROVEN, 'Hermes may lack this new built-in.'],
];

const create = (context) =>
  Object.fromEntries(
    MESSAGES.map(([selector, message]) => [selector, (node) => context.report({ node, message })]),
  );

export default { rules: { 'built-ins': { create } } };
