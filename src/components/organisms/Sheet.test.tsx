import '@i18n/i18n';
import {render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {flushUpdates} from '../../../dev/testing/renderApp';
import {Sheet} from './Sheet';

function SiblingSheets({visibleTitle}) {
  return (
    <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
      {['Second', 'First'].map(title => (
        <Sheet
          key={title}
          title={title}
          isVisible={title === visibleTitle}
          onClose={jest.fn()}
        />
      ))}
    </SafeAreaInsetsContext>
  );
}

async function swapSheets() {
  render(<SiblingSheets visibleTitle="First" />);
  await flushUpdates();
  screen.rerender(<SiblingSheets visibleTitle="Second" />);
}

describe('Sheet', () => {
  it('stays unmounted while another sheet is closing', async () => {
    await swapSheets();

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('opens once the other sheet has closed', async () => {
    await swapSheets();

    await flushUpdates();

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
