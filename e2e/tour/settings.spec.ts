import {tour} from './tour';

tour('settings', async ({app, t, visit}) => {
  await app.open([]);
  await visit('settings', t.tabs.Settings, 'tab');
  await visit('delete all', t.erase.title);
  await visit('about', t.common.cancel);
});
