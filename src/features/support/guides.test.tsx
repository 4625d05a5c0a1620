import { screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { getCurrentRoute, renderScreen } from '@test/render';
import { translations } from '@/i18n';
import { signedInScreens } from '@/navigation/screens';
import { guides } from './guides';

test.each(['en', 'sw'])('every label that a guide quotes exists in %s', language => {
  const text = JSON.stringify(translations[language].support.guides);
  const keys = [...text.matchAll(/\$t\((.+?)\)/g)].map(match => match[1]);

  const missingKeys = keys.filter(
    key => typeof i18next.getResource(language, 'translation', key) !== 'string',
  );

  expect(keys).not.toHaveLength(0);
  expect(missingKeys).toEqual([]);
});

test('the route of every guide has a screen', () => {
  const routes = Object.values(guides).map(guide => guide.route);

  expect(routes.filter(route => !(route in signedInScreens))).toEqual([]);
});

test("lists only the guides that the user's permissions allow", () => {
  renderScreen('Guides', undefined, { currentUser: { permissions: ['manage_hr'] } });

  expect(screen.getByText('Run payroll')).toBeOnTheScreen();
  expect(screen.queryByText('Add a client')).toBeNull();
});

test('the offline guide needs no permission', () => {
  renderScreen('Guides', undefined, { currentUser: { permissions: [] } });

  expect(screen.getByText('Work without a connection')).toBeOnTheScreen();
});

test('a step shows the label of the described screen', () => {
  renderScreen('Guide', { guideId: 'markAttendance' });

  expect(screen.getByText('Tap Mark all present. This saves at once.')).toBeOnTheScreen();
});

test('the button of a guide opens the screen that it describes', async () => {
  const { user } = renderScreen('Guide', { guideId: 'runPayroll' });

  await user.press(screen.getByRole('button', { name: 'Open Payroll' }));

  expect(getCurrentRoute().name).toBe('Payroll');
});
