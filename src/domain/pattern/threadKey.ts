import { removeLeadingZeros } from '../text';

const BRAND_NAMES = new Map([
  ['dmc', 'DMC'],
  ['anc', 'Anchor'],
  ['anchor', 'Anchor'],
  ['mad', 'Madeira'],
  ['madeira', 'Madeira'],
  ['mh', 'Mill Hill'],
  ['millhill', 'Mill Hill'],
  ['prec', 'Preciosa'],
  ['preciosa', 'Preciosa'],
]);

const DMC_CODE_NAMES = new Map([
  ['white', 'Blanc'],
  ['blank', 'Blanc'],
  ['blanc', 'Blanc'],
  ['ecru', 'Ecru'],
]);

export interface ThreadIdentity {
  brand: string;
  code: string;
}

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function toComparable(text: string): string {
  return text.replace(/\s+/g, '').toLowerCase();
}

/** Returns the display spelling of a brand and code: `dmc`, `0310` gives `DMC`, `310`. */
export function normalizeThreadIdentity({ brand, code }: ThreadIdentity): ThreadIdentity {
  const brandName = BRAND_NAMES.get(toComparable(brand)) ?? collapseWhitespace(brand);
  if (brandName !== 'DMC') return { brand: brandName, code: collapseWhitespace(code) };
  const dmcCode = removeLeadingZeros(toComparable(code));
  return { brand: brandName, code: DMC_CODE_NAMES.get(dmcCode) ?? dmcCode.toUpperCase() };
}

/** Returns a key that is equal for every spelling of one thread or bead. It is also the id of a thread record. */
export function getThreadKey(identity: ThreadIdentity): string {
  const { brand, code } = normalizeThreadIdentity(identity);
  return `${toComparable(brand)} ${removeLeadingZeros(toComparable(code))}`;
}
