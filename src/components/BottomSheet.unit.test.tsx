import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, Text } from 'react-native';

import { createI18n } from '../i18n';
import { BottomSheet } from './BottomSheet';

async function renderSheet() {
  const onClose = jest.fn();
  await renderAsync(
    <I18nextProvider i18n={createI18n('en')}>
      <NavigationContainer>
        <BottomSheet visible title="Title" onClose={onClose}>
          <Text>Content</Text>
        </BottomSheet>
      </NavigationContainer>
    </I18nextProvider>,
  );
  return { onClose };
}

it('closes with its button', async () => {
  const { onClose } = await renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ['the Android back button', 'requestClose'],
  ['the escape gesture of VoiceOver', 'accessibilityEscape'],
])('closes with %s', async (_description, eventName) => {
  const { onClose } = await renderSheet();

  fireEvent(screen.getByText('Content'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses the keyboard of the screen under it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});
