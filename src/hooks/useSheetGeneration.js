import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { buildSheetPrompt } from '../constants/characterText';
import { useProGate } from './useProGate';
import { useStartGeneration } from './useStartGeneration';

/** Returns `generateSheet(profile, {destination, usesPhoto, isColored})`. With `usesPhoto` it opens the photo flow. */
export function useSheetGeneration() {
  const navigation = useNavigation();
  const requirePro = useProGate();
  const startGeneration = useStartGeneration();

  return async (profile, { destination, usesPhoto, isColored = false }) => {
    Keyboard.dismiss();
    const request = {
      kind: 'character',
      prompt: buildSheetPrompt(profile),
      style: 'cute',
      pageLayout: 'square',
      isColored,
    };
    const generation = { request, title: profile.name, source: 'character', destination };
    if (!usesPhoto) await startGeneration(generation);
    else if (await requirePro('photo')) navigation.navigate('PhotoSource', { generation });
  };
}
