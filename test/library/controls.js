import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../pressControl';

/** Presses the controls of `labels` one after another. */
export async function pressControls(...labels) {
  for (const label of labels) await pressControl(label);
}

/** Replaces the text of the input whose accessibility label is `label`. */
export const enterText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
