/** Controls that the Tab key would pass over. */
export const unreachableControls = (page) =>
  page
    .locator(':is([role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]):visible')
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.tabIndex < 0 && control.ariaDisabled !== 'true' && !control.disabled)
        .map((control) => `keyboard: ${control.ariaLabel ?? control.textContent}`),
    );

/** Another tab of the same browser, whose font size setting is 200%. */
export async function withLargeText(page) {
  const large = await page.context().newPage();
  const session = await page.context().newCDPSession(large);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  return large;
}

/** Text that is cut off where no scrolling reaches it, or so squeezed that a short word is split. */
export const brokenText = (page) =>
  page.evaluate(() => {
    function splitsWord({ firstChild: node }) {
      return [...(node?.data ?? '').matchAll(/(?<!\S)\w{2,9}(?!\S)/g)].some((word) => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      });
    }
    function isCut(text, [axis, start, end]) {
      const range = new Range();
      range.selectNodeContents(text);
      // A line that ends in an ellipsis is shortened on purpose.
      const shortened = getComputedStyle(text).textOverflow === 'ellipsis';
      const drawn = (shortened ? text : range).getBoundingClientRect();
      for (let frame = text.parentElement; frame; frame = frame.parentElement) {
        const [overflow, edges] = [getComputedStyle(frame)[axis], frame.getBoundingClientRect()];
        if (overflow === 'auto' || overflow === 'scroll') return edges[end] - edges[start] < 40;
        if (overflow === 'hidden' && (drawn[start] < edges[start] - 4 || drawn[end] > edges[end] + 4)) return true;
      }
      return false;
    }
    const axes = [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ];
    return [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.textContent && text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter((text) => splitsWord(text) || axes.some((axis) => isCut(text, axis)))
      .slice(0, 2)
      .map((text) => `broken text: ${text.textContent.slice(0, 40)}`);
  });
