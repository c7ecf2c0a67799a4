export function getTitle(page) {
  return page.getByRole('heading', { level: 1 });
}

/** Opens `path` in the running app through the History API, which costs a fraction of a page load. */
export async function navigateTo(page, path) {
  const previousTitle = await getTitle(page).elementHandle();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await previousTitle.waitForElementState('hidden');
}
