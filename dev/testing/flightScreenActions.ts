export {enterText, pressLabels, readStoredFlights} from './screenActions';
