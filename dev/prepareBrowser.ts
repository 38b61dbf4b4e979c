import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** Unlike a phone, a browser scrolls hidden overflow to reach a field that a rising sheet focuses. */
const SHEET_CSS = 'div:has([role="dialog"]) { overflow: clip !important; }';

/** Has to finish before any module imports Skia. */
export async function prepareBrowser(): Promise<void> {
  document.head.append(Object.assign(document.createElement('style'), { textContent: SHEET_CSS }));
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
}
