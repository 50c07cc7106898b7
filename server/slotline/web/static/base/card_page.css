.card-page {
  min-height: 100vh;
  padding: clamp(var(--space-6), 12vh, 7rem) var(--space-4) var(--space-8);
  background: linear-gradient(var(--color-brand) 20rem, transparent 0);
}

.card-page > * {
  max-width: 28rem;
  margin-inline: auto;
}

.card-page > .card {
  padding: clamp(var(--space-5), 5vw, var(--space-8));
}

.card-page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-2);
  margin-bottom: var(--space-5);
  color: var(--color-on-brand);
}

.language-switch {
  display: flex;
}

.language-switch > :is(a, button) {
  display: flex;
  align-items: center;
  min-height: var(--target-size);
  padding: 0 var(--space-3);
  border: 0;
  border-radius: var(--radius-medium);
  outline-color: var(--color-accent-on-brand);
  background: none;
  color: var(--color-secondary-on-brand);
  font: var(--font-caption);
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}

.language-switch > :is(a, button)[aria-current] {
  background: var(--color-brand-selection);
  color: var(--color-on-brand);
  font-weight: 700;
}
