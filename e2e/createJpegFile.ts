import type { Page } from '@playwright/test';

/** Draws a green gradient in the browser, and returns it in the form that `chooseFiles` takes. */
export async function createJpegFile(page: Page, size = { width: 600, height: 800 }) {
  const dataUri = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    const gradient = context.createLinearGradient(0, 0, width, height);
    gradient.addColorStop(0, 'palegreen');
    gradient.addColorStop(1, 'seagreen');
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL('image/jpeg');
  }, size);
  const buffer = Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
  return { name: 'cutting.jpg', mimeType: 'image/jpeg', buffer };
}
