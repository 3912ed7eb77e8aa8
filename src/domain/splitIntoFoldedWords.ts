const NON_JAMO_PATTERN = /[^ㄱ-ㅣ]+/g;
/** Excludes the Japanese voicing marks, U+3099 and U+309A. */
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['‘’ʼ]/g;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const WORD_SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212・-]+/;

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(
    hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET,
  );
}

function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .normalize('NFC')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(/œ/g, 'oe')
    .replace(HIRAGANA_PATTERN, convertToKatakana);
}

export function splitIntoFoldedWords(text: string): string[] {
  // NFKD would turn typed jamo into conjoining jamo, which es-hangul ignores.
  return text
    .replace(NON_JAMO_PATTERN, foldCharacters)
    .split(WORD_SEPARATOR_PATTERN)
    .filter(word => word !== '');
}
