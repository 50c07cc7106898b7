.report-period {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: var(--space-4);
}

.report-period .tabs a {
  border-color: transparent;
  background: none;
}

.report-period .tabs a[aria-current] {
  background: var(--color-brand-tint);
  color: var(--color-link);
}

.report-period .tabs {
  gap: 0;
}

.bar-chart {
  display: grid;
  grid-template-columns: fit-content(30%) minmax(0, 1fr) auto;
  gap: var(--space-2) var(--space-4);
  padding: 0;
  list-style: none;
}

.bar-chart li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
}

.bar-chart span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.bar-chart svg {
  width: 100%;
  height: 1.375rem;
  border-radius: 7px;
  background: var(--color-brand-tint);
  fill: var(--color-bar-approved);
}

.bar-chart strong {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.heat-map {
  position: relative;
  margin: -3px;
}

.heat-map table {
  width: 100%;
  table-layout: fixed;
  border-spacing: 3px;
  print-color-adjust: exact;
}

.heat-map thead {
  display: table-footer-group;
}

.heat-map col {
  width: 2.5rem;
}

.heat-map th {
  padding: 0;
  color: var(--color-secondary-text);
  font: var(--font-caption);
  text-align: left;
  white-space: nowrap;
}

.heat-map tbody td {
  height: 1.75rem;
  padding: 0;
  border-radius: 7px;
  background: color-mix(in srgb, var(--color-bar-approved) var(--heat), var(--color-brand-tint));
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.heat-map-figures {
  overflow-x: auto;
}

.heat-map-figures thead {
  display: table-header-group;
}

.heat-map-figures thead th {
  width: 2.25rem;
  text-align: center;
}

.heat-map-figures tbody td {
  height: var(--target-size);
}

/* The scale skips the middle, where neither text colour has enough contrast. */
.heat-level-0 {
  --heat: 0%;
}

.heat-level-1 {
  --heat: 10%;
}

.heat-level-2 {
  --heat: 22%;
}

.heat-level-3 {
  --heat: 36%;
}

.heat-level-4 {
  --heat: 72%;
}

.heat-level-5 {
  --heat: 86%;
}

.heat-level-6 {
  --heat: 100%;
}

:is(.heat-level-4, .heat-level-5, .heat-level-6) {
  color: var(--color-on-bar-approved);
}

@media (max-width: 44rem) {
  .heat-map-figures thead th {
    width: 1.4375rem;
  }

  .bar-chart {
    grid-template-columns: minmax(0, 1fr) auto;
  }

  .bar-chart svg {
    grid-area: 2 / 1 / auto / -1;
    height: 0.875rem;
    margin-top: var(--space-1);
  }
}
