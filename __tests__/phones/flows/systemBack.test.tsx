import { filesIn, isIos, resetPhone } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';

beforeEach(resetPhone);

const heading = (user, name) => user.screen.queryByRole('heading', { name });

(isIos ? it.skip : it)(
  'steps back through a scan and its dialogs on Android’s Back, and loses no page',
  async () => {
    const user = startAsUser();
    await user.tap('Scan', 'Take photo');
    await user.confirmCrop();
    await user.see('Enhance');
    for (const step of ['Crop', 'Camera', 'Leave without saving?']) {
      await user.systemBack();
      await user.see(step);
    }
    await user.tap('Cancel', 'Done', 'Next', 'Add page');
    await user.screen.findByTestId('camera');
    await user.systemBack();

    await user.tap('Delete page 1');
    await user.see('Delete page 1?');
    await user.systemBack();
    expect(heading(user, 'Delete page 1?')).toBeNull();
    await user.systemBack();
    await user.see('Leave without saving?');
    await user.systemBack();
    expect(heading(user, 'Leave without saving?')).toBeNull();
    expect(user.screen.getByTestId('page-1')).toBeOnTheScreen();

    await user.systemBack();
    await user.tap('Discard');
    await user.see('No documents yet');
    await user.waitFor(() => expect(filesIn('documents').filter((path) => /\.jpg$/.test(path))).toEqual([]));
  },
  400_000,
);
