import {screen} from '@testing-library/react-native';
import version1 from '../../../core/src/backup/fixtures/version1.json';
import {buildPickedFile} from '../../../dev/testing/createTestDevice';
import {pauseNextTask} from '../../../dev/testing/pauseNextTask';
import {renderApp} from '../../../dev/testing/renderApp';
import {pressButtons} from '../../../dev/testing/screenActions';

it.each(['Use offline', 'Sign in / create account'])(
  'disables %s during a restore',
  async name => {
    const {files} = await renderApp();
    files.pickedFile = buildPickedFile('backup.json', JSON.stringify(version1));
    pauseNextTask();

    await pressButtons('Restore a backup');

    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);
