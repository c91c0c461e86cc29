import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { doublePress, passParentGate, pressButton, pressControl, renderApp } from '../../../test/support/render-app';
import { RecordStore } from '../../platform/records/record.store';
import { readProfiles } from './profiles.service';

const EDIT_MIA = { route: 'ProfileEditor', params: { profileId: 'mia' } };

const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Name'), name);
const getSavedNames = ({ services }) => readProfiles(new RecordStore(services.storage)).map(({ name }) => name);

test('an empty name is refused with its reason', async () => {
  await renderApp({ scenario: 'empty', route: 'ProfileEditor' });

  await pressButton("Let's go");

  expect(screen.getByText('Type a name with at least 1 letter.')).toBeOnTheScreen();
});

test('a double tap creates one profile', async () => {
  const app = await renderApp({ scenario: 'empty', route: 'ProfileEditor' });

  typeName(' Mia ');
  await doublePress(screen.getByRole('button', { name: "Let's go" }));

  expect(getSavedNames(app)).toEqual(['Mia']);
});

test("choosing a profile opens that learner's Home", async () => {
  await renderApp({ scenario: 'week', route: 'Profiles' });

  await pressButton('Kenji');

  expect(screen.getByText('Hi, Kenji!')).toBeOnTheScreen();
});

test('a new name shows on Home', async () => {
  await renderApp(EDIT_MIA);

  typeName('Amelia');
  await pressButton('Save');

  expect(screen.getByText('Hi, Amelia!')).toBeOnTheScreen();
});

test('the editor sets the starting level', async () => {
  const app = await renderApp(EDIT_MIA);

  await pressControl('radio', 'Just starting');
  await pressButton('Save');

  expect(app.getSavedProgress().skillRating).toBe(0.1);
});

test('leaving with an unsaved name asks first', async () => {
  await renderApp(EDIT_MIA);

  typeName('Amelia');
  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('the question about an unsaved name dismisses the keyboard', async () => {
  await renderApp(EDIT_MIA);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  typeName('Amelia');
  await pressButton('Back');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('declining the confirmation keeps the profile', async () => {
  const app = await renderApp(EDIT_MIA);

  await pressButton('Delete profile');
  await passParentGate();
  await pressButton('Keep profile');

  expect(getSavedNames(app)).toEqual(['Mia']);
});

test('deleting the only profile returns to the welcome screen', async () => {
  await renderApp(EDIT_MIA);

  await pressButton('Delete profile');
  await passParentGate();
  await pressButton('Delete');

  expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
});
