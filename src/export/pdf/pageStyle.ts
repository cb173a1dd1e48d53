/** 8.5 in. WebKit lays a Letter page out 765 px wide, and scales wider content down to fit. */
const PAGE_WIDTH_PX = 816;
/** Under WebKit's unscaled 990 px and Chromium's 1,056 px, so no page overflows into a blank one. */
const PAGE_HEIGHT_PX = 988;
const MARGIN_TOP_PX = 56;
const MARGIN_SIDE_PX = 44;
const FOOTER_HEIGHT_PX = 44;

export const CONTENT_WIDTH_PX = PAGE_WIDTH_PX - 2 * MARGIN_SIDE_PX;
export const CONTENT_HEIGHT_PX =
  PAGE_HEIGHT_PX - MARGIN_TOP_PX - FOOTER_HEIGHT_PX;

export const FONT_SIZE_PX = 11;
export const LINE_HEIGHT_PX = 14;
/** A row's vertical padding and bottom border. */
export const ROW_SPACING_PX = 7;
export const TABLE_TITLE_HEIGHT_PX = 40;
export const DOCUMENT_TITLE_HEIGHT_PX = 48;
export const FIGURES_HEIGHT_PX = 66;
export const SIGNATURES_HEIGHT_PX = 76;

// iOS omits backgrounds when it prints, so structure is drawn with borders and font weight only.
export const PAGE_CSS = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { color: #000; font: ${FONT_SIZE_PX}px/${LINE_HEIGHT_PX}px Helvetica, Roboto, Arial, sans-serif; font-variant-ligatures: none; -webkit-text-size-adjust: none; }
.page { width: ${PAGE_WIDTH_PX}px; padding: ${MARGIN_TOP_PX}px ${MARGIN_SIDE_PX}px 0; }
.page + .page { page-break-before: always; }
main { min-height: ${CONTENT_HEIGHT_PX}px; }
p, th, td { white-space: pre; }
footer { display: flex; justify-content: space-between; height: ${FOOTER_HEIGHT_PX - 10}px; margin-top: 10px; padding-top: 5px; border-top: 1px solid #000; font-size: 10px; }
header { display: flex; justify-content: space-between; align-items: baseline; height: ${DOCUMENT_TITLE_HEIGHT_PX - 10}px; margin-bottom: 10px; border-bottom: 3px solid #000; font-weight: bold; }
h1 { font-size: 24px; line-height: 30px; }
h2 { height: ${TABLE_TITLE_HEIGHT_PX}px; padding-top: 22px; font-size: 14px; line-height: 16px; }
.label { color: #333; font-size: 9px; letter-spacing: 0.6px; text-transform: uppercase; }
.fields, .figures, .signatures { display: flex; }
.fields > div, .figures > div { flex: 1; }
.value { font-weight: bold; }
.figures { height: ${FIGURES_HEIGHT_PX}px; padding-top: 14px; text-align: center; }
.figures > div { padding-top: 7px; border: 1px solid #000; }
.figures > div + div { border-left: 0; }
.figures .value { font-size: 17px; line-height: 22px; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 3px 0; border-bottom: 1px solid #bbb; text-align: left; vertical-align: top; }
th, .total td, .before-total td { border-bottom-color: #000; }
.total { font-weight: bold; }
.numeric { text-align: right; }
.has-detail td { padding-bottom: 0; border-bottom: 0; }
.detail td { padding-top: 0; }
.note { color: #333; font-style: italic; }
.signatures { align-items: flex-end; height: ${SIGNATURES_HEIGHT_PX}px; }
.signatures p { flex: 1; padding-top: 3px; border-top: 1px solid #000; }
.signatures p + p { margin-left: 16px; }
.signatures .signer { flex: 3; }
`;
