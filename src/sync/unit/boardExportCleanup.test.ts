import {createTestNetwork} from '../../../dev/testing/createTestNetwork';
import {createUnitDevices} from '../../../dev/testing/createUnitDevices';

it('deletes temporary files when a commander signs out', async () => {
  createTestNetwork();
  const {owner} = await createUnitDevices();
  const deleteFiles = jest.spyOn(
    owner.services.fileWriter,
    'deleteTemporaryFiles',
  );

  await owner.session.signOut();

  expect(deleteFiles).toHaveBeenCalledTimes(1);
});
