import { Platform } from 'react-native';
import publisher from '../../../../publisher.json';
import { TRIAL_DAYS } from '../../../platform/billing/billing.constants';
import { STORE } from '../../access/access.constants';
import { accessMessages } from '../../access/access.messages';

export type LegalText = {
  title: string;
  headline: string;
  summary: string;
  sections: { title: string; text: string }[];
};

export const legalMessages = { readOnline: 'Read this policy online' };

/** expo-camera scans with the system's own API on iOS. For Android, see plugins/without-metrics-upload.ts. */
const SCANNER_TEXT =
  Platform.OS === 'android'
    ? "Google's ML Kit reads the code on this device, and no picture is saved or sent. ML Kit normally reports device details and usage statistics to Google. We removed the part that sends them, but Google doesn't promise that this stops every report. You can always type the code instead."
    : 'The code is read on this device, and no picture is saved or sent. You can always type the code instead.';

export const PRIVACY_TEXT: LegalText = {
  title: accessMessages.privacy,
  headline: 'We collect no data',
  summary: `No accounts, no ads and no analytics. ${publisher.name} runs no server, so nothing about your child reaches us.`,
  sections: [
    {
      title: 'What stays on this device',
      text: 'Names, progress, certificates, settings and the city you pick. They are left out of cloud backups, so use Back up and restore in Settings to move to a new device.',
    },
    {
      title: 'Live space data',
      text: 'Four Explore screens download public data while they are open, from wheretheiss.at, NOAA, NASA JPL and The Space Devs. Like any website, these services see your internet address. They get no name, progress or city.',
    },
    {
      title: 'Playing together',
      text: 'A game shares nicknames, avatars, answers and scores with the other players on the same Wi-Fi. They never travel over the internet.',
    },
    { title: 'Scanning a join code', text: SCANNER_TEXT },
    {
      title: 'Reading aloud',
      text: "Orbitling uses this device's own voice. If that voice needs the internet, its maker receives the words being read. A learner's name is never read aloud.",
    },
    {
      title: 'Purchases',
      text: `You pay through ${STORE.name}, under its own privacy policy. The app asks the store which plan you own, and never sees your payment details.`,
    },
    {
      title: 'What you choose to share',
      text: "Sharing and links that leave the app need a grown-up. A shared score has no name on it. Certificates and backup files do include learners' names.",
    },
    {
      title: 'Permissions',
      text: 'Orbitling asks only when you use the feature: the camera to scan a join code, the local network to play together, adding to photos to save a certificate, and notifications for reminders. It never uses the microphone or your location, and never reads your photos.',
    },
    {
      title: 'Deleting data',
      text: 'Delete one profile in its editor, or everything with Delete all data in Settings. Only the record of your purchase and trial dates stays.',
    },
  ],
};

export const TERMS_TEXT: LegalText = {
  title: accessMessages.terms,
  headline: 'The terms, in plain words',
  summary: `They are an agreement between ${publisher.name} and the grown-up who installs or buys the app.`,
  sections: [
    {
      title: 'Using Orbitling',
      text: "You may use the app at home or in your classroom, and print and share the certificates that your learners earn. Please don't copy or resell its lessons or pictures.",
    },
    {
      title: 'Free trial',
      text: `Everything is open for ${TRIAL_DAYS} days from the first launch on a device. The trial needs no payment details and never turns into a subscription. After it, profiles, settings and earned certificates stay open.`,
    },
    {
      title: 'Subscriptions',
      text: `A monthly or yearly plan starts, and is charged, when you confirm it. It renews automatically unless you cancel in ${STORE.name} at least 24 hours before the period ends. Deleting the app doesn't cancel it. Offline, a plan stays open for 3 days after its renewal date.`,
    },
    {
      title: 'Lifetime',
      text: "One payment opens the app with no end date. It doesn't cancel a subscription that you already have.",
    },
    {
      title: 'Your other devices',
      text: STORE.hasFamilySharing
        ? 'Restore purchases works on every device with the same Apple Account, and Family Sharing covers your family group.'
        : "Restore purchases works on every device with the same Google account. Google Play doesn't share in-app purchases with family members.",
    },
    {
      title: 'Refunds',
      text: `Payments and refunds follow the terms of ${STORE.name}. Nothing here limits your rights as a consumer.`,
    },
    {
      title: 'For learning',
      text: 'Lessons can contain mistakes, and live data can be late or unavailable. Never look at the Sun directly, or through binoculars or a telescope.',
    },
  ],
};
