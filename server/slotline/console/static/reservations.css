.tabs .tab-filter {
  gap: var(--space-2);
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.reservation-period {
  min-width: 10rem;
}

@media (min-width: 76rem) {
  .reservation-period {
    min-width: 15.5rem;
  }
}

/* It follows the window once a row is selected, so that a long page needs no scrolling. */
form:has(tbody :checked) .selection-actions {
  position: sticky;
  bottom: 0;
  padding: var(--space-3) var(--space-2);
  margin: calc(-1 * var(--space-3)) calc(-1 * var(--space-2));
  border-top: 1px solid var(--color-divider);
  background: var(--color-card);
}

.history {
  padding: 0;
  list-style: none;
}

.history li {
  position: relative;
  margin-left: 0.3125rem;
  padding: 0 0 var(--space-4) var(--space-5);
  border-left: 2px solid var(--color-divider);
}

.history li:last-child {
  padding-bottom: 0;
  border-left-color: transparent;
}

.history li::before {
  content: '';
  position: absolute;
  top: 0;
  left: calc(-0.375rem - 1px);
  width: 0.75rem;
  height: 1.25rem;
  background: radial-gradient(circle, var(--color-bar-approved) 0.3125rem, var(--color-card) 0.375rem);
}
