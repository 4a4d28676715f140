import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/common';

const COLLAPSED_LINE_COUNT = 4;
/** Text above this length exceeds `COLLAPSED_LINE_COUNT` lines on a phone. */
const MAX_UNCOLLAPSED_LENGTH = 240;

/** A description, collapsed if it is long. Renders nothing for empty `text`. */
export function ExpandableText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View>
      <Text tone="muted" numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" tone="accent">
            {isExpanded ? 'Show less' : 'Read more'}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', justifyContent: 'center' } });
