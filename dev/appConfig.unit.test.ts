import createAppConfig from '../app.config';

const releaseVariables = {
  APP_VARIANT: undefined,
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.org',
};

function loadAppConfig(variables: Record<string, string | undefined> = {}) {
  const environment = { ...process.env, ...releaseVariables, ...variables };
  const replacement = jest.replaceProperty(process, 'env', environment);
  try {
    return createAppConfig();
  } finally {
    replacement.restore();
  }
}

test('accepts an HTTPS API address and a support address', () => {
  expect(loadAppConfig().name).toBe('Ausculta');
});

test.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.org'],
  ['EXPO_PUBLIC_API_URL', 'https://api.example.org/'],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', undefined],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', 'support'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => loadAppConfig({ [name]: value })).toThrow(name);
});

test('configures the development client without an API address', () => {
  const variables = { APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: undefined };

  expect(loadAppConfig(variables).name).toBe('Ausculta');
});
