import { expect } from '@playwright/test';

// Matches src/features/tracing/components/CanvasToolbar.jsx.
const TOOLBAR_HEIGHT = 60;

/** Taps and drags on the tracing canvas at zoom 1, in pixels of `photo` (a media object). */
export class TraceCanvasDriver {
  constructor(page, photo) {
    this.page = page;
    this.photo = photo;
    this.canvas = page.getByRole('img', { name: 'House photo' });
  }

  async convertToPagePoint([x, y]) {
    await expect(this.canvas).toHaveAttribute('aria-busy', 'false');
    // A closing sheet still takes touches.
    await this.canvas.hover();
    const box = await this.canvas.boundingBox();
    const { width, height } = this.photo;
    const areaHeight = box.height - TOOLBAR_HEIGHT;
    const scale = Math.min(box.width / width, areaHeight / height);
    return [
      box.x + box.width / 2 + (x - width / 2) * scale,
      box.y + areaHeight / 2 + (y - height / 2) * scale,
    ];
  }

  async tapPoints(...points) {
    for (const point of points) {
      await this.page.mouse.click(...(await this.convertToPagePoint(point)));
    }
  }

  async dragPoint(start, end) {
    const pageEnd = await this.convertToPagePoint(end);
    await this.page.mouse.move(...(await this.convertToPagePoint(start)));
    await this.page.mouse.down();
    await this.page.mouse.move(...pageEnd, { steps: 8 });
    await this.page.mouse.up();
  }
}
