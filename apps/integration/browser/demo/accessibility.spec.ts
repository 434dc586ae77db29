import axe from 'axe-core'
import { expect, test } from '../support/fixtures'
import { tourScreens } from '../support/screenTour'

async function findSeriousViolations() {
  const scope = document.querySelector('[aria-modal="true"]') ?? 'main'
  const { violations } = await window.axe.run(scope, { resultTypes: ['violations'] })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(-120)} ${nodes[0].failureSummary}`)
}

function findSmallTargets() {
  const controls = document.querySelectorAll(
    'main :is(button, select, input:not([role="switch"]), [role="tab"], [role="radio"], [role="checkbox"])',
  )
  return [...controls]
    .filter(
      (control) =>
        control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel)
}

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
]) {
  test.describe(`in ${colorScheme} at ${width} pt`, () => {
    test.use({ colorScheme, viewport: { width, height: 844 } })
    test('every screen and sheet passes axe and has 44 pt targets', async ({ app, page }) => {
      test.slow()
      await page.addScriptTag({ content: axe.source })
      await tourScreens(app, async (name) => {
        expect.soft(await page.evaluate(findSeriousViolations), name).toEqual([])
        expect.soft(await page.evaluate(findSmallTargets), name).toEqual([])
      })
    })
  })
}
