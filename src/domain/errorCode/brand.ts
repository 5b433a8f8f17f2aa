import { foldText } from '../text';

// Each spelling is folded and has no separators.
const BRANDS = [
  { name: 'Beko', spellings: ['beko', 'беко', 'веко'] },
  { name: 'Bosch', spellings: ['bosch', 'bosh', 'бош'] },
  { name: 'Candy', spellings: ['candy', 'канди', 'кенди', 'кэнди'] },
  { name: 'Frigidaire', spellings: ['frigidaire', 'фриджидер', 'фриджидэйр'] },
  { name: 'GE', spellings: ['ge', 'generalelectric', 'дженералэлектрик'] },
  { name: 'Hoover', spellings: ['hoover', 'хувер'] },
  { name: 'Hotpoint', spellings: ['hotpoint', 'ariston', 'хотпоинт', 'хотпойнт', 'аристон'] },
  { name: 'Indesit', spellings: ['indesit', 'indezit', 'индезит', 'индесит'] },
  { name: 'LG', spellings: ['lg', 'лг', 'лж', 'лджи', 'элджи', 'элжи'] },
  { name: 'Maytag', spellings: ['maytag', 'майтаг', 'мейтаг'] },
  { name: 'Miele', spellings: ['miele', 'миле', 'миеле'] },
  { name: 'Samsung', spellings: ['samsung', 'самсунг'] },
  { name: 'Whirlpool', spellings: ['whirlpool', 'whirpool', 'вирпул', 'вирлпул'] },
] as const;

export type Brand = (typeof BRANDS)[number]['name'];

/** Returns the `Brand` that `text` names, or for any other brand its folded text. */
export function normalizeBrand(text: string): string {
  const words = foldText(text).split(/[\s.,/-]+/);
  const compactText = words.join('');
  const brand = BRANDS.find(({ spellings }) =>
    spellings.some((spelling) => spelling === compactText || words.includes(spelling)),
  );
  return brand?.name ?? compactText;
}
