import * as chrono from 'chrono-node';
import { maxBy, upperFirst } from 'es-toolkit';
import type { DispatcherContext, Draft } from '../src/modules/ai/schemas.js';

type Visit = Pick<Draft, 'visitDate' | 'visitStartTime' | 'visitEndTime'>;

/** `\b` does not recognize Cyrillic letters. */
function createWordPattern(alternatives: string): RegExp {
  return new RegExp(`(?<![\\p{L}\\d])(?:${alternatives})(?![\\p{L}\\d])`, 'iu');
}

const CATEGORY_PATTERNS: [Draft['category'], RegExp][] = [
  ['fridge', createWordPattern('fridge|refrigerator|freezer|холодильник|морозил[а-я]+')],
  ['washer', createWordPattern('washer|washing machine|стиралк[а-я]|стиральн[а-я]+ машин[а-я]+')],
  ['dishwasher', createWordPattern('dishwasher|посудомойк[а-я]|посудомоечн[а-я]+ машин[а-я]+')],
  ['stove', createWordPattern('stove|cooker|hob|плит[а-я]|варочн[а-я]+ панел[а-я]')],
  ['oven', createWordPattern('oven|духовк[а-я]|духовой шкаф')],
  ['air_conditioner', createWordPattern('air conditioner|кондиционер|сплит-систем[а-я]')],
  ['water_heater', createWordPattern('water heater|boiler|водонагревател[а-я]|бойлер')],
  ['coffee_machine', createWordPattern('coffee machine|кофемашин[а-я]')],
  ['tv', createWordPattern('tv|television|телевизор')],
  ['vacuum', createWordPattern('vacuum cleaner|vacuum|пылесос')],
];

const BRAND_PATTERN = createWordPattern(
  'Ariston|Atlant|Beko|Bosch|Candy|DeLonghi|Electrolux|Gorenje|Haier|Indesit|LG|Miele|Samsung|Siemens|Whirlpool|Аристон|Атлант|Бош|Индезит|Самсунг',
);
const PHONE_PATTERN = /(?:\+?\d{1,3}[ -]?)?\(?\d{3}\)?[ -]?\d{3}[ -]?\d\d[ -]?\d\d/;
const ERROR_CODE_PATTERN = createWordPattern('[EFHЕ]-?\\d\\d?|(?<=(?:error|ошибка) )[a-z\\d]{2}');
const ADDRESS_PATTERN = createWordPattern(
  'st|street|ave|avenue|road|lane|apt|flat|ул|улица|проспект|пр|пер|шоссе|д|дом|кв',
);
const NAME_PATTERN = /^\p{Lu}\p{Ll}+(?:[ -]\p{Lu}\p{Ll}+){0,2}$/u;

function formatTime(components: chrono.ParsedComponents | undefined): string | null {
  return components?.isCertain('hour') ? components.date().toISOString().slice(11, 16) : null;
}

function findVisit(
  text: string,
  { localDate, localTime }: DispatcherContext,
): Visit & { matchedText: string } {
  // With the local time treated as UTC, the UTC fields of each result are local too.
  const reference = { instant: new Date(`${localDate}T${localTime}Z`), timezone: 0 };
  const results = [chrono.en.casual, chrono.ru.casual].flatMap((parser) =>
    parser.parse(text, reference, { forwardDate: true }),
  );
  const result = maxBy(results, (candidate) => candidate.text.length);
  return {
    matchedText: result?.text ?? '',
    visitDate: result?.start.date().toISOString().slice(0, 10) ?? null,
    visitStartTime: formatTime(result?.start),
    visitEndTime: formatTime(result?.end),
  };
}

/** Reads a call description whose facts are separated by commas, using keywords and patterns. */
export function buildFakeDraft(callText: string, context: DispatcherContext): Draft {
  const [category = null, categoryPattern = ''] =
    CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(callText)) ?? [];
  const textWithoutPhone = callText.replace(PHONE_PATTERN, ',');
  const { matchedText, ...visit } = findVisit(textWithoutPhone, context);
  const segments = textWithoutPhone
    .replace(matchedText, '')
    .split(/[,;\n]/)
    .map((segment) => segment.replace(categoryPattern, '').replace(BRAND_PATTERN, '').trim())
    .filter((segment) => /[\p{L}\d]/u.test(segment));

  const addressSegments = segments.filter((segment) => ADDRESS_PATTERN.test(segment));
  const otherSegments = segments.filter((segment) => !ADDRESS_PATTERN.test(segment));
  const clientName = otherSegments.find((segment) => NAME_PATTERN.test(segment)) ?? null;
  const faultSegments = otherSegments.filter((segment) => segment !== clientName);
  return {
    ...visit,
    clientName,
    phone: PHONE_PATTERN.exec(callText)?.[0] ?? null,
    address: addressSegments.join(', ') || null,
    category,
    brand: BRAND_PATTERN.exec(callText)?.[0] ?? null,
    model: null,
    fault: upperFirst(faultSegments.join(', ')) || null,
    errorCode: ERROR_CODE_PATTERN.exec(callText)?.[0] ?? null,
    notes: null,
  };
}
