import { expect, test } from './app';
import { expectAccessible } from './axe';
import { tour } from './tour';

const SETTINGS = [
  { colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
];

/** The names of controls that are too small for a thumb, or reach outside the window's sides. */
const awkwardControls = (page) =>
  page
    .locator(
      'button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch], [role=link]',
    )
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height, right } = control.getBoundingClientRect();
          const row = control.parentElement.parentElement;
          const scrolls = getComputedStyle(row).overflowX === 'auto';
          return width < 43.5 || height < 43.5 || (right > innerWidth + 0.5 && !scrolls);
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );

for (const { colorScheme, viewport } of SETTINGS) {
  test.describe(`${colorScheme}, ${viewport.width} wide`, () => {
    test.use({ colorScheme, viewport });

    test('every screen passes axe and has controls that a thumb can reach', async ({
      app,
      page,
    }) => {
      await tour(app, (name) =>
        test.step(name, async () => {
          // A pressed button is dimmed for a moment, which would read as low contrast.
          await expect(() => expectAccessible(page)).toPass({ timeout: 10_000 });
          expect(await awkwardControls(page)).toEqual([]);
        }),
      );
    });
  });
}
