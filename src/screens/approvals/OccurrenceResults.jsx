import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components/Card';
import { OccurrenceRow } from '../../components/reservations/OccurrenceRow';
import { useFormatters } from '../../i18n/useFormatters';

/** The outcome of a change to a series, for each occurrence. Refusals come first, with their cause. */
export function OccurrenceResults({ results }) {
  const { formatError } = useFormatters();
  const refusals = results.filter(({ error }) => error);
  const successes = results.filter(({ error }) => !error);

  return [...refusals, ...successes].map(({ reservation, error }) => (
    <Fragment key={reservation.id}>
      <Divider />
      <View accessible role="listitem">
        <OccurrenceRow
          reservation={reservation}
          detail={error && formatError(error)}
          detailColor="danger"
        />
      </View>
    </Fragment>
  ));
}
