const MAX_CODE_POINT = 0x10ffff;
const NAMED_CHARACTERS: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** Replaces character references and the predefined entities. An `&` that starts neither stays a literal. */
export function unescapeXml(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(/&(amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);/g, (reference, name: string) => {
    if (!name.startsWith('#')) return NAMED_CHARACTERS[name];
    const codePoint = Number(`0${name.slice(1)}`);
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
  });
}

/** Escapes `text` for an attribute value, and drops the characters that XML 1.0 forbids. */
export function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\x20-\ufffd]/g, '')
    .replace(/[&<>"\t\n\r]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Reads a decimal number with a point or a comma. Returns NaN for any other text. */
export function parseXmlNumber(text: string | undefined): number {
  const trimmed = text?.trim() ?? '';
  if (!/^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i.test(trimmed)) return NaN;
  const value = Number(trimmed.replace(',', '.'));
  // Adding 0 turns -0, which programs print for a tiny negative number, into 0.
  return Number.isFinite(value) ? value + 0 : NaN;
}
