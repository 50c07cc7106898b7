import { View } from 'react-native';

import { Text } from '../../components/Text';

/** The reservation that a sheet acts on: its `name` above its `times`. */
export function SheetSubject({ name, times }) {
  return (
    <View accessible>
      <Text variant="strong">{name}</Text>
      <Text color="secondaryText">{times}</Text>
    </View>
  );
}
