// NFKD parts a syllable into its letters, and turns a letter typed alone into one of those.
const letters = (text) => text.normalize('NFKD');
const finalsOf = (syllables) => [...syllables].map((syllable) => letters(syllable).at(-1)).join('');

// Accents, spaces, invisible characters, the marks that people leave out of a name, and the dots
// that the Cheonjiin keyboard shows on the way to a vowel.
const IGNORED = String.raw`[\u0300-\u036f\s\u200b-\u2015\ufe0f\u119e\u11a2''‘’.·-]`;

// Each of these is typed as two letters, so its first letter is on the way to it.
const VOWEL_PAIRS = {
  ㅘ: 'ㅗㅏ',
  ㅙ: 'ㅗㅐ',
  ㅚ: 'ㅗㅣ',
  ㅝ: 'ㅜㅓ',
  ㅞ: 'ㅜㅔ',
  ㅟ: 'ㅜㅣ',
  ㅢ: 'ㅡㅣ',
};
const FINAL_PAIRS = {
  몫: 'ㄱㅅ',
  앉: 'ㄴㅈ',
  많: 'ㄴㅎ',
  닭: 'ㄹㄱ',
  삶: 'ㄹㅁ',
  넓: 'ㄹㅂ',
  곬: 'ㄹㅅ',
  핥: 'ㄹㅌ',
  읊: 'ㄹㅍ',
  싫: 'ㄹㅎ',
  값: 'ㅂㅅ',
};
const PAIRS = [
  ...Object.entries(VOWEL_PAIRS).map(([vowel, pair]) => [letters(vowel), letters(pair)]),
  ...Object.entries(FINAL_PAIRS).map(([syllable, pair]) => [finalsOf(syllable), letters(pair)]),
];

// A final consonant may turn out to begin the next syllable, as in 캎 on the way to 카페. The
// strokes through Latin letters are accents that NFKD leaves on.
const UNLIKE = `${finalsOf('각갂간갇갈감갑갓갔강갖갗갘같갚갛')}ĐđØøŁł`;
const ALIKE = `${letters('ㄱㄲㄴㄷㄹㅁㅂㅅㅆㅇㅈㅊㅋㅌㅍㅎ')}ddooll`;

const PLAIN = `regexp_replace(lower(normalize(words, NFKD)), '${IGNORED}', '', 'g')`;
const KEY = PAIRS.reduce(
  (sql, [compound, pair]) => `replace(${sql}, '${compound}', '${pair}')`,
  `translate(${PLAIN}, '${UNLIKE}', '${ALIKE}')`,
);

// A text matches what was typed if its key holds the other's key, which is to say that one of its
// key's suffixes starts with that. PostgreSQL can index the latter with no extension.
export class SearchFunctions1799375101000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE FUNCTION search_key(words text) RETURNS text IMMUTABLE
        RETURN nullif(${KEY}, '');

      CREATE FUNCTION search_suffixes(key text) RETURNS tsvector IMMUTABLE STRICT
        RETURN array_to_tsvector(ARRAY(SELECT substr(key, n) FROM generate_series(1, length(key)) n));

      -- A tsvector prints its word quoted just as a tsquery needs it.
      CREATE FUNCTION search_prefix(key text) RETURNS tsquery IMMUTABLE STRICT
        RETURN (array_to_tsvector(ARRAY[key])::text || ':*')::tsquery;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP FUNCTION search_prefix, search_suffixes, search_key');
  }
}
