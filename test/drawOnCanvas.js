import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Gives the `DrawingCanvas` a size. With no insets, the default makes view points equal a square page's units. */
export async function layOutCanvas(layout = { width: 1024, height: 1024 }) {
  const canvas = await screen.findByTestId('drawing-canvas');
  await act(async () => fireEvent(canvas, 'layout', { nativeEvent: { layout } }));
}

/** Moves one finger through `points`, each [x, y] in view points. `fireGestureHandler` cannot send touch events. */
export async function drawOnCanvas(points) {
  const { handlers } = getByGestureTestId('drawing-gesture');
  const events = points.map(([x, y]) => {
    const touches = [{ id: 0, x, y }];
    return { changedTouches: touches, allTouches: touches, pointerType: PointerType.TOUCH };
  });
  await act(async () => {
    handlers.onTouchesDown(events[0]);
    events.slice(1).forEach((event) => handlers.onTouchesMove(event));
    handlers.onTouchesUp(events.at(-1));
    handlers.onFinalize();
    await new Promise((resolve) => setTimeout(resolve));
  });
}
