import {buildSampleLogbook} from '../dev/sample/buildSampleLogbook';
import {
  chooseFile,
  clickButtons,
  getButton,
  openTab,
  restartApp,
  saveSharedFile,
} from './support/deviceActions';
import {expect, test, TODAY} from './support/fixtures';

test('restores a backup on a fresh install only once', async ({openDevice}) => {
  const sourcePage = await openDevice({seed: buildSampleLogbook(TODAY)});
  await openTab(sourcePage, 'Settings');
  await clickButtons(sourcePage, /^Export all/, 'Save backup');
  const {fileName, content} = await saveSharedFile(sourcePage);

  const page = await openDevice({deviceState: {isAirplaneMode: true}});
  await chooseFile(getButton(page, 'Restore a backup'), fileName, content);
  await expect(page.getByRole('alert')).toContainText(
    'Backup restored. Added 300 flights',
  );

  await restartApp(page);
  await openTab(page, 'Settings');
  await getButton(page, /^Export all/).click();
  await chooseFile(getButton(page, 'Restore a backup'), fileName, content);
  await expect(
    page.getByText('This backup has nothing newer than this phone.'),
  ).toBeVisible();
});
