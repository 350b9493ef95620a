import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the parental gate and answers it correctly. */
export async function passParentalGate() {
  const question = await screen.findByText(/^What is \d × \d\?$/);
  const [firstFactor, secondFactor] = question.props.children.match(/\d/g);
  for (const digit of String(firstFactor * secondFactor)) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: digit })));
  }
}
