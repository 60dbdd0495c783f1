import { whereabouts } from '@freight/domain/atlas/nearest';
import { palette } from '@freight/domain/palette';
import { wasTakenElsewhere } from '@freight/domain/tripFlow';
import { withoutNotes } from '../../../subjects/media/jpeg.js';
import { rowsOf, stack } from './sheet.js';

const HEIGHTS = { signature: 62, photo: 189, paper: 620 };

const isDocument = ({ kind }) => kind === 'delivery_document';
const isSignature = (photo) => isDocument(photo) && photo.source === 'signature';

function picture({ sheet, t }, { jpeg }, height, ground = palette.tonal) {
  if (!jpeg) return sheet.tinted(palette.tonal, sheet.text('note', t('lost')));
  const { doc } = sheet;
  const bytes = Buffer.from(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  // A PDF holds the JPEG byte for byte, and of its notes only the way up may go with it.
  const { orientation } = doc.openImage(bytes);
  const image = Object.assign(doc.openImage(withoutNotes(bytes)), { orientation });
  return (width) => ({
    height,
    draw(x, y) {
      doc.save().roundedRect(x, y, width, height, 6).clip();
      doc.rect(x, y, width, height).fill(ground);
      doc.image(image, x, y, { fit: [width, height], align: 'center', valign: 'center' });
      doc.restore();
    },
  });
}

function provenance({ sheet, t, format, timeOf }, photo) {
  const source = photo.source ? format.label('photoSource', photo.source) : t('noSource');
  const time = t(wasTakenElsewhere(photo) ? 'added' : 'taken', { time: timeOf(photo) });
  const isPlaced = photo.lat != null && photo.lng != null;
  const place = isPlaced && `${format.whereabouts(whereabouts(photo))} (${format.point(photo)})`;
  return stack([`${source} · ${time}`, place].map((line) => sheet.text('note', line)));
}

/** A cell for each signature that was made on the screen. */
export function signatures(page) {
  const { sheet, t, format, timeOf, pictures } = page;
  const centred = { align: 'center' };
  return pictures.filter(isSignature).map((photo) => {
    const how = `${format.label('photoSource', 'signature')} · ${timeOf(photo)}`;
    const caption = [photo.receiverName ?? t('signature'), how].map((line) =>
      sheet.text('note', line, centred),
    );
    return stack(
      [picture(page, photo, HEIGHTS.signature, palette.card), sheet.rule, stack(caption)],
      2,
    );
  });
}

/** Photos go two to a row. A paper gets a page, so that it can be read. */
export function addPhotos(page) {
  const { sheet, t, format, pictures } = page;
  const nameOf = ({ kind }) => format.label('photoKind', kind);
  const captioned = (photo) => {
    const caption = stack([sheet.text('strong', nameOf(photo)), provenance(page, photo)]);
    return stack([picture(page, photo, HEIGHTS.photo), caption], 4);
  };

  const [first, ...others] = rowsOf(2, pictures.filter((one) => !isDocument(one)).map(captioned));
  for (const row of [first && sheet.section(t('photos'), first), ...others]) sheet.add(row);
  for (const paper of pictures.filter((one) => isDocument(one) && !isSignature(one))) {
    const drawn = picture(page, paper, HEIGHTS.paper);
    sheet.add(sheet.section(nameOf(paper), drawn, provenance(page, paper)));
  }
}
