import {buildMemoryServer} from '../testing/createTestNetwork';
import {runSchedule} from './runSchedule';

const server = buildMemoryServer();
const seeds = Array.from({length: 25}, (_, index) => index + 1);

it.each(seeds)(
  'converges with no lost edit, duplicate flight or false conflict for seed %i',
  async seed => {
    await expect(runSchedule(server, seed)).resolves.toBeUndefined();
  },
);
