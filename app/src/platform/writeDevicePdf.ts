import { PAGE_MARGIN_POINTS } from '@hockey/core/reports/renderReportHtml';
import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import { getCountry } from 'react-native-localize';
import { prepareCachePath } from './deviceCacheFiles';

/** In points. */
const PAGE_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const LETTER_COUNTRIES = ['US', 'CA', 'MX'];

export async function writeDevicePdf(fileName: string, html: string): Promise<string> {
  const { filePath } = await generatePDF({
    html,
    ...PAGE_SIZES[LETTER_COUNTRIES.includes(getCountry()) ? 'letter' : 'a4'],
    // These three apply to iOS. Android follows the document's print stylesheet.
    padding: PAGE_MARGIN_POINTS,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  // Android appends random digits to a requested name, and iOS writes outside the cache directory.
  const path = await prepareCachePath(fileName);
  await FileSystem.mv(filePath, path);
  return path;
}
