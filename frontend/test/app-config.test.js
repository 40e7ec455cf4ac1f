import { APP_ID } from '@rehab-sport/contract';
import config from '../app.config';

test('the app is built under the id that the server gives the push relay', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([APP_ID, APP_ID]);
});
