import { View, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  valueLabel: string;
  /** Names the quantity. The buttons are labelled "Increase <label>" and "Decrease <label>". */
  accessibilityLabel: string;
  onIncrement: () => void;
  onDecrement: () => void;
  canIncrement?: boolean;
  canDecrement?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  valueLabel,
  accessibilityLabel,
  onIncrement,
  onDecrement,
  canIncrement = true,
  canDecrement = true,
  style,
}: StepperProps) {
  const styles = useStyles();
  const haptics = useHaptics();
  const renderButton = (verb: string, icon: 'add' | 'remove', isEnabled: boolean, onStep: () => void) => (
    <Touchable
      accessibilityLabel={`${verb} ${accessibilityLabel}`}
      disabled={!isEnabled}
      onPress={() => {
        haptics.playSelection();
        onStep();
      }}
      style={styles.button}
    >
      <Icon name={icon} size={18} />
    </Touchable>
  );
  return (
    <View style={[styles.stepper, style]}>
      {renderButton('Decrease', 'remove', canDecrement, onDecrement)}
      <Text
        variant="name"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.value}
      >
        {valueLabel}
      </Text>
      {renderButton('Increase', 'add', canIncrement, onIncrement)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  button: { alignItems: 'center', justifyContent: 'center' },
  value: { minWidth: 26 },
}));
