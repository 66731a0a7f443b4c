import {printToFileAsync} from 'expo-print';

export const printing = {
  /**
   * Resolves to the URI of a PDF file in the cache. The page's lengths are whole
   * points. Only iOS applies `margin`; Android reads the `@page` rule of `html`.
   */
  async savePdf(html, {width, height, margin}) {
    const {uri} = await printToFileAsync({
      html,
      width,
      height,
      margins: {top: margin, right: margin, bottom: margin, left: margin},
      // Otherwise Android's WebView follows the system's text size.
      textZoom: 100,
    });
    return uri;
  },
};
