import { readFile } from 'node:fs/promises';
import path from 'node:path';

const MAX_ROW_WIDTH_PX = 2100;
const GAP_PX = 20;

const SHEET_HTML = `
  <body style="margin: 0">
    <main style="display: inline-flex; align-items: start; gap: ${GAP_PX}px;
      padding: ${GAP_PX}px; background: #D8DCE4; font: 14px sans-serif"></main>
  </body>`;

function showFigures(figures) {
  const elements = figures.map(({ source, caption, width }) => {
    const figure = document.createElement('figure');
    figure.style = `margin: 0; width: ${width}px; text-align: center`;
    const image = Object.assign(new Image(width), { src: source });
    image.style = 'display: block; margin-bottom: 8px; border-radius: 24px';
    figure.append(image, caption);
    return figure;
  });
  document.querySelector('main').replaceChildren(...elements);
  return Promise.all([...document.images].map(image => image.decode()));
}

function groupIntoRows(shots) {
  const rows = [];
  let rowWidthPx = Infinity;
  for (const shot of shots) {
    if (rowWidthPx + shot.width > MAX_ROW_WIDTH_PX) {
      rows.push([]);
      rowWidthPx = 0;
    }
    rows.at(-1).push(shot);
    rowWidthPx += shot.width + GAP_PX;
  }
  return rows;
}

async function readFigure({ filePath, name, variantName, width }) {
  return {
    source: `data:image/png;base64,${await readFile(filePath, 'base64')}`,
    caption: `${name} (${variantName})`,
    width,
  };
}

/** Writes `shots` side by side, one row an image. Returns the files' paths. */
export async function writeContactSheets(browser, shots, outputDirectory) {
  const page = await browser.newPage({
    viewport: { width: MAX_ROW_WIDTH_PX + 2 * GAP_PX, height: 1800 },
  });
  await page.setContent(SHEET_HTML);
  const filePaths = [];
  for (const row of groupIntoRows(shots)) {
    const fileName = `${row[0].name}.${row[0].variantName}.png`;
    const filePath = path.join(outputDirectory, 'sheets', fileName);
    await page.evaluate(showFigures, await Promise.all(row.map(readFigure)));
    await page.locator('main').screenshot({ path: filePath });
    filePaths.push(filePath);
  }
  await page.close();
  return filePaths;
}
