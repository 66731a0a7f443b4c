import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {DisplayNameScreen} from './DisplayNameScreen';

const Stack = createNativeStackNavigator();
const ROUTES = [{name: 'Settings'}, {name: 'DisplayName'}];

function renderWithName(typedName) {
  const {services} = renderWithProviders(
    <NavigationContainer initialState={{routes: ROUTES}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Settings">{() => null}</Stack.Screen>
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), typedName);
  return services.auth;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

function waitForExit() {
  return waitFor(() =>
    expect(screen.queryAllByLabelText('Name').length).toBe(0),
  );
}

test('saves the trimmed name and closes', async () => {
  const auth = renderWithName(' Ada King ');
  await pressButton('Save');
  await waitForExit();
  expect(auth.changeDisplayName.mock.calls).toEqual([['Ada King']]);
});

test.each([
  ['blank', '  ', 'Enter the name that colleagues will see.'],
  ['61 characters long', 'a'.repeat(61), 'Use at most 60 characters.'],
])('rejects a name that is %s', async (_title, name, message) => {
  const auth = renderWithName(name);
  await pressButton('Save');
  await screen.findByText(message);
  expect(auth.changeDisplayName).not.toHaveBeenCalled();
});

test('keeps the typed name when saving fails', async () => {
  const auth = renderWithName('Ada King');
  auth.changeDisplayName.mockRejectedValue({code: 'storage/full'});
  await pressButton('Save');
  await screen.findByText(/out of space/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada King');
});

test('discards a change only after a confirmation', async () => {
  const auth = renderWithName('Ada King');
  await pressButton('Back');
  await pressButton('Discard');
  await waitForExit();
  expect(auth.changeDisplayName).not.toHaveBeenCalled();
});
