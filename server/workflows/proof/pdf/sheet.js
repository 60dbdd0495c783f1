// Lays out rows of cells down the pages. A cell is a function of its width, which gives
// `{height, draw(x, y)}`, so that a row is measured before it is placed. Sizes are in points.
import { createRequire } from 'node:module';
import { palette } from '@freight/domain/palette';
import { openSync } from 'fontkit';
import PDFDocument from 'pdfkit';

// Only a word with combining accents needs these, and they take half of a proof's time. Besides,
// `ccmp` builds ị from an i and a dot, after which every i would be copied out of the PDF as ị.
const UNSHAPED = { ccmp: false, mark: false, mkmk: false, kern: false, liga: false };

function open(file) {
  const font = openSync(createRequire(import.meta.url).resolve(file));
  const layOut = font.layout.bind(font);
  font.layout = (word) => layOut(word, /\p{M}/u.test(word) ? {} : { ...UNSHAPED });
  return font;
}

// Poppins lacks many Latin letters, so it sets only our own words.
const FONTS = {
  display: open('@fontsource/poppins/files/poppins-latin-600-normal.woff'),
  regular: open('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  strong: open('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
};

const STYLES = {
  title: { font: 'display', size: 19 },
  brand: { font: 'display', size: 12 },
  heading: { font: 'display', size: 8, colour: palette.link, characterSpacing: 0.4 },
  large: { font: 'strong', size: 12 },
  strong: { font: 'strong', size: 9 },
  body: { font: 'regular', size: 9 },
  note: { font: 'regular', size: 7.5, colour: palette.secondaryText },
};

const MARGINS = { top: 38, right: 44, bottom: 54, left: 44 };
const GUTTER = 20;

export function createSheet(options) {
  const doc = new PDFDocument({
    ...{ size: 'LETTER', margins: MARGINS, font: null, bufferPages: true },
    ...options,
  });
  const width = doc.page.width - MARGINS.left - MARGINS.right;
  let top = MARGINS.top;

  /** Chooses a style for what is written next, and gives its options for `doc.text`. */
  function setStyle(name, overrides) {
    const { font, size, colour = palette.text, ...rest } = { ...STYLES[name], ...overrides };
    doc.font(FONTS[font], size).fillColor(colour);
    return rest;
  }

  /** A cell of wrapped text, or nothing if there is none. Typed lines run on, to fit a page. */
  function text(style, words, overrides) {
    if (!words) return null;
    const line = words
      .normalize()
      .replace(/\s*\n\s*/g, ' / ')
      .replaceAll('\t', ' ');
    return (across) => ({
      height: doc.heightOfString(line, { ...setStyle(style, overrides), width: across }),
      draw: (x, y) =>
        doc.text(line, x, y, { ...setStyle(style, overrides), width: across, height: Infinity }),
    });
  }

  /** Places a cell across the page, on a new one if it does not fit. */
  function add(cell, gapAbove = 14) {
    if (!cell) return;
    const { height, draw } = cell(width);
    if (top > MARGINS.top) top += gapAbove;
    if (top + height > doc.page.maxY()) {
      doc.addPage();
      top = MARGINS.top;
    }
    draw(MARGINS.left, top);
    top += height;
  }

  /** Puts `cellOf(page, pages)` at the foot of every page. */
  function addFooters(cellOf) {
    const { count } = doc.bufferedPageRange();
    for (let index = 0; index < count; index += 1) {
      doc.switchToPage(index);
      cellOf(index + 1, count)(width).draw(MARGINS.left, doc.page.maxY() + 12);
    }
  }

  const rule = (across) => ({
    height: 1,
    draw: (x, y) => doc.rect(x, y, across, 0.6).fill(palette.cardBorder),
  });

  const tinted =
    (tint, cell, leastHeight = 0) =>
    (across) => {
      const inner = cell(across - 24);
      const height = Math.max(inner.height + 16, leastHeight);
      return {
        height,
        draw(x, y) {
          doc.roundedRect(x, y, across, height, 6).fill(tint);
          inner.draw(x + 12, y + (height - inner.height) / 2);
        },
      };
    };

  const section = (title, ...cells) =>
    stack([stack([text('heading', title.toUpperCase()), rule], 2), ...cells], 5);

  return { doc, setStyle, text, rule, tinted, section, add, addFooters };
}

/** Cells one under another. */
export const stack =
  (cells, gap = 0) =>
  (width) => {
    const parts = cells.filter(Boolean).map((cell) => cell(width));
    return {
      height: parts.reduce((sum, { height }) => sum + height + gap, -gap),
      draw(x, y) {
        for (const { height, draw } of parts) {
          draw(x, y);
          y += height + gap;
        }
      },
    };
  };

/** Cells side by side, as wide as their `shares`. An absent one leaves its column empty. */
export const columns =
  (cells, shares = cells.map(() => 1), gutter = GUTTER) =>
  (width) => {
    const unit = (width + gutter) / shares.reduce((sum, share) => sum + share);
    const parts = shares.map((share, at) => (cells[at] || null)?.(share * unit - gutter));
    return {
      height: Math.max(...parts.map((part) => part?.height ?? 0)),
      draw(x, y) {
        for (const [at, part] of parts.entries()) {
          part?.draw(x, y);
          x += shares[at] * unit;
        }
      },
    };
  };

/** The cells in rows of `count` equal columns. */
export function rowsOf(count, cells) {
  const present = cells.filter(Boolean);
  return Array.from({ length: Math.ceil(present.length / count) }, (_, row) =>
    columns(present.slice(row * count, (row + 1) * count), Array(count).fill(1)),
  );
}
