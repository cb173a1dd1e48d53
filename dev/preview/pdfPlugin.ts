import {chromium} from '@playwright/test';
import {text as readText} from 'node:stream/consumers';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
import {findChromium} from '../findChromium';

async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({format: 'Letter', printBackground: true});
  } finally {
    await browser.close();
  }
}

function addPdfRoute({middlewares}: ViteDevServer | PreviewServer) {
  middlewares.use('/pdf', (request, response, next) => {
    readText(request)
      .then(printPdf)
      .then(
        pdf => response.setHeader('Content-Type', 'application/pdf').end(pdf),
        next,
      );
  });
}

/** Serves `POST /pdf`, which prints HTML with Chromium in place of the phone's PDF renderer. */
export function createPdfPlugin(): Plugin {
  return {
    name: 'pdf',
    configureServer: addPdfRoute,
    configurePreviewServer: addPdfRoute,
  };
}
