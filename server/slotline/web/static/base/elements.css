*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-screen);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
ul,
ol,
figure {
  margin: 0;
}

h1 {
  font: var(--font-title);
}

h2 {
  font: var(--font-subheading);
}

h3 {
  font: var(--font-body);
  font-weight: 700;
}

a {
  color: var(--color-link);
  text-underline-offset: 0.15em;
}

code {
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 3px solid var(--color-accent);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentColor;
}

.overline {
  color: var(--color-accent);
  font: var(--font-overline);
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.muted {
  color: var(--color-secondary-text);
}

.caption {
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-4);
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-3);
}

.card {
  min-width: 0;
  padding: var(--space-5);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  color: inherit;
  font: var(--font-heading);
  text-decoration: none;
}

.brand .icon {
  color: var(--color-action);
}

/* A tone colours a tag, a notice or an icon tile. */
.tone-brand {
  background: var(--color-brand-tint);
  color: var(--color-link);
}

.tone-neutral {
  background: var(--color-brand-tint);
  color: var(--color-secondary-text);
}

.tone-accent {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.tone-success {
  background: var(--color-success-tint);
  color: var(--color-success);
}

.tone-warning {
  background: var(--color-warning-tint);
  color: var(--color-warning);
}

.tone-danger {
  background: var(--color-danger-tint);
  color: var(--color-danger);
}

.tag {
  display: inline-block;
  padding: 0.1875rem 0.625rem;
  border-radius: var(--radius-medium);
  font: var(--font-overline);
}

.notice {
  display: flex;
  gap: var(--space-2);
  padding: var(--space-3) var(--space-4);
  border-radius: var(--radius-medium);
  font-weight: 500;
}

.notice > div {
  min-width: 0;
}

.notice a {
  color: inherit;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border-radius: var(--radius-medium);
}

.icon-tile .icon {
  width: 1.5rem;
  height: 1.5rem;
}
