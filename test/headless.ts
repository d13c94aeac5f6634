import {startApp} from '../src/app/startApp';

/** Lets storage and the scheduler finish, and double-tap guards lapse. Needs Jest's fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(400);

/** The app without its screens, for simulations too long to play through them. */
export async function startHeadless(device) {
  const {store, stop} = startApp(device);
  await settle();
  return {...store, stop};
}
