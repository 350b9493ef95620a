import { View } from 'react-native';

import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

/** A list of `options`, each a `value` with `ListRow` props. Resolves to the chosen value. */
export function MenuDialog({ title, options, onResolve }) {
  return (
    <>
      <AppText variant="heading" numberOfLines={2}>
        {title}
      </AppText>
      <View>
        {options.map(({ value, ...rowProps }) => (
          <ListRow key={value} {...rowProps} onPress={() => onResolve(value)} />
        ))}
      </View>
    </>
  );
}
