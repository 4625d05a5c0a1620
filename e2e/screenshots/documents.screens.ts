import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';

function pressInList(...controlNames: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    await app.navigate('Documents');
    for (const name of controlNames) {
      await app.press(name);
    }
  };
}

const chooseInstitution = pressInList('Add document', 'The institution');

captureScenes('documents', [
  { name: 'list', open: pressInList() },
  { name: 'viewer', open: pressInList(/^National ID/) },
  { name: 'actions', isStatic: true, open: pressInList(/^Actions for/) },
  { name: 'rename', isStatic: true, open: pressInList(/^Actions for/, 'Rename') },
  { name: 'remove', isStatic: true, open: pressInList(/^Actions for/, 'Remove') },
  { name: 'owner', isStatic: true, open: pressInList('Add document') },
  { name: 'client-picker', isStatic: true, open: pressInList('Add document', 'A client') },
  { name: 'source', isStatic: true, open: chooseInstitution },
  {
    name: 'upload',
    isStatic: true,
    open: async app => {
      await chooseInstitution(app);
      await app.pickFile(/^Choose a file/, 'e2e/files/agreement.pdf');
    },
  },
]);
