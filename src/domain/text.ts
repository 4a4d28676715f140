const MAX_FILE_STEM_LENGTH = 60;

/** `1346` gives `1,346`. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `(2, 'stitch', 'stitches')` gives `2 stitches`. */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a multiple of 0.5: `1.5` gives `1½`. */
export function formatHalves(value: number): string {
  const whole = Math.floor(value);
  if (value === whole) return formatCount(whole);
  return whole === 0 ? '½' : `${formatCount(whole)}½`;
}

/** Gives whole minutes below one hour, then hours and minutes, and whole hours from ten hours. */
export function formatDuration(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return formatQuantity(minutes, 'minute');
  const hours = Math.floor(minutes / 60);
  return hours >= 10 || minutes % 60 === 0 ? formatQuantity(hours, 'hour') : `${hours} h ${minutes % 60} min`;
}

/** Removes case, accents and repeated whitespace, for matching a search query. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** `0310` gives `310`. Text with any character other than digits is returned unchanged. */
export function removeLeadingZeros(text: string): string {
  return text.replace(/^0+(?=\d+$)/, '');
}

/** Reads a typed number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}

/** Turns a user's title into a file name that has no path, URI or reserved characters. */
export function toFileName(title: string, extension: string): string {
  const words = title
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N}'()_-]+/gu, ' ')
    .trim();
  const stem = Array.from(words).slice(0, MAX_FILE_STEM_LENGTH).join('').trim();
  return `${stem || 'Crosslet'}.${extension}`;
}
