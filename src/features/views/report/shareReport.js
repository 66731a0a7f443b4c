import {selectUnits} from '../../preferences';
import {consumeAsBase64, createDataUri, shareNamedFile} from '../../snapshots';
import {getPicturePath} from '../viewPictures';
import {renderReport} from './renderReport';

// A4 and US Letter, in points.
const PAGES_BY_UNITS = {
  mm: {width: 595, height: 842, margin: 42},
  in: {width: 612, height: 792, margin: 42},
};
// Of all pictures together. The print view decodes each, at 4 bytes a pixel, and
// Android's WebView loads at most 20 MiB of HTML, in base64.
const MAX_PIXEL_COUNT = 20_000_000;

/**
 * @typedef {object} Report
 * @property {string} title
 * @property {string[]} [headerLines] Beneath the title, in place of today's date.
 * @property {object[]} models As of selectModels.
 * @property {View[]} views
 * @property {{title, note, entries: {title, detail, text, entries}[]}[]} sections Lists
 *   of plain text that follow the views. `note` and each field of an entry are optional.
 */

/** Resolves to a data URI, because iOS's print view cannot read our files, or to null. */
async function readPicture(view, maxPixelCount, services) {
  const {files, images} = services;
  const path = getPicturePath(view.id);
  if (!(await files.hasFile(path))) {
    return null;
  }
  const {width, height} = view.sizePixels;
  const scale = Math.sqrt(maxPixelCount / (width * height));
  if (scale >= 1) {
    return createDataUri(await files.readBase64(path));
  }
  const scaledUri = await images.saveJpeg(await files.getUri(path), {
    width: Math.floor(width * scale),
    height: Math.floor(height * scale),
  });
  return createDataUri(await consumeAsBase64(scaledUri, services));
}

/** Prints a Report to a PDF on the phone, and opens the share sheet with it. */
export function shareReport(report) {
  return async (_dispatch, getState, services) => {
    const createdAt = Date.now();
    const units = selectUnits(getState());
    const page = PAGES_BY_UNITS[units];
    const maxPixelCount = MAX_PIXEL_COUNT / report.views.length;
    const views = [];
    // In series, so that one full-size bitmap is in memory at a time.
    for (const view of report.views) {
      const pictureUri = await readPicture(view, maxPixelCount, services);
      views.push({...view, pictureUri});
    }
    const pdfUri = await services.printing.savePdf(
      renderReport({...report, views}, {createdAt, units, page}),
      page,
    );
    await shareNamedFile(
      {
        title: report.title,
        createdAt,
        extension: 'pdf',
        writeFile: path => services.files.importFile(pdfUri, path),
      },
      services,
    );
  };
}
