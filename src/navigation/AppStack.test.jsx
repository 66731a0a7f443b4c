import {act, render, screen} from '@testing-library/react-native';

import {Screen, ToastProvider, useToast} from '../components';
import {AppStack, Stack} from './AppStack';

jest.mock('expo-splash-screen', () => ({hide() {}}));

const message = 'All parts are back in place.';

/** Opens Space above Documents. Returns the hooks' values by screen name. */
async function renderStack() {
  const valuesByName = new Map();
  function TestScreen({navigation, route}) {
    valuesByName.set(route.name, {navigation, showToast: useToast()});
    return <Screen />;
  }
  function BackgroundTask() {
    valuesByName.set('background', {showToast: useToast()});
    return null;
  }
  render(
    <ToastProvider>
      <BackgroundTask />
      <AppStack>
        {['Documents', 'Space', 'Settings'].map(name => (
          <Stack.Screen key={name} name={name} component={TestScreen} />
        ))}
      </AppStack>
    </ToastProvider>,
  );
  await act(async () =>
    valuesByName.get('Documents').navigation.navigate('Space'),
  );
  return Object.fromEntries(valuesByName);
}

test.each([
  ['closes', navigation => navigation.goBack()],
  ['is covered', navigation => navigation.navigate('Settings')],
])('a toast ends when its screen %s', async (_event, leaveScreen) => {
  const {Space: space} = await renderStack();
  await act(async () => space.showToast({message}));
  expect(screen.getByText(message)).toBeVisible();
  await act(async () => leaveScreen(space.navigation));
  expect(screen.queryByText(message, {hidden: true})).toBeNull();
});

test('a toast with outlivesScreen moves to the next screen', async () => {
  const {Space: space} = await renderStack();
  await act(async () => space.showToast({message, outlivesScreen: true}));
  await act(async () => space.navigation.goBack());
  expect(screen.getByText(message)).toBeVisible();
});

test('a toast of a background task survives navigation', async () => {
  const {Space: space, background} = await renderStack();
  await act(async () => background.showToast({message}));
  await act(async () => space.navigation.goBack());
  expect(screen.getByText(message)).toBeVisible();
});
