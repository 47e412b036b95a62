function drawHouse({ width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  context.scale(width / 40, height / 30);
  const shapes = [
    ['#9CCBF0', 'M0 0H40V30H0Z'],
    ['#FFE08A', 'M36 5a3 3 0 1 0 0 .01Z'],
    ['#7FA65A', 'M0 20Q12 16 22 19T40 18V30H0Z'],
    ['#EBD9BC', 'M9 13H25V24H9Z'],
    ['#A4503A', 'M7 13L17 6L27 13Z'],
    ['#31618F', 'M12 17H16V24H12ZM19 16H23V19H19Z'],
    ['#27313B', 'M28 17Q31 15 34 17V24H28Z'],
  ];
  for (const [color, outline] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(outline));
  }
  return canvas.toDataURL('image/png').split(',')[1];
}

/** Returns a drawn photo, in the form that Playwright's `setFiles` takes. */
export async function createSamplePhoto(page, { width, height }) {
  const base64 = await page.evaluate(drawHouse, { width, height });
  return {
    name: 'house.png',
    mimeType: 'image/png',
    buffer: Buffer.from(base64, 'base64'),
  };
}
