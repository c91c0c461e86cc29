import { pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';

captureScreen('explore', { scenario: 'world-walker', route: 'Tabs', params: { screen: 'Explore' } });
captureScreen('crash', { view: 'crash' });
captureScreen('storage-full', { storage: 'full', route: 'Lesson', params: { lessonId: 'mars' } }, (page) =>
  pressButton(page, 'Next'),
);
captureScreen('dev-menu', { view: 'menu' });
captureScreen('dev-gallery', { view: 'gallery' }, (page) => page.getByRole('slider').scrollIntoViewIfNeeded());
