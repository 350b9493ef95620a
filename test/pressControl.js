import { act, fireEvent, screen } from '@testing-library/react-native';

import { waitForPendingWork } from './renderScreens';

/** Presses the control whose accessibility label is `label`, and waits for the work that this starts. */
export async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.press(control);
  });
  await waitForPendingWork();
}
