import { StyleSheet } from 'react-native';

import { MenuGroup, SegmentedControl, SwitchRow } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import { SPACING } from '@/constants/theme';
import { LENGTH_UNIT_OPTIONS } from '@/domain/fabric';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/settings';

import { ReminderSettings } from './ReminderSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <ReminderSettings />
      <MenuGroup title="Theme">
        <SegmentedControl
          accessibilityLabel="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => dispatch(updateSettings({ theme }))}
          style={styles.segments}
        />
      </MenuGroup>
      <MenuGroup title="Fabric sizes">
        <SegmentedControl
          accessibilityLabel="Unit"
          options={LENGTH_UNIT_OPTIONS}
          value={settings.unit}
          onChange={(unit) => dispatch(updateSettings({ unit }))}
          style={styles.segments}
        />
      </MenuGroup>
      <MenuGroup title="Feedback">
        <SwitchRow
          icon="pulse-outline"
          title="Haptics"
          subtitle="A light tap as you mark a stitch"
          isOn={settings.isHapticsEnabled}
          onChange={(isHapticsEnabled) => dispatch(updateSettings({ isHapticsEnabled }))}
        />
      </MenuGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ segments: { marginVertical: SPACING.md } });
