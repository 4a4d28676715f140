import { Badge, MenuGroup, MenuRow } from '@/components/common';
import { formatSize, listFittingFabrics } from '@/domain/fabric';
import type { FabricPlan } from '@/domain/records';
import { describeFabric } from '@/domain/supplies';
import { formatCount } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectFabrics } from '@/store/records';

const MAX_ROW_COUNT = 12;

export function FittingFabrics({ plan }: { plan: FabricPlan }) {
  const navigation = useAppNavigation();
  const fabrics = useAppSelector(selectFabrics);
  const matches = listFittingFabrics(plan, fabrics);
  return (
    <MenuGroup title="From your fabrics">
      {matches.slice(0, MAX_ROW_COUNT).map(({ fabric, cut, threadsOver }) => (
        <MenuRow
          key={fabric.id}
          title={`${fabric.color} ${describeFabric(fabric)}`.trim()}
          subtitle={`Cut ${formatSize(cut, plan.unit)}${threadsOver === 2 ? ', over two' : ''}`}
          trailing={<Badge label="Fits" tone="success" />}
          onPress={() => navigation.navigate('FabricForm', { fabricId: fabric.id })}
        />
      ))}
      {matches.length > MAX_ROW_COUNT && (
        <MenuRow title={`And ${formatCount(matches.length - MAX_ROW_COUNT)} more, all larger`} />
      )}
      {matches.length === 0 && (
        <MenuRow
          icon="add"
          title={fabrics.length === 0 ? 'No fabrics yet' : 'None of yours is big enough'}
          subtitle="Add a fabric to see whether it fits"
          onPress={() => navigation.navigate('FabricForm')}
        />
      )}
    </MenuGroup>
  );
}
