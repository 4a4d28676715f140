import { DetailRow, MenuGroup } from '@/components/common';
import type { CatalogEntry } from '@/domain/catalog';
import {
  DEFAULT_FABRIC_COUNT,
  DEFAULT_MARGIN_INCHES,
  formatSize,
  getCutSize,
  getDesignSize,
} from '@/domain/fabric';
import { useAppSelector } from '@/store/hooks';

export function EntrySizes({ entry: { width, height } }: { entry: CatalogEntry }) {
  const unit = useAppSelector((state) => state.settings.unit);
  const plan = {
    stitchesWide: width,
    stitchesHigh: height,
    fabricCount: DEFAULT_FABRIC_COUNT,
    threadsOver: 1,
    marginInches: DEFAULT_MARGIN_INCHES,
  } as const;
  return (
    <MenuGroup>
      <DetailRow label="Chart size" value={`${width} × ${height} stitches`} />
      <DetailRow label={`On ${DEFAULT_FABRIC_COUNT}-count`} value={formatSize(getDesignSize(plan), unit)} />
      <DetailRow label="Fabric to cut" value={formatSize(getCutSize(plan), unit)} />
    </MenuGroup>
  );
}
