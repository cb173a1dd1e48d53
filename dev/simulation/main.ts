import {z} from 'zod';
import {buildMemoryServer} from '../testing/createTestNetwork';
import {runSchedule} from './runSchedule';

const USAGE = 'Usage: npm run simulate -- [scheduleCount] [firstSeed]';
const positiveIntegerSchema = z.coerce.number().int().positive();

async function runSchedules(scheduleCount = 100, firstSeed = 1): Promise<void> {
  const server = buildMemoryServer();
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed++) {
    try {
      await runSchedule(server, seed);
    } catch (error) {
      failureCount++;
      console.error(`Seed ${seed} failed: ${error}`);
    }
  }
  console.log(
    `${scheduleCount - failureCount} of ${scheduleCount} schedules passed`,
  );
  process.exitCode = failureCount > 0 ? 1 : 0;
}

const {data} = z
  .array(positiveIntegerSchema)
  .max(2)
  .safeParse(process.argv.slice(2));
if (data) {
  void runSchedules(data[0], data[1]);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
