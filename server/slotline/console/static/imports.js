const PROGRESS_INTERVAL_MS = 1000;

let progressTimer;

async function updateImportProgress(panel) {
  const response = await fetch(panel.dataset.progressUrl).catch(() => null);
  if (!response?.ok || response.redirected) return;
  const { text, share } = await response.json();
  const bar = panel.querySelector('progress');
  panel.querySelector('p').textContent = text;
  panel.hidden = false;
  if (share === null) bar.removeAttribute('value');
  else bar.value = share;
}

/** The preview belongs to the earlier choices, so it cannot be imported until it is updated. */
function markPreviewOutdated(choicesForm) {
  choicesForm.querySelector('button').classList.add('button-primary');
  for (const button of document.querySelectorAll('.import-actions button')) button.disabled = true;
  const notice = document.querySelector('[data-import-notice]');
  if (notice) notice.querySelector('div').textContent = notice.dataset.outdatedText;
}

document.addEventListener('submit', ({ target }) => {
  if (!target.matches('[data-shows-progress]')) return;
  const panel = document.querySelector('[data-progress-url]');
  progressTimer ??= setInterval(() => updateImportProgress(panel), PROGRESS_INTERVAL_MS);
});

document.addEventListener('change', ({ target }) => {
  if (target.form?.matches('[data-import-choices]')) markPreviewOutdated(target.form);
});

window.addEventListener('pagehide', () => {
  clearInterval(progressTimer);
  progressTimer = undefined;
  document.querySelector('[data-progress-url]')?.setAttribute('hidden', '');
});
