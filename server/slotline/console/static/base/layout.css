.console {
  --top-bar-height: 0rem;

  display: grid;
  grid-template-columns: 13.5rem minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(to right, var(--color-brand) 13.5rem, transparent 0);
}

.skip-link {
  position: absolute;
  z-index: 3;
  top: var(--space-2);
  left: var(--space-2);
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.side-bar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-4);
  height: 100vh;
  padding: var(--space-6) 0.875rem var(--space-3);
  overflow-y: auto;
  background: var(--color-brand);
  color: var(--color-on-brand);
}

.side-bar :focus-visible {
  outline-color: var(--color-accent-on-brand);
  outline-offset: -3px;
}

.side-bar .brand {
  min-height: var(--target-size);
  padding-inline: var(--space-3);
}

/* A popover on a narrow window, and otherwise the side bar's content. */
.menu {
  position: static;
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  gap: var(--space-4);
  width: auto;
  height: auto;
  margin: 0;
  padding: 0;
  overflow: visible;
  border: 0;
  background: var(--color-brand);
}

.menu-item,
.menu-button {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  min-height: var(--target-size);
  padding: var(--space-1) var(--space-3);
  border: 0;
  border-radius: var(--radius-medium);
  background: none;
  color: var(--color-secondary-on-brand);
  font: inherit;
  font-weight: 500;
  text-align: left;
  text-decoration: none;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.menu-item:hover,
.menu-item[aria-current] {
  background: var(--color-brand-selection);
}

.menu-item[aria-current] {
  color: var(--color-accent-on-brand);
}

.menu-item small {
  display: block;
  font: var(--font-caption);
}

.menu .language-switch {
  margin-bottom: var(--space-2);
}

.menu-button {
  display: none;
}

.page {
  width: 100%;
  max-width: 90rem;
  margin-inline: auto;
  padding: var(--space-6) var(--space-8) var(--space-8);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-3) var(--space-4);
  margin-bottom: var(--space-1);
}

.page-header > div {
  min-width: 0;
}

.page-header > .row:empty {
  display: none;
}

.page-header .overline {
  min-height: 1.125rem;
}

.overline a {
  color: inherit;
  text-decoration: none;
}

.overline a:hover {
  text-decoration: underline;
}

.medium-width,
.page:has(> .medium-width) > .notice {
  max-width: 48rem;
}

/* Cards side by side, as many as fit. */
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  gap: var(--space-4);
}

.align-start {
  align-items: start;
}

/* Form fields side by side, as many as fit. */
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
  gap: var(--space-4);
}

@media screen and (max-width: 56rem) {
  .console {
    --top-bar-height: 3.75rem;

    display: block;
    background: none;
  }

  .side-bar {
    z-index: 2;
    flex-direction: row;
    justify-content: space-between;
    height: var(--top-bar-height);
    padding: var(--space-2) var(--space-1);
    overflow: visible;
  }

  .menu-button {
    display: flex;
    gap: var(--space-2);
  }

  .menu {
    position: fixed;
    inset: var(--top-bar-height) 0 0;
    padding: 0 var(--space-2) var(--space-4);
    overflow-y: auto;
  }

  .menu:not(:popover-open) {
    display: none;
  }

  .page {
    padding: var(--space-4) var(--space-3) var(--space-8);
  }

  .page .card {
    padding: var(--space-4);
    border-radius: var(--radius-large);
  }

  html {
    scroll-padding-top: 4.5rem;
  }
}

@media screen and (max-width: 30rem) {
  .page-header > .row,
  .page-header .button {
    flex-grow: 1;
  }
}

@media print {
  .no-print,
  .skip-link {
    display: none;
  }

  body,
  .console {
    display: block;
    background: none;
  }

  .page {
    padding: 0;
  }
}
