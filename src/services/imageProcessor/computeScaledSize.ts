interface Size {
  width: number;
  height: number;
}

/** Fits `size` within `maxEdgePixels` on its long edge. It never enlarges. */
export function computeScaledSize({ width, height }: Size, maxEdgePixels: number): Size {
  const scale = Math.min(1, Math.floor(maxEdgePixels) / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
