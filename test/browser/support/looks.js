/** The label's font size, and how far its farthest corner is from the disc's centre, in radii. */
export const labelFit = (app) =>
  app.label.evaluate((label) => {
    const disc = label.parentElement.parentElement.getBoundingClientRect();
    const [x, y] = [disc.x + disc.width / 2, disc.y + disc.height / 2];
    const text = new Range();
    text.selectNodeContents(label);
    const corners = [...text.getClientRects()].map(({ left, right, top, bottom }) =>
      Math.hypot(Math.max(x - left, right - x), Math.max(y - top, bottom - y)),
    );
    return {
      reach: Math.max(...corners) / (disc.width / 2),
      size: parseFloat(getComputedStyle(label).fontSize),
    };
  });

/** For each column of an element's screenshot, the share of its height that is in the colour `hex`. */
export async function colourColumns(locator, hex) {
  const png = [...(await locator.screenshot())];
  return locator.page().evaluate(
    async ([bytes, rgb]) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(0, 0, image.width, image.height);
      const columns = Array(image.width).fill(0);
      for (let pixel = 0; 4 * pixel < data.length; pixel++) {
        const isMatch = rgb.every((value, channel) => Math.abs(data[4 * pixel + channel] - value) < 12);
        if (isMatch) columns[pixel % image.width] += 1 / image.height;
      }
      return columns;
    },
    [png, [...Buffer.from(hex.slice(1), 'hex')]],
  );
}
