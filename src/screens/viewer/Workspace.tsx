import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ChartFonts } from '@/chart/chartFonts';
import { Banner } from '@/components/common';
import { useToastClearance } from '@/components/layout';
import { SPACING } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { createThemedStyles } from '@/hooks/useTheme';
import type { StitchingSession } from '@/store/viewer';

import { ChartPane } from './chartPane/ChartPane';
import { ThreadStrip } from './controls/ThreadStrip';
import { Toolbar } from './controls/Toolbar';
import { ViewerHeader } from './controls/ViewerHeader';
import { LegendPanel, LegendSheet } from './legend/Legend';
import { CelebrationOverlay } from './overlays/CelebrationOverlay';
import { PreviewOverlay } from './overlays/PreviewOverlay';
import { InfoSheet } from './sheets/InfoSheet';
import { LayersSheet } from './sheets/LayersSheet';
import { useActiveSession } from './useActiveSession';
import { useIsReadOnly } from './useViewerState';

/** From this window width, in points, the legend stands beside the chart. */
const SIDE_LEGEND_MIN_WIDTH = 768;
const SIDE_LEGEND_WIDTH = 340;
const FLOATING_CONTROLS_HEIGHT = 56;

type Panel = 'info' | 'layers' | 'legend' | 'preview' | 'celebration';

interface WorkspaceProps {
  session: StitchingSession;
  fonts: ChartFonts | null;
}

/** The viewer of an open project. It does not render when a stitch is marked. */
export function Workspace({ session, fonts }: WorkspaceProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const haptics = useHaptics();
  const { requestPremium } = usePremiumGate();
  const isCompact = useIsCompactHeight();
  const isWide = useWindowDimensions().width >= SIDE_LEGEND_MIN_WIDTH && !isCompact;
  const isReadOnly = useIsReadOnly(session.projectId);
  const [panel, setPanel] = useState<Panel | null>(null);
  const [isSideLegendEnabled, setIsSideLegendEnabled] = useState(true);
  const [dockHeight, setDockHeight] = useState(0);
  const hasSideLegend = isWide && isSideLegendEnabled;
  const closePanel = (): void => setPanel(null);

  useToastClearance(dockHeight + FLOATING_CONTROLS_HEIGHT);
  useActiveSession(session, isReadOnly);
  useEffect(
    () =>
      session.subscribe((change) => {
        if (!change) return;
        if (session.progress.doneCount < session.chart.stitches.count) {
          haptics.playSelection();
          setPanel((current) => (current === 'celebration' ? null : current));
        } else {
          haptics.playSuccess();
          setPanel('celebration');
        }
      }),
    [haptics, session],
  );

  const hasOverlay = panel === 'preview' || panel === 'celebration';
  return (
    <View style={styles.screen}>
      {/* Flattening this view would remount the chart's native view whenever `aria-hidden` changes. */}
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
        <ViewerHeader projectId={session.projectId} onInfoPress={() => setPanel('info')} />
        {isReadOnly && (
          <Banner
            tone="warning"
            title="Read-only"
            message="Without Premium you can stitch your two most recent projects."
            action={{ label: 'See Premium', onPress: () => void requestPremium('patterns') }}
            style={[
              styles.banner,
              { marginLeft: insets.left + SPACING.lg, marginRight: insets.right + SPACING.lg },
            ]}
          />
        )}
        <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
          <View style={styles.fill}>
            <ChartPane session={session} fonts={fonts} isReadOnly={isReadOnly} />
            <View
              onLayout={(event) => setDockHeight(event.nativeEvent.layout.height)}
              style={[
                styles.dock,
                isCompact && styles.compactDock,
                { paddingBottom: Math.max(insets.bottom - 8, 6) },
              ]}
            >
              {!hasSideLegend && <ThreadStrip session={session} style={isCompact && styles.fill} />}
              <Toolbar
                session={session}
                isReadOnly={isReadOnly}
                onLayersPress={() => setPanel('layers')}
                onThreadsPress={() =>
                  isWide ? setIsSideLegendEnabled(!isSideLegendEnabled) : setPanel('legend')
                }
                style={isCompact && styles.compactToolbar}
              />
            </View>
          </View>
          {hasSideLegend && <LegendPanel session={session} style={styles.sideLegend} />}
        </View>
      </View>
      <LegendSheet session={session} isOpen={panel === 'legend'} onClose={closePanel} />
      <LayersSheet session={session} isOpen={panel === 'layers'} onClose={closePanel} />
      <InfoSheet
        session={session}
        isOpen={panel === 'info'}
        onClose={closePanel}
        onPreviewPress={() => setPanel('preview')}
      />
      {panel === 'preview' && <PreviewOverlay session={session} onClose={closePanel} />}
      {panel === 'celebration' && <CelebrationOverlay session={session} onClose={closePanel} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  banner: { marginBottom: spacing.sm },
  dock: {
    gap: spacing.sm,
    // The chart continues behind the rounded corners.
    marginTop: -radii.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  compactDock: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  compactToolbar: { width: 360 },
  sideLegend: { width: SIDE_LEGEND_WIDTH },
}));
