import { test as base, expect } from '@playwright/test';
import { serve } from '../support/serve';
import { drive } from './driver';

export { expect };

/** `app` is a fresh install of the exported build, which may neither throw nor leave its origin. */
export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await serve(process.env.WEB_BUILD ?? 'dist');
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, context, site }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    context.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(site.url) && !url.startsWith('data:')) faults.push(`Requested ${url}`);
    });
    await page.goto(site.url);
    await provide(drive(page));
    expect(faults).toEqual([]);
  },
});
