import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuGroupProps {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card that separates its direct children with dividers. */
export function MenuGroup({ title, children, style }: MenuGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {title ? (
        <Text variant="overline" tone="muted" accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card isPadded={false} style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface MenuRowProps extends RowContentProps {
  onPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pressable row shows a chevron unless `trailing` is set; pass `null` for no trailing element. */
export function MenuRow({ onPress, isDisabled = false, style, ...contentProps }: MenuRowProps) {
  if (!onPress) {
    return (
      <View style={style}>
        <RowContent {...contentProps} />
      </View>
    );
  }
  const { trailing = <Icon name="chevron-forward" size={18} tone="muted" /> } = contentProps;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={style}>
      <RowContent {...contentProps} trailing={trailing} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxs, borderRadius: RADII.lg },
});
