import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SPACING } from '@/constants/theme';

import { Screen } from './Screen';
import { Button, Text, useToast } from '../common';
import { Toast } from '../overlays/Toast';
import { UiProvider } from '../UiProvider';

const Stack = createNativeStackNavigator();
const FOOTER_HEIGHT = 120;

function PlainScreen({ navigation }) {
  const toast = useToast();
  return (
    <Screen>
      <Button label="Show toast" onPress={() => toast.show({ message: 'Saved' })} />
      <Button label="Open form" onPress={() => navigation.navigate('Form')} />
    </Screen>
  );
}

function FooterScreen({ navigation }) {
  return (
    <Screen footer={<Text>Footer</Text>}>
      <Button label="Back" onPress={navigation.goBack} />
    </Screen>
  );
}

async function showToast() {
  render(
    <UiProvider themePreference="light" isHapticsEnabled={false}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Plain" component={PlainScreen} />
          <Stack.Screen name="Form" component={FooterScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </UiProvider>,
  );
  await act(async () => fireEvent.press(screen.getByText('Show toast')));
}

function openForm() {
  fireEvent.press(screen.getByText('Open form'));
  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height: FOOTER_HEIGHT } } });
}

function getToastView() {
  return screen.UNSAFE_getByType(Toast).find((node) => node.type === 'View');
}

test('a toast sits at the bottom edge of a screen without a bar', async () => {
  await showToast();

  expect(getToastView()).toHaveStyle({ bottom: SPACING.md });
});

test('a toast clears the footer of the focused screen', async () => {
  await showToast();
  openForm();

  expect(getToastView()).toHaveStyle({ bottom: FOOTER_HEIGHT + SPACING.md });
});

test('a toast returns to the bottom edge when the screen with the footer closes', async () => {
  await showToast();
  openForm();
  fireEvent.press(screen.getByText('Back'));

  expect(getToastView()).toHaveStyle({ bottom: SPACING.md });
});
