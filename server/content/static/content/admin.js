// A submission that the editor cancelled leaves the page open, so the block has to expire.
const RESUBMISSION_DELAY_MS = 10_000;

/** Ignores the second click of a double click, which would create the same content twice. */
function blockRepeatedSubmission(form) {
  let blockedUntil = 0;
  form.addEventListener('submit', (event) => {
    if (Date.now() < blockedUntil) event.preventDefault();
    else blockedUntil = Date.now() + RESUBMISSION_DELAY_MS;
  });
}

/** Unfold warns about unsaved text only after an `input` event, which a refused form has not had. */
function markRefusedFormAsChanged() {
  const form = document.querySelector('form.warn-unsaved-form:has(.errornote)');
  form?.querySelector('input').dispatchEvent(new Event('input'));
}

// `pageshow` follows `load`, on which Unfold adds its listeners.
window.addEventListener('pageshow', markRefusedFormAsChanged);
document.addEventListener('DOMContentLoaded', () => {
  // A list's form stays on its page after an export, and its actions are safe to repeat.
  document
    .querySelectorAll('form[method="post"]:not(#changelist-form)')
    .forEach(blockRepeatedSubmission);
});
