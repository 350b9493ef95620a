import { clampNumber } from '../geometry';

/**
 * A fixed, upright frame over a photo that moves behind it.
 * @typedef {object} Crop
 * @property {number} aspectRatio The frame's width divided by its height.
 * @property {number} rotationDegrees The photo's clockwise rotation.
 * @property {number} zoom 1 for the largest frame that fits in the photo.
 * @property {number} centerX The frame's center relative to the photo's, in pixels of the unrotated photo.
 * @property {number} centerY
 */

// Each function is a worklet, and so must be declared before the worklets that call it.

export const MAX_ZOOM = 6;

/** Rotation blends the photo's edge with the void around it, so a tilted crop stays this far inside. */
const TILTED_MARGIN_PX = 2;

function rotateVector({ x, y }, degrees) {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  return { x: x * Math.cos(radians) - y * Math.sin(radians), y: x * Math.sin(radians) + y * Math.cos(radians) };
}

function getRotatedBoundsSize({ width, height }, degrees) {
  'worklet';
  const { x, y } = rotateVector({ x: 1, y: 0 }, degrees);
  return { width: width * Math.abs(x) + height * Math.abs(y), height: width * Math.abs(y) + height * Math.abs(x) };
}

/** Returns the largest size with `aspectRatio` that fits in `container`. */
export function fitAspectRatio(container, aspectRatio) {
  'worklet';
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns the size of the frame in the photo's pixels. */
export function getCropSize(photo, { aspectRatio, rotationDegrees, zoom }) {
  'worklet';
  const unitBounds = getRotatedBoundsSize({ width: aspectRatio, height: 1 }, rotationDegrees);
  const height = Math.min(photo.width / unitBounds.width, photo.height / unitBounds.height) / zoom;
  return { width: height * aspectRatio, height };
}

/** Returns the nearest `Crop` whose frame lies inside the photo. */
export function clampCrop(photo, crop) {
  'worklet';
  const zoom = clampNumber(crop.zoom, 1, MAX_ZOOM);
  const bounds = getRotatedBoundsSize(getCropSize(photo, { ...crop, zoom }), crop.rotationDegrees);
  const maxX = Math.max(0, (photo.width - bounds.width) / 2);
  const maxY = Math.max(0, (photo.height - bounds.height) / 2);
  return {
    ...crop,
    zoom,
    centerX: clampNumber(crop.centerX, -maxX, maxX),
    centerY: clampNumber(crop.centerY, -maxY, maxY),
  };
}

/** Moves the photo on screen by `offset`, which is `{x, y}` in frame widths. */
export function panCrop(photo, crop, offset) {
  'worklet';
  const { width } = getCropSize(photo, crop);
  const { x, y } = rotateVector(offset, -crop.rotationDegrees);
  return clampCrop(photo, { ...crop, centerX: crop.centerX - x * width, centerY: crop.centerY - y * width });
}

/** Multiplies the zoom by `factor` around `focus`, which is `{x, y}` in frame widths from the frame's center. */
export function zoomCrop(photo, crop, factor, focus) {
  'worklet';
  const zoom = clampNumber(crop.zoom * factor, 1, MAX_ZOOM);
  const shift = 1 - zoom / crop.zoom;
  return panCrop(photo, { ...crop, zoom }, { x: focus.x * shift, y: focus.y * shift });
}

/** Converts a `Crop` to the whole-pixel `{bounds, rotationDegrees, size}` that the photo editor cuts out. */
export function getCropRegion(photo, crop) {
  const { centerX, centerY, rotationDegrees } = clampCrop(photo, crop);
  const size = getCropSize(photo, crop);
  const boundsSize = getRotatedBoundsSize(size, rotationDegrees);
  const toPixels = (length) => Math.max(1, Math.round(length));
  const width = toPixels(boundsSize.width);
  const height = toPixels(boundsSize.height);
  const getOrigin = (center, slack) => clampNumber(Math.round(center + slack / 2), 0, slack);
  const margin = rotationDegrees % 90 === 0 ? 0 : TILTED_MARGIN_PX;

  return {
    bounds: {
      originX: getOrigin(centerX, photo.width - width),
      originY: getOrigin(centerY, photo.height - height),
      width,
      height,
    },
    rotationDegrees: rotationDegrees % 360,
    size: { width: toPixels(size.width - 2 * margin), height: toPixels(size.height - 2 * margin) },
  };
}
