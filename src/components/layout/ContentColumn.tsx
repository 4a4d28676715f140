import { createContext, useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';

/** Shares the maximum width of a screen between its header, body and footer. */
export const ContentWidthContext = createContext<number>(SIZES.contentMaxWidth);

/** Centers `children` within the horizontal safe area and the screen's maximum width. */
export function ContentColumn({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const insets = useSafeAreaInsets();
  const maxWidth = useContext(ContentWidthContext);
  return (
    <View
      style={[
        {
          alignSelf: 'center',
          width: '100%',
          maxWidth: maxWidth + insets.left + insets.right,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        style,
      ]}
    >
      {children}
    </View>
  );
}
