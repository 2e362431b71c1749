import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

type Role = 'button' | 'radio' | 'switch' | 'tab';

export async function pressControl(name: string | RegExp, role: Role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openSettings() {
  await pressControl('Settings');
  await screen.findByRole('heading', { name: 'Settings' });
}

/** Delivers `url` to the running app, as the operating system does when a link is tapped. */
export async function openDeepLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}
