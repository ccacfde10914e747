/** The PDF, encryption and HTML code is large, so it loads on first use and no screen waits for it. */
export const loadPdfAndHtml = () => import('./pdfAndHtml');
