import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./test";

const SIZES = { small: [360, 640], phone: [390, 844], tablet: [820, 1180] };

/**
 * Declares a test for each theme and size. Its `inspect(page, name)` runs axe, checks that nothing
 * overflows or is too small to tap, and leaves a picture in test-results/screens.
 */
export function inEveryLook(declare) {
  for (const colorScheme of ["light", "dark"]) {
    for (const [size, [width, height]] of Object.entries(SIZES)) {
      test.describe(`${colorScheme}, ${size}`, () => {
        test.use({ colorScheme, viewport: { width, height } });
        test.slow();
        declare(async (page, name) => {
          await expect(page.getByRole("progressbar", { name: "Loading" })).toBeHidden();
          await page.screenshot({
            path: `test-results/screens/${size}-${colorScheme}/${name}.png`,
          });
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          expect
            .soft(
              violations.flatMap(({ id, nodes }) =>
                nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
              ),
              name,
            )
            .toEqual([]);
          expect.soft(await page.evaluate(misfits), name).toEqual([]);
        });
      });
    }
  }
}

function misfits() {
  const scrollsSideways = (node) =>
    !!node && (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll("button, input, [role=radio], [role=checkbox], [dir=auto]")]
    .filter((node) => {
      const { left, right, width, height } = node.getBoundingClientRect();
      const outside = (left < 0 || right > innerWidth) && !scrollsSideways(node);
      const isTarget = node.matches("button, input, [role=radio], [role=checkbox]");
      const isVacantSeat = node.matches("[aria-label$=', vacant']:disabled");
      const tiny = isTarget && !isVacantSeat && Math.min(width, height) < 43.9;
      return width > 0 && (outside || tiny);
    })
    .map((node) => node.ariaLabel ?? node.textContent);
}
