import {t} from '@i18n/i18n';
import escapeHtml from 'escape-html';
import type {LabeledValue, Table} from '../table';
import {
  joinHorizontally,
  joinVertically,
  layOutText,
  type Block,
} from './blocks';
import {layOutTable} from './layOutTable';
import {
  CONTENT_WIDTH_PX,
  DOCUMENT_TITLE_HEIGHT_PX,
  FIGURES_HEIGHT_PX,
  LINE_HEIGHT_PX,
  PAGE_CSS,
  SIGNATURES_HEIGHT_PX,
} from './pageStyle';
import {paginateContent} from './paginate';

/** Bold text is up to this much wider than `wrapText` estimates. */
const BOLD_WIDTH_RATIO = 1.1;

/** Every string is plain text. */
interface PdfDocument {
  /** Must fit one line; text that a user entered belongs in `fields`. */
  title: string;
  fields: LabeledValue[];
  /** Boxed headline numbers under the fields. */
  figures: LabeledValue[];
  tables: Table[];
  /** One signature and date line each, after the last table. */
  signerLabels: string[];
  /** Two lines on every page, beside the page number. */
  footerLines: [string, string];
}

function renderLabeledValue(label: string, valueHtml: string): string {
  return `<div><p class="label">${escapeHtml(label)}</p><p class="value">${valueHtml}</p></div>`;
}

function layOutFields(fields: readonly LabeledValue[]): Block {
  const widthPx = CONTENT_WIDTH_PX / fields.length / BOLD_WIDTH_RATIO;
  const {html, heightPx} = joinHorizontally(
    fields.map(({label, value}) => {
      const text = layOutText(value, widthPx);
      return {
        html: renderLabeledValue(label, text.html),
        heightPx: LINE_HEIGHT_PX + text.heightPx,
      };
    }),
  );
  return {html: `<div class="fields">${html}</div>`, heightPx};
}

function layOutTitleBlock({title, fields, figures}: PdfDocument): Block {
  const figuresHtml = figures
    .map(({label, value}) => renderLabeledValue(label, escapeHtml(value)))
    .join('');
  return joinVertically([
    {
      html: `<header><h1>${escapeHtml(title)}</h1><p>${t('common.appName')}</p></header>`,
      heightPx: DOCUMENT_TITLE_HEIGHT_PX,
    },
    layOutFields(fields),
    {
      html: `<div class="figures">${figuresHtml}</div>`,
      heightPx: FIGURES_HEIGHT_PX,
    },
  ]);
}

function layOutSignatures(signerLabels: readonly string[]): Block {
  const linesHtml = signerLabels
    .map(
      label =>
        `<p class="label signer">${escapeHtml(label)}</p><p class="label">${t('reports.columns.date')}</p>`,
    )
    .join('');
  return {
    html: `<div class="signatures">${linesHtml}</div>`,
    heightPx: SIGNATURES_HEIGHT_PX,
  };
}

/** Returns paginated US Letter HTML for `PdfRenderer`. iOS does not repeat table headers itself. */
export function renderPdfHtml(document: PdfDocument): string {
  const pages = paginateContent({
    leadingBlock: layOutTitleBlock(document),
    sections: document.tables.map(layOutTable),
    trailingBlock: layOutSignatures(document.signerLabels),
  });
  const footerHtml = escapeHtml(document.footerLines.join('\n'));
  const pagesHtml = pages.map((contentHtml, index) => {
    const pageLabel = t('reports.pdf.page', {
      pageNumber: index + 1,
      pageCount: pages.length,
    });
    return `<section class="page"><main>${contentHtml}</main><footer><p>${footerHtml}</p><p>${pageLabel}</p></footer></section>`;
  });
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${escapeHtml(document.title)}</title><style>${PAGE_CSS}</style></head>
<body>${pagesHtml.join('')}</body>
</html>`;
}
