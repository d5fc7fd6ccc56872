// Accents, apostrophes, zero-width spaces and glyph selectors. Fuse's own option for accents would also drop
// the voicing marks, and turn ゴトウ into コトウ.
const IGNORED = /[\u0300-\u036F'’\u200B\u2060\uFE00-\uFE0F]|\uDB40[\uDD00-\uDDEF]/g;
const WORD_BREAKS = /[\s\-‐–.,、・/()\u200E\u2066-\u2069]+/g;
const NOT_ASCII = /[^ -~]/gu;
const KATAKANA = /[ァ-ヶ]/;
const KATAKANA_OFFSET = 0x60;

/** The form that a keyboard offers first, then the old and variant forms that names keep. */
const KANJI_FORMS = `高髙 崎﨑嵜碕 斉斎齊齋 辺邊邉 沢澤 浜濱濵 島嶋嶌 吉𠮷 広廣 国國 桜櫻 徳德 恵惠 黒黑 瀬瀨 竜龍 滝瀧
  柳栁 富冨 峰峯 野埜 渕淵渊 館舘 桧檜 条條 真眞 慎愼 栄榮 関關 蔵藏 実實 寿壽 豊豐 礼禮 万萬 与與 児兒 亀龜 塩鹽
  桑桒 土圡𡈽 松枩 杉杦 船舩 曽曾 増增 横橫 浅淺 稲稻 穂穗 来來 学學 会會 円圓 内內 薮藪籔 槙槇 尭堯 遥遙 凛凜
  弥彌 亜亞 静靜 剣劍劔 将將 寛寬 厳嚴 巌巖 鉄鐵 伝傳 当當 楽樂 郷鄕 緒緖 清淸 青靑 間閒 脇𦚰 鴎鷗 芦蘆 篭籠
  呉吳 黄黃 荘莊 温溫 頼賴 歩步 彦彥 秋穐龝 園薗 けヶゖ`;

const PLAIN_FORMS = new Map([
  // Unicode does not part these letters from their strokes.
  ...Object.entries({ ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' }),
  ...KANJI_FORMS.split(/\s+/).flatMap(([usual, ...others]) => others.map((other) => [other, usual] as const)),
]);

const plainForm = (letter: string): string =>
  PLAIN_FORMS.get(letter) ??
  (KATAKANA.test(letter) ? String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET) : letter);

/** A text without case, width, accents, the choice of kana or variant kanji. One space parts its words. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(IGNORED, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(WORD_BREAKS, ' ')
    .replace(NOT_ASCII, plainForm)
    .trim();

/** The word with two neighbouring letters swapped, or with its two parts swapped, as in 賢斗桃田. */
export function rearranged(word: string): string[] {
  const letters = [...word];
  return letters.slice(1).flatMap((letter, at) => {
    const before = letters.slice(0, at).join('');
    const after = letters.slice(at + 2).join('');
    return [before + letter + letters[at] + after, letter + after + before + letters[at]];
  });
}
