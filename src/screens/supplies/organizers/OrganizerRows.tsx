import { memo, type ComponentType } from 'react';

import { Badge, Stepper, useDialog } from '@/components/common';
import { formatSize, getFabricSize } from '@/domain/fabric';
import { MAX_SKEIN_COUNT } from '@/domain/records';
import {
  describeBeadStock,
  describeFabric,
  describeIdentity,
  formatSkeins,
  isBeadInStock,
  joinDetails,
  SKEIN_STEP,
  type SupplyCollection,
} from '@/domain/supplies';
import { formatHalves, formatQuantity } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { adjustSkeins, selectReadOnlySupplyIds } from '@/store/supplies';

import { ORGANIZERS } from './organizerConfig';
import { SwipeToDelete } from './SwipeToDelete';
import { Bobbin } from '../Bobbin';
import { CardSlice, SupplyRow, type RowPosition, type SupplyRowProps } from '../SupplyRow';
import { BeadSwatch, FabricSwatch } from '../Swatches';
import { useSupplyChanges } from '../useSupplyChanges';

const NO_BREAK_SPACE = '\u00a0';
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface RowProps extends RowPosition {
  id: string;
}

interface OrganizerRowProps
  extends RowProps, Pick<SupplyRowProps, 'picture' | 'title' | 'subtitle' | 'trailing'> {
  collection: SupplyCollection;
  /** Shown in the subtitle of a read-only row, where a badge replaces `trailing`. */
  stockText: string;
}

function OrganizerRow({ collection, id, isFirst, isLast, stockText, ...content }: OrganizerRowProps) {
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const { deleteItem } = useSupplyChanges();
  const isReadOnly = useAppSelector((state) => selectReadOnlySupplyIds(state, collection).has(id));
  const openItem = () => ORGANIZERS[collection].openForm(navigation, id);
  const deleteRow = () => deleteItem(collection, id, content.title);

  async function showMenu(): Promise<void> {
    const action = await dialog.choose({
      title: content.title,
      actions: [
        { value: 'open', label: isReadOnly ? 'View' : 'Edit', icon: 'create-outline' },
        { value: 'delete', label: 'Delete', icon: 'trash-outline', isDestructive: true },
      ],
    });
    if (action === 'open') openItem();
    if (action === 'delete') deleteRow();
  }

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete itemId={id} onDelete={deleteRow}>
        <SupplyRow
          {...content}
          subtitle={joinDetails([content.subtitle, isReadOnly ? stockText : null])}
          trailing={isReadOnly ? <Badge label="Read-only" icon="lock-closed" /> : content.trailing}
          onPress={openItem}
          onLongPress={() => void showMenu()}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteRow()}
        />
      </SwipeToDelete>
    </CardSlice>
  );
}

function ThreadRow(props: RowProps) {
  const dispatch = useAppDispatch();
  const thread = useAppSelector((state) => state.records.threads[props.id]);
  if (!thread) return null;
  const title = describeIdentity(thread);
  return (
    <OrganizerRow
      {...props}
      collection="threads"
      picture={<Bobbin rgb={thread.rgb} />}
      title={title}
      subtitle={thread.name}
      stockText={formatSkeins(thread.skeinsOwned)}
      trailing={
        <Stepper
          accessibilityLabel={`skeins of ${title}`}
          valueLabel={formatHalves(thread.skeinsOwned)}
          canDecrement={thread.skeinsOwned > 0}
          canIncrement={thread.skeinsOwned < MAX_SKEIN_COUNT}
          onDecrement={() => dispatch(adjustSkeins(thread.id, -SKEIN_STEP))}
          onIncrement={() => dispatch(adjustSkeins(thread.id, SKEIN_STEP))}
        />
      }
    />
  );
}

function FabricRow(props: RowProps) {
  const fabric = useAppSelector((state) => state.records.fabrics[props.id]);
  const unit = useAppSelector((state) => state.settings.unit);
  if (!fabric) return null;
  const stockText = formatQuantity(fabric.quantity, 'piece');
  const sizeText = formatSize(getFabricSize(fabric), unit).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <OrganizerRow
      {...props}
      collection="fabrics"
      picture={<FabricSwatch colorName={fabric.color} />}
      title={describeFabric(fabric)}
      subtitle={joinDetails([fabric.color, sizeText])}
      stockText={stockText}
      trailing={<StockBadge text={stockText} isInStock={fabric.quantity > 0} />}
    />
  );
}

function BeadRow(props: RowProps) {
  const bead = useAppSelector((state) => state.records.beads[props.id]);
  if (!bead) return null;
  const stockText = describeBeadStock(bead);
  return (
    <OrganizerRow
      {...props}
      collection="beads"
      picture={<BeadSwatch colorName={bead.color} />}
      title={describeIdentity(bead)}
      subtitle={joinDetails([bead.color, bead.size])}
      stockText={stockText}
      trailing={<StockBadge text={stockText} isInStock={isBeadInStock(bead)} />}
    />
  );
}

function StockBadge({ text, isInStock }: { text: string; isInStock: boolean }) {
  return isInStock ? <Badge label={text} tone="primary" /> : <Badge label="None left" tone="warning" />;
}

/** Each row selects its own record, so a change of quantity renders that row only. */
export const ORGANIZER_ROWS: Record<SupplyCollection, ComponentType<RowProps>> = {
  threads: memo(ThreadRow),
  fabrics: memo(FabricRow),
  beads: memo(BeadRow),
};
