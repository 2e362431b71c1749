const parameters = new URLSearchParams(window.location.hash.slice(1));
const email = parameters.get('email');
const code = parameters.get('code');

if (email && /^[0-9A-Z]{10}$/.test(code)) {
  const actions = document.getElementById('actions');
  const query = new URLSearchParams({ email, code });
  const appUrl = `ausculta://${actions.dataset.purpose}?${query}`;
  document.getElementById('app-link').href = appUrl;
  document.getElementById('code').textContent = `${code.slice(0, 5)}-${code.slice(5)}`;
  document.getElementById('fallback').hidden = true;
  actions.hidden = false;

  // A desktop browser has no handler for the scheme and would show an error.
  if (window.matchMedia('(pointer: coarse)').matches) {
    window.location.assign(appUrl);
  }
}
