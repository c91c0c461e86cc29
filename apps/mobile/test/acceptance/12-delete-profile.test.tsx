import { screen } from '@testing-library/react-native';
import { createFakeRandomSource } from '../../dev/random-source.fake';
import { createChallenge, saveChallenge } from '../../src/features/daily-content/challenge.service';
import { createExam, saveExam } from '../../src/features/exam/exam.service';
import { passParentGate, pressButton, renderApp } from '../support/render-app';

function seedSavedSessions(records) {
  const randomSource = createFakeRandomSource('sessions');
  for (const profileId of ['mia', 'kenji']) {
    saveExam(records, profileId, 'rockets', createExam('rockets', randomSource));
    saveChallenge(records, profileId, createChallenge('2027-01-08', randomSource));
  }
}

function renderProfiles() {
  return renderApp({ scenario: 'week', seed: seedSavedSessions, route: 'Profiles' });
}

/** The stored text of every key that names the profile. */
function readStoredTexts({ services: { storage } }, profileId) {
  const keys = storage.getKeys().filter((key) => key.includes(profileId));
  return Object.fromEntries(keys.map((key) => [key, storage.getString(key)]));
}

function countRewards({ certificates, ownedCards, achievements }) {
  return [certificates, ownedCards, achievements].map((rewards) => Object.keys(rewards).length);
}

async function deleteMia() {
  await pressButton('Edit Mia');
  await pressButton('Delete profile');
  await passParentGate();
  await pressButton('Delete');
}

test('deleting "Mia" leaves only the other profile in the list, also after a restart', async () => {
  const app = await renderProfiles();

  await deleteMia();
  await app.restart();

  expect(screen.queryByText('Mia')).not.toBeOnTheScreen();
  expect(screen.getByText('Kenji')).toBeOnTheScreen();
});

test('her certificates, cards and achievements are gone', async () => {
  const app = await renderProfiles();
  expect(countRewards(app.getSavedProgress('mia'))).not.toContain(0);

  await deleteMia();

  expect(countRewards(app.getSavedProgress('mia'))).toEqual([0, 0, 0]);
});

test('her history, saved exam and saved challenge are gone, with their second copies', async () => {
  const app = await renderProfiles();
  expect(Object.keys(readStoredTexts(app, 'mia'))).toEqual(
    expect.arrayContaining(['profile/mia/attempts/0', 'profile/mia/exam/rockets', 'profile/mia/daily-challenge']),
  );

  await deleteMia();

  expect(readStoredTexts(app, 'mia')).toEqual({});
});

test('another profile is unchanged, byte for byte', async () => {
  const app = await renderProfiles();
  const expectedTexts = readStoredTexts(app, 'kenji');
  expect(expectedTexts).toHaveProperty(['profile/kenji/progress']);

  await deleteMia();

  expect(readStoredTexts(app, 'kenji')).toEqual(expectedTexts);
});
