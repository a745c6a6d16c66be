import { billing } from './billing';

test('everyone holds the whole app, before and after a purchase or a restore', async () => {
  expect([await billing.getEntitlements(), await billing.purchase('any'), await billing.restore()]).toEqual([
    ['full'],
    ['full'],
    ['full'],
  ]);
});
