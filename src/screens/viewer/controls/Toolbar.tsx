import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/common';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles } from '@/hooks/useTheme';
import type { StitchingSession, ViewerTool } from '@/store/viewer';

import { useUpdateViewer, useViewerField } from '../useViewerState';

const TOOLS: readonly { tool: ViewerTool; label: string; icon: IconName }[] = [
  { tool: 'tap', label: 'Tap', icon: 'finger-print' },
  { tool: 'drag', label: 'Drag', icon: 'brush-outline' },
  { tool: 'inspect', label: 'Inspect', icon: 'search-outline' },
];

interface ToolbarProps {
  session: StitchingSession;
  isReadOnly: boolean;
  onLayersPress: () => void;
  onThreadsPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Toolbar({
  session,
  isReadOnly,
  onLayersPress,
  onThreadsPress,
  style,
}: ToolbarProps): ReactElement {
  const styles = useStyles();
  const haptics = useHaptics();
  const updateViewer = useUpdateViewer(session.projectId);
  const selectedTool = useViewerField(session.projectId, 'tool');
  const canUndo = useViewerField(session.projectId, 'canUndo');
  const activeTool = isReadOnly ? 'inspect' : selectedTool;
  return (
    <View style={[styles.toolbar, style]}>
      <ToolbarButton
        label="Undo"
        icon="arrow-undo-outline"
        isDisabled={!canUndo || isReadOnly}
        onPress={() => session.undo()}
      />
      {TOOLS.map(({ tool, label, icon }) => (
        <ToolbarButton
          key={tool}
          label={label}
          icon={icon}
          isSelected={tool === activeTool}
          isDisabled={isReadOnly && tool !== 'inspect'}
          onPress={() => {
            haptics.playSelection();
            updateViewer({ tool });
          }}
        />
      ))}
      <ToolbarButton label="Layers" icon="layers-outline" onPress={onLayersPress} />
      <ToolbarButton label="Threads" icon="list-outline" onPress={onThreadsPress} />
    </View>
  );
}

interface ToolbarButtonProps {
  label: string;
  icon: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function ToolbarButton({ label, icon, isSelected, isDisabled, onPress }: ToolbarButtonProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'onPrimary' : 'muted';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text
        variant="small"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
  },
  button: {
    flex: 1,
    maxWidth: 80,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
  selectedButton: { backgroundColor: colors.primary },
}));
