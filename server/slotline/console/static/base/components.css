.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-2) var(--space-4);
}

.card-header > a:not(.button) {
  margin-block: calc(-1 * var(--space-3));
  padding-block: var(--space-3);
  font: var(--font-caption);
  font-weight: 700;
  text-decoration: none;
}

.card-header > a:not(.button):hover {
  text-decoration: underline;
}

.stats {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: var(--space-4);
}

/* The figures of a row line up, however their labels wrap. */
.stat {
  display: grid;
  grid-row: span 3;
  grid-template-rows: subgrid;
  row-gap: 0;
  padding: var(--space-4) var(--space-5);
  color: inherit;
  text-decoration: none;
}

a.stat:hover {
  border-color: var(--color-outline);
}

.stat strong {
  font: var(--font-title);
}

.list {
  padding: 0;
  list-style: none;
}

.list-item {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-2) var(--space-3);
  padding-block: 0.625rem;
}

.list-item:first-child {
  padding-top: 0;
}

.list-item:last-child {
  padding-bottom: 0;
}

.list-item + .list-item {
  border-top: 1px solid var(--color-divider);
}

.list-item-text {
  flex: 1 1 7rem;
  min-width: 0;
}

.list-item-text a:not(:hover) {
  text-decoration: none;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-2);
  padding-block: var(--space-8);
  text-align: center;
}

.empty-state > p {
  max-width: 30rem;
}

.empty-state > .icon-tile {
  width: 4rem;
  height: 4rem;
  margin-bottom: var(--space-2);
  border-radius: var(--radius-large);
}

.empty-state > .icon-tile .icon {
  width: 2rem;
  height: 2rem;
}

.empty-state > .row {
  justify-content: center;
  margin-top: var(--space-3);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-2);
}

.tabs a {
  display: flex;
  align-items: center;
  min-height: var(--target-size);
  padding-inline: var(--space-4);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-pill);
  background: var(--color-card);
  font-weight: 500;
  text-decoration: none;
}

.tabs a:hover {
  border-color: var(--color-outline);
}

.tabs a[aria-current] {
  border-color: var(--color-brand);
  background: var(--color-brand);
  color: var(--color-on-brand);
  font-weight: 700;
}

.facts {
  display: grid;
  grid-template-columns: fit-content(40%) minmax(0, 1fr);
  gap: var(--space-3) var(--space-6);
}

.facts dt {
  color: var(--color-secondary-text);
}

.secret {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-3);
  padding: var(--space-2) var(--space-2) var(--space-2) var(--space-4);
  border-radius: var(--radius-large);
  background: var(--color-brand-tint);
}

.secret code {
  user-select: all;
}

.secret .button {
  flex: none;
}

.multiline {
  white-space: pre-line;
}

.field-messages:empty {
  display: none;
}

.field-change {
  color: var(--color-accent);
  font: var(--font-caption);
  font-weight: 500;
}

.form-actions {
  margin-top: var(--space-1);
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(13rem, 100%), 1fr));
  column-gap: var(--space-4);
}

.choices-long {
  max-height: 20rem;
  padding-inline: var(--space-3);
  overflow-y: auto;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-medium);
}

.choice > span {
  min-width: 0;
}

@media (max-width: 62rem) {
  .stats {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: var(--space-3);
  }
}

@media (max-width: 30rem) {
  /* An action wraps to below the text. */
  .list-item-text {
    flex-basis: 11rem;
  }

  .list-item:has(> .icon-tile) > .list-item-text + :is(.button, .tag, .row) {
    margin-left: 3.75rem;
  }

  .stat strong {
    font: var(--font-heading);
  }

  .tabs a {
    flex-grow: 1;
    justify-content: center;
    padding-inline: 0.625rem;
  }

  .empty-state > .row {
    align-self: stretch;
  }

  .card-header > .row,
  :is(.card-header > .row, .empty-state > .row, .form-actions, .selection-actions) > .button {
    flex-grow: 1;
  }

  .secret {
    flex-direction: column;
    align-items: stretch;
    padding: var(--space-3);
  }

  .page .card.empty-state {
    padding-block: var(--space-8);
  }
}
