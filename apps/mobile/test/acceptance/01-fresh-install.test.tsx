import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/render-app';

test('a fresh install opens on an empty profile list', async () => {
  await renderApp({ scenario: 'empty' });

  expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
});

test('creating "Mia" opens Home at rank 1 with 0 XP', async () => {
  await renderApp({ scenario: 'empty' });

  await pressButton('Create a profile');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mia');
  await pressButton("Let's go");

  expect(screen.getByText('Hi, Mia!')).toBeOnTheScreen();
  expect(screen.getByText('Rank 1 · 0 XP')).toBeOnTheScreen();
});
