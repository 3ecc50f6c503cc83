/** Controls that the Tab key would pass over. */
export const unreachableControls = (page) =>
  page
    .locator(':is([role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]):visible')
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.tabIndex < 0 && control.ariaDisabled !== 'true' && !control.disabled)
        .map((control) => `keyboard: ${control.ariaLabel ?? control.textContent}`),
    );

/**
 * Doubles the size of the text and nothing else, as a phone's setting does, and gives the text that is then cut off
 * where no scrolling reaches it. The tab bar limits its own growth, and charts have a summary in words.
 */
export const textLostAtDoubleSize = (page) =>
  page.evaluate(async () => {
    const texts = [...document.querySelectorAll('#root [dir=auto], #root input, #root textarea')].filter(
      (text) => text.checkVisibility() && !text.closest('[role=navigation], [aria-hidden=true]'),
    );
    const sizes = texts.map((text) => ['fontSize', 'lineHeight'].map((name) => [name, getComputedStyle(text)[name]]));
    for (const [index, text] of texts.entries())
      for (const [name, size] of sizes[index]) text.style[name] = `${2 * Number.parseFloat(size)}px`;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));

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
    return texts
      .filter((text) => text.isConnected && text.textContent && axes.some((axis) => isCut(text, axis)))
      .slice(0, 2)
      .map((text) => `cut off at 200%: ${text.textContent.slice(0, 40)}`);
  });
