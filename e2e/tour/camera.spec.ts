import {tour} from './tour';

tour('camera', async ({app, t, see}) => {
  await app.open([]);
  await app.tap(t.add.title);
  await app.tap(t.add.camera);
  await see('camera', t.camera.aim);
});
