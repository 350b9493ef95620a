import { useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { Scene } from '../../engine/display/Scene';
import { recordPicture } from '../../engine/skiaObjects';

const recordEmptyPicture = () => recordPicture(() => {});

/** Swaps and disposes in one worklet, so that the canvas never reads a disposed picture. */
function swapPicture(sharedPicture, nextPicture) {
  'worklet';
  const previousPicture = sharedPicture.get();
  sharedPicture.set(nextPicture);
  previousPicture.dispose();
}

/** Records the scene into `sharedPicture` at most once a frame, between `start` and the call of its result. */
function createFrameLoop(editor, sharedPicture) {
  let isRunning = false;
  let frameId = null;
  const scene = new Scene(editor, requestFrame);
  const recordFrame = () => recordPicture((canvas) => scene.drawFrame(canvas, Date.now()));

  function showFrame() {
    frameId = null;
    scheduleOnUI(swapPicture, sharedPicture, recordFrame());
  }

  function requestFrame() {
    if (isRunning) frameId ??= requestAnimationFrame(showFrame);
  }

  function start() {
    isRunning = true;
    const unsubscribe = editor.subscribe(requestFrame);
    // The empty picture is not disposed, because the mounting canvas may be reading it on this thread.
    sharedPicture.set(recordFrame());
    return () => {
      isRunning = false;
      unsubscribe();
      cancelAnimationFrame(frameId);
      scheduleOnUI(swapPicture, sharedPicture, recordEmptyPicture());
      scene.dispose();
    };
  }

  return { scene, start };
}

/** Returns the editor's scene, and a shared value that always holds the SkPicture of its latest frame. */
export function useScene(editor) {
  const picture = useSharedValue(recordEmptyPicture);
  const { scene, start } = useMemo(() => createFrameLoop(editor, picture), [editor, picture]);
  useEffect(() => start(), [start]);
  return { scene, picture };
}
