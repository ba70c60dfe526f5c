import { expect, it } from 'vitest';
import { createTestDependencies, TEST_CREDENTIALS } from '../../test/testDependencies';
import { createAppStores } from './appStores';

it('hides the toast of a user who signs out', async () => {
  const { auth, toast } = createAppStores(createTestDependencies());
  await auth.getState().startSession(TEST_CREDENTIALS);
  toast.getState().showToast({ message: '“house” deleted' });

  await auth.getState().endSession();

  expect(toast.getState().toast).toBeNull();
});
