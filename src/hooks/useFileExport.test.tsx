import {PdfTimeoutError} from '@services/PdfTimeoutError';
import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../../dev/testing/builders';
import {renderApp} from '../../dev/testing/renderApp';
import {openTab, pressButtons} from '../../dev/testing/screenActions';

it('suggests a shorter date range when the PDF times out', async () => {
  const {services} = await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe()],
    flights: [buildFlight()],
  });
  jest
    .spyOn(services.pdfRenderer, 'renderPdf')
    .mockRejectedValue(new PdfTimeoutError());
  await openTab('Reports');

  await pressButtons('Export', 'Export PDF');

  expect(screen.getByText(/Choose a shorter date range/)).toBeOnTheScreen();
});
