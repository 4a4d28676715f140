import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { Banner, MenuGroup, MenuRow, Stepper, SwitchRow } from '@/components/common';
import { useAppDispatch, useAppSelector, useDependencies } from '@/store/hooks';
import { updateSettings } from '@/store/settings';

const MINUTE_STEP = 5;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function ReminderSettings() {
  const dispatch = useAppDispatch();
  const { reminders } = useDependencies().services;
  const isEnabled = useAppSelector((state) => state.settings.isReminderEnabled);
  const { hour, minute } = useAppSelector((state) => state.settings.reminderTime);
  const isForeground = useAppSelector((state) => state.device.isForeground);
  const [isBlocked, setIsBlocked] = useState(false);

  // The user can change the permission in the system settings and come back.
  useEffect(() => {
    if (isEnabled && isForeground)
      void reminders.hasPermission().then((isGranted) => setIsBlocked(!isGranted));
  }, [isEnabled, isForeground, reminders]);

  async function setEnabled(isOn: boolean): Promise<void> {
    const isGranted = isOn && (await reminders.requestPermission());
    setIsBlocked(isOn && !isGranted);
    dispatch(updateSettings({ isReminderEnabled: isGranted }));
  }

  function shiftTime(hours: number, minutes: number): void {
    dispatch(
      updateSettings({
        reminderTime: { hour: (hour + hours + 24) % 24, minute: (minute + minutes + 60) % 60 },
      }),
    );
  }

  return (
    <>
      <MenuGroup title="Reminder">
        <SwitchRow
          icon="notifications-outline"
          title="Daily reminder"
          subtitle={
            isEnabled
              ? `At ${padNumber(hour)}:${padNumber(minute)}, unless your goal is met`
              : 'Stays silent once your goal is met'
          }
          isOn={isEnabled}
          onChange={(isOn) => void setEnabled(isOn)}
        />
        {isEnabled && (
          <MenuRow
            title="Hour"
            trailing={
              <Stepper
                accessibilityLabel="hour"
                valueLabel={padNumber(hour)}
                onIncrement={() => shiftTime(1, 0)}
                onDecrement={() => shiftTime(-1, 0)}
              />
            }
          />
        )}
        {isEnabled && (
          <MenuRow
            title="Minute"
            trailing={
              <Stepper
                accessibilityLabel="minute"
                valueLabel={padNumber(minute)}
                onIncrement={() => shiftTime(0, MINUTE_STEP)}
                onDecrement={() => shiftTime(0, -MINUTE_STEP)}
              />
            }
          />
        )}
      </MenuGroup>
      {isBlocked && (
        <Banner
          tone="warning"
          title="Notifications are off for Crosslet"
          message="Allow them in your phone’s settings, under Notifications, then turn the reminder on."
          action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
        />
      )}
    </>
  );
}
