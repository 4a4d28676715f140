import type { Reminder, Reminders } from '@/services';

export class MemoryReminders implements Reminders {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** What the user answers when the system prompt appears. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  scheduledReminders: Reminder[] = [];

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.hasPermission();
  }

  async schedule(reminders: Reminder[]): Promise<void> {
    this.scheduledReminders = reminders;
  }
}
