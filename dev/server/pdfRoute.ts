/** POST a complete HTML document here to receive it as a PDF. */
export const PDF_ROUTE = '/preview/pdf';
