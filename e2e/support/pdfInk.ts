import type {FrameLocator, Page} from '@playwright/test';

/** The share of the first page's pixels that pdf.js has drawn dark. */
export const inkOnFirstPage = (viewer: Page | FrameLocator) =>
  viewer
    .locator('.page canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => {
      const {width, height} = canvas;
      const pixels = canvas.getContext('2d')?.getImageData(0, 0, width, height);
      const dark = pixels?.data.filter(
        (red, index, data) => index % 4 === 0 && red < 128 && data[index + 3],
      );
      return (dark?.length ?? 0) / (width * height);
    });
