import { FREE_ORGANIZER_ITEM_COUNT, FREE_PATTERN_COUNT } from '@/constants/limits';

interface LegalDocument {
  title: string;
  sections: { heading: string; text: string }[];
}

export const LEGAL_DOCUMENTS: Record<'terms' | 'privacy', LegalDocument> = {
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Your patterns',
        text: 'The charts you import stay yours, or their designer’s. Import only charts that you have the right to use. Crosslet stores them for you and shows them to nobody else.',
      },
      {
        heading: 'Free patterns',
        text: 'The patterns credited to Crosslet are free to stitch, and you may keep, give or sell the pieces you make from them.',
      },
      {
        heading: 'The free plan',
        text: `The free plan holds ${FREE_PATTERN_COUNT} patterns and ${FREE_ORGANIZER_ITEM_COUNT} items in each of Threads, Fabrics and Beads. Premium lifts these limits and adds layers and cloud backup.`,
      },
      {
        heading: 'Premium',
        text: 'Premium is a monthly or yearly subscription, charged by your app store. It renews automatically at the same price unless you cancel in your store account at least 24 hours before the period ends. The store handles refunds. Deleting the app or your account does not cancel it.',
      },
      {
        heading: 'If Premium ends',
        text: 'Nothing is deleted. Whatever is above the free limits becomes read-only, and you can still export it, delete it and restore your backup.',
      },
      {
        heading: 'Estimates',
        text: 'Skein counts, fabric sizes and on-screen colours are estimates. Check them before you buy or cut.',
      },
    ],
  },
  privacy: {
    title: 'Privacy notice',
    sections: [
      {
        heading: 'Without an account',
        text: 'Your patterns, progress, goals and supplies stay on this device, and in the device’s own backup if you use one. Crosslet has no advertising, analytics or tracking.',
      },
      {
        heading: 'Free patterns',
        text: 'When you browse or download, our server receives your internet address and what you search for. These requests are not linked to your account.',
      },
      {
        heading: 'With an account',
        text: 'We keep your email address, the name you choose, and a sign-in token for each device. We email you only sign-in codes. To prevent abuse, we count code requests and sign-in attempts by email address and internet address for a short time.',
      },
      {
        heading: 'Cloud backup',
        text: 'With an account and Premium, your pattern files, progress, stitching log, goals and supplies are stored on our server, with a random identifier for each of your devices. The last 30 versions are kept, also after Premium ends, until you delete your account. They are not shared or sold.',
      },
      {
        heading: 'Purchases',
        text: 'Your app store handles payment, and we never see your card. If you are signed in, we keep the store’s transaction number, your plan, and its purchase and end dates.',
      },
      {
        heading: 'Reminders',
        text: 'The daily reminder is scheduled on this device. Nothing is sent to a notification service.',
      },
      {
        heading: 'Taking or deleting your data',
        text: 'More › Export backup gives you everything in one file. Deleting your account removes it and all its backups from our server.',
      },
    ],
  },
};
