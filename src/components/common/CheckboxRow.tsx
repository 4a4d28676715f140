import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface CheckboxRowProps extends Omit<RowContentProps, 'icon' | 'isDanger'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function CheckboxRow({ isChecked, onChange, leading, style, ...contentProps }: CheckboxRowProps) {
  const styles = useStyles();
  const haptics = useHaptics();
  const toggleChecked = () => {
    haptics.playSelection();
    onChange(!isChecked);
  };
  return (
    <Touchable accessibilityRole="checkbox" aria-checked={isChecked} onPress={toggleChecked} style={style}>
      <RowContent
        {...contentProps}
        leading={
          <>
            <View style={[styles.box, isChecked && styles.checkedBox]}>
              {isChecked && <Icon name="checkmark" size={18} tone="onPrimary" />}
            </View>
            {leading}
          </>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
