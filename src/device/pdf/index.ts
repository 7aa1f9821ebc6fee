export { createWebViewPdf } from './webViewPdf';
