import { captureScenes } from '../support/scenes';
import { openAndPress, openRoute } from '../support/steps';

function pressInList(...controlNames: (string | RegExp)[]) {
  return openAndPress(openRoute('Documents'), ...controlNames);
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
  { name: 'loan-picker', isStatic: true, open: pressInList('Add document', 'A loan') },
  { name: 'employee-picker', isStatic: true, open: pressInList('Add document', 'An employee') },
  { name: 'source', isStatic: true, open: chooseInstitution },
  {
    name: 'upload',
    isStatic: true,
    open: async (app, user) => {
      await chooseInstitution(app, user);
      await app.pickFile(/^Choose a file/, 'e2e/files/agreement.pdf');
    },
  },
]);
