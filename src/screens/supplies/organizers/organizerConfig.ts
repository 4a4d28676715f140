import type { MotifName } from '@/components/common';
import { formatSkeins, type SupplyCollection } from '@/domain/supplies';
import { formatQuantity } from '@/domain/text';
import type { AppNavigation } from '@/hooks/useAppNavigation';

interface OrganizerConfig {
  label: string;
  addLabel: string;
  searchPlaceholder: string;
  motif: MotifName;
  emptyMessage: string;
  describeTotals(itemCount: number, stockTotal: number): string;
  /** Opens the form that edits `id`, or adds an item. */
  openForm(navigation: AppNavigation, id?: string): void;
}

export const ORGANIZERS: Record<SupplyCollection, OrganizerConfig> = {
  threads: {
    label: 'Threads',
    addLabel: 'Add a thread',
    searchPlaceholder: 'Search by number or name',
    motif: 'bobbin',
    emptyMessage: 'Add what you own, and Crosslet tells you what each project still needs.',
    describeTotals: (itemCount, stockTotal) =>
      `${formatQuantity(itemCount, 'thread')} · ${formatSkeins(stockTotal)}`,
    openForm: (navigation, threadId) => navigation.navigate('ThreadForm', { threadId }),
  },
  fabrics: {
    label: 'Fabrics',
    addLabel: 'Add a fabric',
    searchPlaceholder: 'Search by count or colour',
    motif: 'fabric',
    emptyMessage: 'Add your pieces, and the fabric calculator shows which are big enough.',
    describeTotals: (itemCount, stockTotal) =>
      `${formatQuantity(itemCount, 'fabric')} · ${formatQuantity(stockTotal, 'piece')}`,
    openForm: (navigation, fabricId) => navigation.navigate('FabricForm', { fabricId }),
  },
  beads: {
    label: 'Beads',
    addLabel: 'Add beads',
    searchPlaceholder: 'Search by number or colour',
    motif: 'beads',
    emptyMessage: 'Add your packs, and a beaded pattern shows which ones you have.',
    describeTotals: (itemCount, stockTotal) =>
      `${formatQuantity(itemCount, 'kind of bead', 'kinds of bead')} · ${formatQuantity(stockTotal, 'pack')}`,
    openForm: (navigation, beadId) => navigation.navigate('BeadForm', { beadId }),
  },
};
