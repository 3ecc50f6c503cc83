import { test } from 'vitest';
import { press, see } from '../support/actions';
import { openSite } from '../support/browser';

test('the API reference lists the routes and tries one, with no request to another host', async () => {
  const page = await (await openSite()).visit(undefined, '/api/reference', { size: 'desktop' });
  await press(page, 'server', 'link');
  await page.getByText('Whether the server and its database answer').click();
  await press(page, 'Try it out');
  await press(page, 'Execute');
  await see(page, 'cache-control: no-store');
});
