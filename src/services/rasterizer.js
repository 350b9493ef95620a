import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

/**
 * @typedef {object} Rasterizer
 * @property {(task: Function, ...taskArguments: unknown[]) => Promise<any>} runTask Runs a worklet off the JS thread.
 * @property {(image: import('@shopify/react-native-skia').SkImage) => Promise<Uint8Array>} encodePng
 */

function encodeImage(image) {
  'worklet';
  return image.encodeToBytes();
}

/**
 * Creates the device's rasterizer. Encoding takes up to a second, so it has its own runtime and never delays an undo.
 * @returns {Rasterizer}
 */
export function createRasterizer() {
  let taskRuntime;
  let encoderRuntime;

  return {
    runTask(task, ...taskArguments) {
      taskRuntime ??= createWorkletRuntime({ name: 'rasterizer', enableEventLoop: false });
      return runOnRuntimeAsync(taskRuntime, task, ...taskArguments);
    },
    encodePng(image) {
      encoderRuntime ??= createWorkletRuntime({ name: 'png-encoder', enableEventLoop: false });
      return runOnRuntimeAsync(encoderRuntime, encodeImage, image);
    },
  };
}
