.lanes {
  --name-width: 10.5rem;
}

.lanes ul {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  padding: 0;
  list-style: none;
}

.lane {
  display: grid;
  grid-template-columns: var(--name-width) minmax(0, 1fr);
  align-items: center;
}

.lane-name {
  padding-right: var(--space-3);
}

.lane-name a {
  display: block;
  overflow: hidden;
  color: inherit;
  text-decoration: none;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.lane-name a:hover,
.lane-name a.caption {
  color: var(--color-link);
  text-decoration: underline;
}

.lane-name a[aria-current] {
  color: var(--color-accent);
  font-weight: 700;
}

.lane-axis {
  position: sticky;
  z-index: 1;
  top: var(--top-bar-height);
  display: flex;
  justify-content: space-between;
  padding: 0 0 var(--space-1) var(--name-width);
  margin-bottom: var(--space-1);
  background: var(--color-card);
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

/* Without a width, each label is centred on its hour. */
.lane-axis span {
  display: flex;
  justify-content: center;
  width: 0;
  white-space: nowrap;
}

.lane-axis span:first-child {
  justify-content: flex-start;
}

.lane-axis span:last-child {
  justify-content: flex-end;
}

.lane-track {
  overflow: visible;
  border-radius: var(--radius-small);
  background: var(--color-brand-tint);
}

.lane-tick {
  stroke: var(--color-card);
  stroke-opacity: 0.7;
}

.lane-now {
  stroke: var(--color-action);
  stroke-width: 2;
  pointer-events: none;
}

.lane-block {
  display: flex;
  align-items: center;
  height: calc(100% - 6px);
  margin: 3px 1px 0;
  overflow: hidden;
  border-radius: 7px;
  font: var(--font-caption);
  text-decoration: none;
  container-type: inline-size;
}

.lane-block > span {
  padding-inline: 0.4375rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@container (max-width: 7rem) {
  .lane-detail {
    display: none;
  }
}

@container (max-width: 2.25rem) {
  .lane-block span {
    display: none;
  }
}

a.lane-block:is(:hover, :focus-visible) {
  outline: 3px solid var(--color-action);
  outline-offset: -3px;
}

.lane-approved {
  background: var(--color-bar-approved);
  color: var(--color-on-bar-approved);
}

.lane-pending {
  background: repeating-linear-gradient(
    135deg,
    var(--color-bar-pending) 0 4px,
    var(--color-warning-tint) 4px 8px
  );
  color: var(--color-text);
  font-weight: 700;
}

.lane-closed {
  background: var(--color-bar-closed);
}

.lane-legend,
.lane-legend li {
  display: flex;
  align-items: center;
  gap: var(--space-2);
}

.lane-legend {
  flex-wrap: wrap;
  column-gap: var(--space-4);
  padding: 0;
}

.lane-legend li:last-child {
  margin-left: auto;
}

.lane-legend span {
  width: 1.25rem;
  height: 0.75rem;
  border-radius: 4px;
}

@media (max-width: 44rem) {
  .lanes {
    --name-width: 0;
  }

  .lane {
    grid-template-columns: minmax(0, 1fr);
  }

  .lane-name a {
    padding-block: var(--space-1);
  }

  .lane-legend li:last-child {
    margin-left: 0;
  }
}
