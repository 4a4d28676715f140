import { View, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { BaseTextInput } from './BaseTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  accessibilityLabel?: string;
  variant?: 'header' | 'surface';
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  accessibilityLabel = placeholder,
  variant = 'header',
  style,
}: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={[styles.field, styles[variant], style]}>
      <Icon name="search" size={19} tone="muted" />
      <BaseTextInput
        role="searchbox"
        accessibilityLabel={accessibilityLabel}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: SIZES.control,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
  header: { backgroundColor: colors.headerField },
  surface: { backgroundColor: colors.surfaceMuted },
}));
