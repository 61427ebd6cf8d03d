const { AxeBuilder } = require('@axe-core/playwright');
const english = require('../../locales/en.json');

const RAW_KEY = new RegExp(`\\b(?:${Object.keys(english).join('|')})\\.[a-zA-Z_]{3,}|\\{\\{`, 'g');

// Runs in the browser. The map and horizontal scrollers hold content past the edge by design.
function findOverflowingTexts() {
    const isInHorizontalScroller = (element) =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
            isInHorizontalScroller(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .filter((element) => {
            const { left, right } = element.getBoundingClientRect();
            return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);
        })
        .filter((element) => !element.closest('[role="group"]:has(svg)'))
        .map((element) => element.textContent);
}

/** Returns a description of each overflow, raw locale key and serious axe finding on `page`. */
async function listPageDefects(page) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    const pageText = await page.locator('body').innerText();
    return [
        ...(await page.evaluate(findOverflowingTexts)).map((text) => `overflow: ${text}`),
        ...(pageText.match(RAW_KEY) ?? []).map((key) => `raw key: ${key}`),
        ...violations
            .filter(({ impact }) => ['serious', 'critical'].includes(impact))
            .map(
                ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`,
            ),
    ];
}

// Runs in the browser. Scrolls the topmost vertical scroller by one view; false at its end.
function scrollOneView() {
    const root = document.querySelector('[aria-modal="true"]') ?? document;
    const scroller = [...root.querySelectorAll('div')].findLast(
        (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            element.checkVisibility() &&
            !element.closest('[aria-hidden="true"]'),
    );
    if (!scroller || scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop < 100) {
        return false;
    }
    scroller.scrollTop += scroller.clientHeight;
    return true;
}

module.exports = { listPageDefects, scrollOneView };
