import {tour} from './tour';

tour('storage', async ({app, t, visit, see}) => {
  await app.open([{id: 'damaged'}]);
  await see('repair notice', t.storage.repairedTitle);
  await app.open([], {stored: 'damaged'});
  await see('load failure', t.storage.failedTitle);
  await visit('continue question', t.storage.continueWithout);
});
