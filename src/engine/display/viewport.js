import { clampNumber } from '../geometry';

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 8;

/**
 * @typedef {{x: number, y: number, scale: number}} Fit The center of the free area of the view, and the screen points
 * per page unit at which the page fits into it.
 * @typedef {{x: number, y: number, zoom: number}} Camera The page point shown at that center, and the zoom.
 * @typedef {{x: number, y: number, scale: number}} ViewTransform The view position of the page's origin, and the scale.
 */

/** @returns {Fit} */
export function calculateFit(page, viewSize, { top, right, bottom, left }) {
  const width = Math.max(1, viewSize.width - left - right);
  const height = Math.max(1, viewSize.height - top - bottom);
  return { x: left + width / 2, y: top + height / 2, scale: Math.min(width / page.width, height / page.height) };
}

/** @returns {Camera} The camera that shows the whole page. */
export function createFittedCamera(page) {
  return { x: page.width / 2, y: page.height / 2, zoom: 1 };
}

/** @returns {ViewTransform} */
export function getViewTransform(fit, camera) {
  'worklet';
  const scale = fit.scale * camera.zoom;
  return { x: fit.x - camera.x * scale, y: fit.y - camera.y * scale, scale };
}

/** Converts a point in the view to page units. */
export function convertToPagePoint(transform, viewPoint) {
  'worklet';
  return { x: (viewPoint.x - transform.x) / transform.scale, y: (viewPoint.y - transform.y) / transform.scale };
}

/**
 * Returns the camera after two fingers move from `previous` to `current`, each `{x, y, distance}`: their midpoint and
 * separation. The page point under the midpoint follows it. The camera stays on the page, which is thus never lost.
 */
export function applyPinch(pageSize, fit, camera, previous, current) {
  'worklet';
  const anchor = convertToPagePoint(getViewTransform(fit, camera), previous);
  const zoom = clampNumber((camera.zoom * current.distance) / previous.distance, MIN_ZOOM, MAX_ZOOM);
  const scale = fit.scale * zoom;
  return {
    x: clampNumber(anchor.x - (current.x - fit.x) / scale, 0, pageSize.width),
    y: clampNumber(anchor.y - (current.y - fit.y) / scale, 0, pageSize.height),
    zoom,
  };
}

/** Returns the visible part of the page, aligned to the screen's pixels: its bounds and its size in those pixels. */
export function getVisibleArea(page, viewSize, transform, pixelRatio) {
  const toPixels = (position, maximum) => Math.round(clampNumber(position, 0, maximum) * pixelRatio);
  const left = toPixels(transform.x, viewSize.width);
  const top = toPixels(transform.y, viewSize.height);
  const width = Math.max(1, toPixels(transform.x + page.width * transform.scale, viewSize.width) - left);
  const height = Math.max(1, toPixels(transform.y + page.height * transform.scale, viewSize.height) - top);
  const origin = convertToPagePoint(transform, { x: left / pixelRatio, y: top / pixelRatio });
  const pixelsPerUnit = transform.scale * pixelRatio;
  return { bounds: [origin.x, origin.y, width / pixelsPerUnit, height / pixelsPerUnit], size: { width, height } };
}
