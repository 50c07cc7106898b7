.person {
  display: flex;
  align-items: center;
  gap: var(--space-3);
}

.person > div {
  min-width: 0;
  overflow-wrap: anywhere;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 50%;
  font: var(--font-overline);
}

.email-cell {
  overflow-wrap: anywhere;
}

/* A wide card beside a column of narrow ones. */
.profile {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: var(--space-4);
}

.reservation-links {
  display: grid;
  flex-basis: 100%;
  gap: var(--space-2);
  padding-left: 3.75rem;
  list-style: none;
}

.reservation-links li {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-4);
}

.reservation-links a {
  min-width: 11rem;
  font-weight: 500;
  text-decoration: none;
}

@media (max-width: 72rem) {
  .profile {
    grid-template-columns: minmax(0, 1fr);
  }
}
