import { act, screen } from '@testing-library/react-native';
import { finishLesson } from '../../../test/support/learning-steps';
import {
  advanceTime,
  passParentGate,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../../../test/support/render-app';

const LOCKED_COURSE = { options: { billing: 'expired' }, route: 'Course', params: { courseId: 'the-sun' } };

async function setBillingState({ services }, billing) {
  await act(async () => services.options.setState({ billing }));
}

async function buyPlan(buttonName = 'Subscribe yearly') {
  await pressButton(buttonName);
  await passParentGate();
}

function getStatus({ services }) {
  return services.billing.getCachedEntitlement().status;
}

describe('the access check', () => {
  test('renders Home without waiting for the store', async () => {
    await renderApp({
      overrideServices: ({ billing }) => ({ billing: { ...billing, getEntitlement: () => new Promise(() => {}) } }),
    });

    expect(screen.getByText('Hi, Mia!')).toBeOnTheScreen();
  });

  test('locks within a minute when the trial ends in the foreground', async () => {
    const { services } = await renderApp();

    services.clock.setNow(new Date('2027-01-15T10:00'));
    await advanceTime(60_000);

    expect(screen.getByText('Tycho is taking a rest')).toBeOnTheScreen();
  });

  test('locks on return when the trial ended in the background', async () => {
    const { services } = await renderApp();

    await setAppState('background');
    services.clock.setNow(new Date('2027-01-16T10:00'));
    await setAppState('active');

    expect(screen.getByText('Tycho is taking a rest')).toBeOnTheScreen();
  });

  test('reads its notice aloud on request', async () => {
    const { services } = await renderApp({ options: { billing: 'expired' } });

    await pressButton('Read aloud');

    expect(services.speechSynthesizer.spokenTexts).toEqual([expect.stringContaining('Your progress is safe')]);
  });

  test('lets a lesson in progress finish', async () => {
    const app = await renderApp({ route: 'Lesson', params: { lessonId: 'mars' } });

    await setBillingState(app, 'expired');
    await finishLesson();

    expect(app.getSavedProgress().xp).toBe(25);
  });

  test('leaves earned certificates reachable from Profiles', async () => {
    await renderApp({ scenario: 'week', options: { billing: 'lapsed' } });

    await pressButton('Certificates');
    await pressButton(/Kenji/);
    await pressButton(/Our Home in Space/);

    expect(screen.getByRole('button', { name: 'Print' })).toBeOnTheScreen();
  });
});

describe('the Paywall', () => {
  test('shows the length and end date of the trial', async () => {
    await renderApp({ scenario: 'empty', route: 'Paywall' });

    expect(screen.getByText('7-day free trial · Ends on 15 January 2027')).toBeOnTheScreen();
  });

  test('shows the renewal terms of the selected plan', async () => {
    await renderApp(LOCKED_COURSE);

    await pressControl('radio', /Monthly/);

    expect(screen.getByText(/^\$4\.99 today, then every month\. Renews automatically/)).toBeOnTheScreen();
  });

  test('returns to the requested screen after a purchase', async () => {
    await renderApp(LOCKED_COURSE);

    await buyPlan();
    await pressButton('Keep exploring');

    expect(screen.getByRole('heading', { name: 'The Sun' })).toBeOnTheScreen();
  });

  test('buys nothing when the parent gate is closed', async () => {
    const app = await renderApp(LOCKED_COURSE);

    await pressButton('Subscribe yearly');
    await pressButton('Close');

    expect(getStatus(app)).toBe('trialExpired');
  });

  test('asks the parent gate again after a cancelled purchase, with no message between', async () => {
    await renderApp({ scenario: 'empty', options: { billing: 'cancelled' }, route: 'Paywall' });

    await buyPlan();
    await pressButton('Subscribe yearly');

    expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
  });

  test.each([
    ['refusing', /This account can't make purchases/],
    ['pending', 'Waiting for approval'],
    ['offline', "Can't reach the store"],
  ])('explains a purchase in a store that is %s, and stays locked', async (state, expectedText) => {
    const app = await renderApp(LOCKED_COURSE);
    await setBillingState(app, state);

    await buyPlan();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getStatus(app)).toBe('trialExpired');
  });

  test('honors a purchase that completes after the spinner was cancelled', async () => {
    const app = await renderApp(LOCKED_COURSE);
    await setBillingState(app, 'slow');

    await buyPlan();
    await pressButton('Cancel');
    await advanceTime(3000);

    expect(screen.getByText('Everything is open')).toBeOnTheScreen();
  });

  test('loads the prices on a retry once the store is reachable', async () => {
    const app = await renderApp({ scenario: 'empty', options: { billing: 'offline' }, route: 'Paywall' });

    await setBillingState(app, 'expired');
    await pressButton('Try again');

    expect(screen.getByText('$69.99')).toBeOnTheScreen();
  });

  test('tells a subscriber who buys lifetime to cancel the subscription', async () => {
    await renderApp({ scenario: 'empty', options: { billing: 'subscribed' }, route: 'Paywall' });

    await buyPlan('Buy lifetime');

    expect(screen.getByText(/^Your subscription is still renewing/)).toBeOnTheScreen();
  });
});
