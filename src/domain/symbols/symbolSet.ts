/** `symbols` is Noto Sans Symbols 2 Regular and `letters` is Work Sans Bold. */
export type SymbolFont = 'symbols' | 'letters';

/** Glyphs that resemble each other at a small size. Each string lists code points, most legible first. */
interface SymbolFamily {
  /** Bold, and unmistakable at 12 points. */
  primary: string;
  secondary: string;
}

export const SYMBOL_FAMILIES: readonly SymbolFamily[] = [
  // Discs
  { primary: '●◐', secondary: '◓◑◒◕⬬⬮◖◗⯊⯋⚉✪⬢⬟🟕🟗' },
  // Crosses
  { primary: '✚✖', secondary: '✜✤✥✙✣✘❖±÷†‡¤' },
  // Triangles
  { primary: '▲▼◢', secondary: '▶◀◤◣◥◭⛛△▷◁⮝➤⮟⮜🛆' },
  // Hearts and suits
  { primary: '♥♣', secondary: '♠♡♤♧❥☘❦❢🌢' },
  // Squares
  { primary: '■🞐◩', secondary: '▣◧⬒◪◨⬓⬔⬕◘☒☑▦▤▥▧▩⮼❏🞖◰◲⚄🗗⛚' },
  // Stars
  { primary: '★✱✿', secondary: '✦✩✸✧❀❄☀☼⯍⯏✶🟂⯨🟐🟒❉' },
  // Rings
  { primary: '🞇◉', secondary: '⮿◎◔◍⬭⬠⬡⏻⚆🛇🟔◌🕀©@ØQ☢⭮' },
  // Diamonds
  { primary: '◆◇', secondary: '◈⧫◊⬖⬘⬗⬙🞜⛋' },
  // Arrows
  { primary: '⬆➡', secondary: '⬇⬅⬈⬋⬉⬊⬌⬍⇧⇨⇩⇦⮌⮍⮃⮂⮅⮇⮨⮫⮬⮯⯭⯯➲⮐' },
  // Bars
  { primary: '=/⏸☰', secondary: '▬▮▰\\≈≠☷▭▯![]~¬⏏' },
  // Ticks and chevrons
  { primary: '✔>', secondary: '<«»≤≥√^{}❨❩⚞⚟' },
  // Pictures
  { primary: '⏾🗲🎜🏲', secondary: '☁☂✈☎✀♞♜♛♟☗🕭🗝🕷🗩🖈🛡🕨🕶🕊🎗👁🖿🛠♨✉🗢🌡🌶🏖🏛🛥🛊🕯🕽🕹🐿☛🏶🛰⛏✒' },
  // Punctuation
  { primary: '#%?∞&', secondary: '§¶¿½¼⌘❝❜∫⯒⯴⯺⯶⯿' },
  // Pointed letters
  { primary: 'AV4Y', secondary: 'Ä∆¥yÅ⯘⯓' },
  // Barred letters
  { primary: 'EHT', secondary: 'FĦŦftÉÆ€∏π' },
  // Zigzag letters
  { primary: 'NZW', secondary: 'MmwÑŽ∑₩₦⭍' },
  // Branched letters
  { primary: 'KR', secondary: 'XkrŘĶ₹₽⯰' },
  // Bowl letters
  { primary: 'PD', secondary: 'BbdpqÞßĐðþ∂' },
  // Open letters
  { primary: 'CU', secondary: 'GÇÜnhµΩ¢çñüŒ' },
  // Hooked letters
  { primary: 'LJ7', secondary: '1ijŁł£₺ïℓ' },
  // Winding letters
  { primary: 'S32', secondary: '5689$Š' },
  // Small round letters
  { primary: 'ae', secondary: 'gæøöåéêõ' },
];

/**
 * Accented letters and detailed glyphs that bring the set to `MAX_THREAD_COUNT`. They are distinct but need a
 * larger size to tell apart, so they are assigned only after every family is exhausted.
 */
export const RESERVE_SYMBOLS = [
  'ÀÁÂÃÈÊËÌÍÎÏÐÒÓÔÕÖÙÚÛÝàáâãäèëìíîòóôùúûýÿĀ',
  'āĂăĄąĆćĈĉĊċČčĎďđĒēĔĕĖėĘęĚěĜĝĞğĠġĢģĤĥħĨĩĪ',
  'īĬĭĮįİĴĵķĹĺĻļĽľĿŀŃńŅņŇňŊŋŌōŎŏŐőœŔŕŖŗřŚśŜ',
  'ŝŞşšŢţŤťŧŨũŪūŬŭŮůŰűŲųŴŵŶŷŸŹźŻżž♔♕♖♗♘♙♚♝⚀',
  '⚁⚂⚃⚅☱☲☳☴☵☶◱◳◴◵◶◷◸◹◺▨⬀⬁⬂⬃⬄⭰⭱⭲⭳⭶⭷⭸⭹⭺⭻⭼⭽⮀⮁⮄',
  '⮆⮈⮉⮊⮋⮎⮏⮘⮙⮚⮛⮠⮡⮢⮣⮤⮥⮦⮧⮩⮪⮭⮮⮰⮱⮲⮳⮴⮵⮶⮷⯔⯕⯖⯗⯙⯚⯛⯜⯝',
  '⯞⯟⯠⯡⯢⯣⯤⯥⯦⯧⯱⯲⯳⯵⯷⯸⯹⯻⯼⯽🌤🌥🌦🌧🌨🌩🌪🌫🌬🎖🎘🎙🎚🎛🎝🎞🎟🏋🏌🏍',
  '🏎🏔🏕🏗🏘🏙🏚🏜🏝🏞🏟🖥🖦🖧🖨🖩🖪🖫🖬🖭🖮🖳🖴🖵🖶🖷🖸🖹🖺🖻🖼🖽🖾🗁🗂🗃🗄🗑🗒🗓',
  '🗞🗟🗠🗡🗣🛈🛉🛋🛍🛎🛏🛢🛣🛤🛦🛧🛨🛩🛪🛱🛲🛳𐇐𐇑𐇒𐇓𐇔𐇕𐇖𐇗𐇘𐇙𐇚𐇛𐇜𐇝𐇞𐇟𐇠𐇡',
  '𐇢𐇣𐇤𐇥𐇦𐇧𐇨𐇩𐇪𐇫𐇬𐇭𐇮𐇯𐇰𐇱𐇲𐇳𐇴𐇵𐇶𐇷𐇸𐇹𐇺𐇻𐇼𐅀𐅁𐅂𐅃𐅄𐅅𐅆𐅇𐅈𐅉𐅊𐅋𐅌',
  '𐅍𐅎𐅏𐅐𐅑𐅒𐅓𐅔𐅕𐅖𐅗𐅘𐅙𐅚𐅛𐅜𐅝𐅞𐅟𐅠𐅡𐅢𐅣𐅤𐅥𐅦𐅧𐅨𐅩𐅪𐅫𐅬𐅭𐅮𐅯𐅰𐅱𐅲𐅳𐅴',
  '✁✂✃✄✆✇✌✍✎✏✐✑✫✬✭✮✯✰➨➩➪➫➬➭➮➯➳➴➵➶➷➸➹➺➻➼➽➾🛓🛔',
  '🙬🙭🙮🙯🖒🖓🖔ḈḉḌḍḎḏḔḕḖḗḜḝḠḡḤḥḪḫḮḯḶḷḺḻṂṃṄṅṆṇṈṉṌ',
  'ṍṎṏṐṑṒṓṚṛṞṟṠṡṢṣṤṥṦṧṨṩṬṭṮṯṸṹṺṻẀẁẂẃẄẅẎẏẒẓẗ',
  'ẞẠạẢảẤấẦầẨẩẪẫẬậẮắẰằẲẳẴẵẶặẸẹẺẻẼẽẾếỀềỂểỄễỆ',
  'ệỈỉỊịỌọỎỏỐốỒồỔổỖỗỘộỚớỜờỞởỠỡỢợỤụ',
].join('');

/** Every symbol that a thread can have. None has emoji presentation, which would override the font. */
export const SYMBOLS: readonly string[] = Array.from(
  SYMBOL_FAMILIES.map((family) => family.primary).join('') +
    SYMBOL_FAMILIES.map((family) => family.secondary).join('') +
    RESERVE_SYMBOLS,
);

const FIRST_OUTLINED_ARROW = 0x21e6;
const FIRST_MATHEMATICAL_OPERATOR = 0x2200;
const LAST_MATHEMATICAL_OPERATOR = 0x22ff;

/** Returns the bundled font that has a glyph for `symbol`. */
export function getSymbolFont(symbol: string): SymbolFont {
  const codePoint = symbol.codePointAt(0) ?? 0;
  const isOperator = codePoint >= FIRST_MATHEMATICAL_OPERATOR && codePoint <= LAST_MATHEMATICAL_OPERATOR;
  return codePoint < FIRST_OUTLINED_ARROW || isOperator ? 'letters' : 'symbols';
}
