import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { listPendingMarkers, toggleParkingMarker, type ChartPoint } from '@/domain/progress';
import { CELL_CORNERS, type CellCorner } from '@/domain/records';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles } from '@/hooks/useTheme';
import { useAppDispatch } from '@/store/hooks';
import { updateProject } from '@/store/records';
import type { StitchingSession } from '@/store/viewer';

import { useParkingMarkers } from '../useViewerState';

const CORNERS: Record<CellCorner, { label: string; position: ViewStyle }> = {
  topLeft: { label: 'Park top left', position: { top: 3, left: 3 } },
  topRight: { label: 'Park top right', position: { top: 3, right: 3 } },
  bottomLeft: { label: 'Park bottom left', position: { bottom: 3, left: 3 } },
  bottomRight: { label: 'Park bottom right', position: { bottom: 3, right: 3 } },
};

interface ParkingCornersProps {
  session: StitchingSession;
  cell: ChartPoint;
  threadIndex: number;
}

/** Sets or removes the marker that shows in which hole of a cell a thread is parked. */
export function ParkingCorners({ session, cell, threadIndex }: ParkingCornersProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const markers = useParkingMarkers(session.projectId);
  const parkedCorner = markers.find(
    (marker) => marker.x === cell.x && marker.y === cell.y && marker.threadIndex === threadIndex,
  )?.corner;

  const toggleCorner = (corner: CellCorner): void => {
    haptics.playSelection();
    const pendingMarkers = listPendingMarkers(session.progress, markers);
    const parkingMarkers = toggleParkingMarker(pendingMarkers, { ...cell, corner, threadIndex });
    dispatch(updateProject(session.projectId, { parkingMarkers }));
  };

  return (
    <View style={styles.row}>
      <Text variant="label" tone="muted" style={styles.label}>
        Park
      </Text>
      {CELL_CORNERS.map((corner) => {
        const isParked = corner === parkedCorner;
        return (
          <Touchable
            key={corner}
            accessibilityLabel={CORNERS[corner].label}
            aria-selected={isParked}
            onPress={() => toggleCorner(corner)}
            style={styles.target}
          >
            <View style={[styles.cell, isParked && styles.parkedCell]}>
              <View style={[styles.hole, isParked && styles.parkedHole, CORNERS[corner].position]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  label: { marginRight: spacing.xs },
  target: { alignItems: 'center', justifyContent: 'center' },
  cell: { width: 30, height: 30, borderRadius: 8, borderWidth: 1.5, borderColor: colors.borderStrong },
  parkedCell: { borderColor: colors.accent, backgroundColor: colors.accent },
  hole: {
    position: 'absolute',
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  parkedHole: { backgroundColor: colors.onAccent },
}));
