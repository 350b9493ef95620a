import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectGeneration } from '../../store/generationsSlice';
import { discardGeneration } from '../../store/generationThunks';
import { GenerationProgress } from './components/GenerationProgress';
import { VariantPicker } from './components/VariantPicker';

/** Follows a generation from its upload to the pick of a variant. */
export function GenerationScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const storedGeneration = useSelector((state) => selectGeneration(state, route.params.generationId));
  // A pick removes the record while this screen is still shown, so the last value is kept.
  const [generation, setGeneration] = useState(storedGeneration);
  if (storedGeneration && storedGeneration !== generation) setGeneration(storedGeneration);

  const { id, status } = generation;
  useEffect(() => {
    if (status !== 'failed') return undefined;
    return navigation.addListener('beforeRemove', () => dispatch(discardGeneration(id)));
  }, [dispatch, navigation, id, status]);

  return status === 'succeeded' ? (
    <VariantPicker generation={generation} />
  ) : (
    <GenerationProgress generation={generation} />
  );
}
