import { ImageManipulator } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.88;

/** Passes a manipulator context and `renderImage()` to `edit`, then releases every bitmap that was rendered. */
async function editImage(uri, edit) {
  const context = ImageManipulator.manipulate(uri);
  const sharedObjects = [context];

  async function renderImage() {
    const image = await context.renderAsync();
    sharedObjects.push(image);
    return image;
  }

  try {
    return await edit(context, renderImage);
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
  }
}

function limitSize(context, { width, height }, maxEdgePx) {
  const scale = maxEdgePx / Math.max(width, height);
  if (scale < 1) context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
}

/** Creates the photo editor. Each call resolves to `{uri, width, height}` of a temporary file without metadata. */
export function createPhotoEditor() {
  return {
    /** Decodes any format that the system reads, applies the EXIF orientation, and saves `format`: `jpeg` or `png`. */
    convertPhoto: (uri, { format, maxEdgePx }) =>
      editImage(uri, async (context, renderImage) => {
        limitSize(context, await renderImage(), maxEdgePx);
        return (await renderImage()).saveAsync({ format, compress: JPEG_QUALITY });
      }),

    /** Cuts out `bounds`, rotates that clockwise, and saves the centered rectangle of `size` as a JPEG. */
    cropPhoto: (uri, { bounds, rotationDegrees, size, maxEdgePx }) =>
      editImage(uri, async (context, renderImage) => {
        context.crop(bounds).rotate(rotationDegrees);
        // Each platform rounds the size of a rotated image differently.
        const rotatedImage = await renderImage();
        const width = Math.min(size.width, rotatedImage.width);
        const height = Math.min(size.height, rotatedImage.height);
        const originX = Math.floor((rotatedImage.width - width) / 2);
        const originY = Math.floor((rotatedImage.height - height) / 2);

        context.crop({ originX, originY, width, height });
        limitSize(context, { width, height }, maxEdgePx);
        return (await renderImage()).saveAsync({ format: 'jpeg', compress: JPEG_QUALITY });
      }),
  };
}
