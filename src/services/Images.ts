import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ImageFile extends PixelSize {
  path: string;
}

interface ResizeOptions {
  maxEdgePixels: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

export interface Images {
  /**
   * Writes an upright JPEG without metadata to the cache directory. Never enlarges the image, and
   * rejects when it cannot be decoded.
   */
  resizeImage: (sourcePath: string, options: ResizeOptions) => Promise<ImageFile>;
  /** Renders a mounted view to a new PNG file. The view needs `collapsable={false}`. */
  captureView: (view: View, size: PixelSize, outputPath: string) => Promise<void>;
  /** Empties the memory and disk caches of the image component. */
  clearCaches: () => Promise<void>;
}
