import { MenuGroup, MenuRow, Text } from '@/components/common';
import { formatLength, formatSize, getFabricPurchase } from '@/domain/fabric';
import type { FabricPlan } from '@/domain/records';

function describePieceCount(pieceCount: number): string {
  return pieceCount === 1 ? 'The design fits on one' : 'Too small: a design cannot span two pieces';
}

export function PurchaseAdvice({ plan }: { plan: FabricPlan }) {
  const { singleCut, boltWidth, fatQuarterCount, meterCount } = getFabricPurchase(plan);
  return (
    <MenuGroup title="What to buy">
      {singleCut ? (
        <MenuRow
          icon="cut-outline"
          title={`Smallest cut: ${singleCut.name}`}
          subtitle={`One piece of ${formatSize(singleCut.size, plan.unit)}`}
        />
      ) : (
        <MenuRow
          icon="alert-circle-outline"
          title="Wider than the roll"
          subtitle={`This fabric comes ${formatLength(boltWidth, plan.unit)} ${plan.unit} wide. Try a higher count or a smaller margin.`}
          isDanger
        />
      )}
      <MenuRow
        icon="grid-outline"
        title="Fat quarters"
        subtitle={describePieceCount(fatQuarterCount)}
        trailing={<Text variant="figure">{fatQuarterCount}</Text>}
      />
      <MenuRow
        icon="resize-outline"
        title="Metre pieces"
        subtitle={describePieceCount(meterCount)}
        trailing={<Text variant="figure">{meterCount}</Text>}
      />
    </MenuGroup>
  );
}
