export {buildFlightCsvRows} from './csv/flightCsv';
export {formatCsv} from './csv/formatCsv';
