import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components/Card';
import { OccurrenceRow } from '../../components/reservations/OccurrenceRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { groupIntoRequests } from './approvalRequests';

/** The outcome of a change to several reservations, for each. Refusals come first, with their cause. */
export function OccurrenceResults({ results }) {
  const { formatError } = useFormatters();
  const refusals = results.filter(({ error }) => error);
  const successes = results.filter(({ error }) => !error);

  const isOneSeries = groupIntoRequests(results.map(({ reservation }) => reservation)).length === 1;

  return [...refusals, ...successes].map(({ reservation, error }) => (
    <Fragment key={reservation.id}>
      <Divider />
      <View accessible role="listitem">
        {!isOneSeries && (
          <Text variant="caption" color="secondaryText">
            {reservation.userDisplayName} · {reservation.resourceName}
          </Text>
        )}
        <OccurrenceRow
          reservation={reservation}
          detail={error && formatError(error)}
          detailColor="danger"
        />
      </View>
    </Fragment>
  ));
}
