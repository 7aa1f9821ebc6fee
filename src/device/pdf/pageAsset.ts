import { Asset } from 'expo-asset';

/** The page that runs pdf.js. Installing the packages builds it, with scripts/pdfPage. */
export function pageAsset(): Asset {
  return Asset.fromModule(require('./page.html'));
}
