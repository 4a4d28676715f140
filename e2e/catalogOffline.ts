import type { Phone } from './support';

/** The preview loads its bundle and fonts over the network, so it goes offline only once its tabs are shown. */
export async function restartOffline(phone: Phone): Promise<void> {
  await phone.restart();
  await phone.page.getByRole('tab', { name: 'Patterns' }).waitFor();
  await phone.setOnline(false);
}
