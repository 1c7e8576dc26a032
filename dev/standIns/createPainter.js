// A browser cannot capture an element, so this draws the three things that an export consists of:
// background colors, images and single lines of text.

async function loadBitmap(url) {
  // An <img> from the API's origin would taint the canvas. Its cached response has no CORS header.
  const response = await fetch(url, { cache: 'no-store' });
  return createImageBitmap(await response.blob());
}

function paintBackground(context, style, { x, y, width, height }) {
  context.fillStyle = style.backgroundColor;
  context.beginPath();
  context.roundRect(x, y, width, height, parseFloat(style.borderTopLeftRadius));
  context.fill();
  if (style.overflow === 'hidden') context.clip();
}

/** react-native-web shows an image as the background of the element before a hidden <img>. */
function paintImage(context, image, bitmap) {
  const { x, y, width, height } = image.getBoundingClientRect();
  const isContained = getComputedStyle(image.previousElementSibling).backgroundSize === 'contain';
  const scale = (isContained ? Math.min : Math.max)(width / bitmap.width, height / bitmap.height);
  const [drawnWidth, drawnHeight] = [bitmap.width * scale, bitmap.height * scale];
  const [left, top] = [x + (width - drawnWidth) / 2, y + (height - drawnHeight) / 2];
  context.drawImage(bitmap, left, top, drawnWidth, drawnHeight);
}

function paintText(context, style, text, { x, y, width, height }) {
  context.font = `${style.fontSize} ${style.fontFamily}`;
  context.fillStyle = style.color;
  context.textBaseline = 'middle';
  context.fillText(text, x, y + height / 2, width);
}

function paintElement(context, element, bitmapsByUrl) {
  if (element instanceof HTMLImageElement) {
    if (bitmapsByUrl.has(element.src)) paintImage(context, element, bitmapsByUrl.get(element.src));
    return;
  }
  const style = getComputedStyle(element);
  if (style.opacity === '0') return;

  const box = element.getBoundingClientRect();
  context.save();
  context.globalAlpha *= Number(style.opacity);
  paintBackground(context, style, box);
  if (element.firstChild instanceof Text) paintText(context, style, element.textContent, box);
  for (const child of element.children) paintElement(context, child, bitmapsByUrl);
  context.restore();
}

/** Resolves to a canvas of `size`, and `paintFrame`, which draws `root` on it as it is then. */
export async function createPainter(root, size) {
  const urls = [...root.querySelectorAll('img')].map(({ src }) => src);
  const bitmaps = await Promise.all(urls.map(loadBitmap));
  const bitmapsByUrl = new Map(urls.map((url, index) => [url, bitmaps[index]]));
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { alpha: false });

  function paintFrame() {
    const { x, y, width, height } = root.getBoundingClientRect();
    context.resetTransform();
    context.scale(size.width / width, size.height / height);
    context.translate(-x, -y);
    paintElement(context, root, bitmapsByUrl);
  }

  return { canvas, paintFrame };
}
