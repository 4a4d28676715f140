import { Switch, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the control. The native switch only displays the state. */
export function SwitchRow({ isOn, onChange, isDisabled = false, style, ...contentProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={style}
    >
      <RowContent
        {...contentProps}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={isOn}
              trackColor={{ false: colors.borderStrong, true: colors.success }}
              thumbColor={colors.inkLight}
            />
          </View>
        }
      />
    </Touchable>
  );
}
