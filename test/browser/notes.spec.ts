import { chromium } from '@playwright/test';
import { getChromiumOptions } from '../support/chromium';
import { buildLinkHtml, FORMATTED_NOTE_HTML, UNSAFE_NOTE_HTML } from '../support/note-samples';
import { buildNote } from '../support/records';
import { DESKTOP_VIEWPORT, expect, signIn, test } from './support/fixtures';
import { activateWithKeyboard, fillWithKeyboard } from './support/keyboard';
import { openTenTapPage } from './support/tentap-page';

const getBody = (page) => page.getByRole('textbox', { name: 'Note text' });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getNoteRows = (page) => page.getByTestId('note-row').filter({ visible: true });
const pullBodies = async (user) => (await user.pullRecords('notes')).map(({ bodyHtml }) => bodyHtml).sort();

/** Types `script`, in which `{Key}` presses a key and `«Label»` a toolbar button. */
async function typeScript(page, script) {
  for (const [text, key, label] of script.matchAll(/\{(.+?)\}|«(.+?)»|[^{«]+/g)) {
    if (label) await getButton(page, label).click();
    else await (key ? page.keyboard.press(key) : page.keyboard.type(text));
  }
}

async function activateButtons(page, ...names) {
  for (const name of names) await activateWithKeyboard(getButton(page, name));
}

async function appendText(page, text) {
  await getBody(page).click();
  await page.keyboard.type(text);
}

function pasteContent(page, mimeType, content) {
  return getBody(page).evaluate(
    (element, entry) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(...entry);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
    },
    [mimeType, content],
  );
}

test('bold and a list survive leaving, reloading and closing the browser, with no server', async ({
  user,
  watchConsole,
}, testInfo) => {
  async function launchBrowser() {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), getChromiumOptions());
    watchConsole(context);
    await context.route('**/sync/push', (route) => route.abort());
    return context.pages()[0];
  }
  let page = await launchBrowser();
  await signIn(page, user, '/notes');
  await getButton(page, 'New note').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Write a note').click();
  await expect(getBody(page)).toBeVisible();
  await typeScript(page, 'Compras\n«Bold»Hoy«Bold»\n«Bullet list»yerba');
  await expect(getButton(page, 'Bullet list')).toHaveAttribute('aria-pressed', 'true');
  await getButton(page, 'Back').click();
  await expect(getNoteRows(page)).toHaveText([/ComprasHoy · yerba/]);

  await getNoteRows(page).click();
  await appendText(page, '\npan');
  await page.reload();
  await expect(getBody(page)).toHaveText('Hoyyerbapan');
  await appendText(page, ' dulce');
  await expect(page.getByTestId('save-status')).toHaveText('Saved');
  await page.context().close();

  page = await launchBrowser();
  await page.goto('/notes');
  await getNoteRows(page).click();
  await expect(getBody(page).locator('strong')).toHaveText('Hoy');
  await expect(getBody(page).locator('ul > li')).toHaveText(['yerba', 'pan dulce']);
  await page.context().close();
});

test('every format goes from the web editor through the server to TenTap and back', async ({ page, user, browser }) => {
  await signIn(page, user, '/notes/new');
  await getBody(page).click();
  await typeScript(
    page,
    '# Mendoza\n«H2 heading»Antes de salir\n**bold** {Control+i}italic{Control+i} «Underline»underline«Underline» ' +
      '«Strikethrough»strike«Strikethrough»\n<b> & "ñ"  two spaces{Shift+Enter}line\n- yerba\n{Tab}suave\n\n\n' +
      '«Numbered list: 1, 2, 3»first\n\n«Checklist»done\nopen\n\n«Quote»quote\n\nsite{Shift+Home}',
  );
  await page.keyboard.press('Control+k');
  await page.getByLabel('Web or email address').fill('example.com/?a=1&b=2');
  await page.keyboard.press('Enter');
  await getBody(page).getByRole('checkbox', { name: 'done' }).check();
  await typeScript(page, '«Undo edit»«Redo edit»');
  await expect.poll(() => pullBodies(user)).toEqual([FORMATTED_NOTE_HTML]);

  const [note] = await user.pullRecords('notes');
  // This page's console is not watched: TenTap's own list bridges warn about a duplicate extension.
  const tenTapPage = await browser.newPage();
  const tenTap = await openTenTapPage(tenTapPage, note.bodyHtml);
  expect(await tenTap.readHtml()).toBe(FORMATTED_NOTE_HTML);
  await tenTap.body.getByText('Mendoza').click();
  await tenTap.body.pressSequentially(' 2');
  const updatedAt = new Date(Date.parse(note.updatedAt) + 1).toISOString();
  await user.seedRecords({
    notes: [{ ...note, bodyHtml: await tenTap.readHtml(), updatedAt, baseUpdatedAt: note.updatedAt }],
  });
  await tenTapPage.close();

  await getBody(page).getByText('Mendoza 2').click();
  await page.keyboard.type('0');
  await expect(getBody(page)).toContainText('<b> & "ñ"');
  await expect.poll(() => pullBodies(user)).toEqual([FORMATTED_NOTE_HTML.replace('Mendoza', 'Mendoza 20')]);
});

test.describe('with only the sanitizer and the schema, and no Content-Security-Policy', () => {
  test.use({ bypassCSP: true });

  test('pasted and pushed HTML keeps its formats, runs no script and is kept past the size limit', async ({
    page,
    user,
  }) => {
    const note = buildNote({ bodyHtml: `${UNSAFE_NOTE_HTML}<p></p>` });
    const buildWordItem = (marker, level, text) =>
      `<p style="mso-list:l0 level${level} lfo1"><span style="mso-list:Ignore">${marker}&nbsp;</span>${text}</p>`;
    await user.seedRecords({ notes: [note] });
    await signIn(page, user, `/notes/${note.id}`);
    await getBody(page).click();
    const pastedParts = [
      UNSAFE_NOTE_HTML,
      '<b style="font-weight:normal"><p><span style="font-weight:700;color:red">bold</span> <i>italic</i></p></b>',
      '<details><summary>question</summary>answer</details><table><caption>caption</caption>',
      '<tr><td>cell</td><td><a class="x" href="https://example.com">site</a></td></tr></table>',
      buildWordItem('1.', 1, 'one') + buildWordItem('o', 2, 'nested') + buildWordItem('2.', 1, 'two'),
    ];
    await pasteContent(page, 'text/html', pastedParts.join(''));
    const expectedHtml =
      `${'<p>text</p><p>link</p>'.repeat(2)}<p><strong>bold</strong> <em>italic</em></p>` +
      `<p>question</p><p>answer</p><p>caption</p><p>cell ${buildLinkHtml('https://example.com', 'site')}</p>` +
      '<ol><li><p>one</p><ul><li><p>nested</p></li></ul></li><li><p>two</p></li></ol>';
    await expect.poll(() => pullBodies(user)).toEqual([expectedHtml]);
    expect(await page.evaluate(() => window.hasScriptRun)).toBeUndefined();

    await pasteContent(page, 'text/plain', `${'&&&&&&&&& '.repeat(23_000)}end`);
    await expect(page.getByRole('alert')).toContainText('over the 1 MB limit');
    await page.reload();
    await expect(page.getByRole('alert')).toContainText('over the 1 MB limit');
    await expect(getBody(page)).toContainText('& end');
    await getButton(page, 'Back').click();
    await expect(page).toHaveURL('/notes');
    await expect(getNoteRows(page)).toHaveText([/Too long to sync/]);

    await page.goto('/settings');
    await expect(page.getByText('Needs attention').filter({ visible: true })).toBeVisible();
    await getButton(page, 'Sign out').click();
    await expect(page.getByText('The text of 1 note is only on this device.')).toBeVisible();
  });
});

test('resizing keeps the typed text, and a concurrent edit leaves a labelled copy', async ({ page, user }) => {
  const note = buildNote({ updatedAt: '2020-01-01T12:00:00.000Z' });
  await user.seedRecords({ notes: [note] });
  await signIn(page, user, '/notes');
  await getNoteRows(page).click();
  await expect(getBody(page)).toHaveText('leche');
  await page.context().setOffline(true);
  await appendText(page, ' yer');
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await expect(getNoteRows(page)).toHaveText([/leche yer/]);
  await page.keyboard.type('ba');
  await expect(getNoteRows(page)).toHaveText([/leche yerba/]);

  await user.seedRecords({ notes: [{ ...note, bodyHtml: '<p>leche pan</p>', updatedAt: '2020-01-02T12:00:00.000Z' }] });
  await page.context().setOffline(false);
  await expect(getNoteRows(page).filter({ hasText: 'Conflict copy' })).toHaveText([/leche pan/]);
  await getButton(page, 'Open copy').click();
  await expect(getBody(page)).toHaveText('leche pan');
  await page.setViewportSize({ width: 390, height: 844 });
  await getButton(page, 'Open original').click();
  await expect(getBody(page)).toHaveText('leche yerba');
});

test('notes are filed, pinned, searched and restored with the keyboard alone, and outlive their folder', async ({
  page,
  user,
}) => {
  await user.seedRecords({ notes: [buildNote(), buildNote({ title: 'Puré', updatedAt: '2020-01-01T12:00:00.000Z' })] });
  await signIn(page, user, '/notes');
  await activateButtons(page, 'Options: Puré');
  await activateWithKeyboard(page.getByRole('switch', { name: 'Pin to top' }));
  await activateButtons(page, 'New folder');
  await fillWithKeyboard(page.getByLabel('Name'), 'Recetas');
  await page.keyboard.press('Escape');
  await activateButtons(page, 'Keep editing', 'Save');
  await expect(page.getByRole('radio', { name: 'Recetas', exact: true })).toBeChecked();
  await activateButtons(page, 'Delete note');
  await expect(getNoteRows(page)).toHaveText([/Shopping/]);
  await activateButtons(page, 'Undo');
  await expect(page.getByRole('heading', { name: 'Pinned' })).toBeVisible();

  const foldersDialog = page.getByRole('dialog', { name: 'Folders' });
  const closeFolders = async () => {
    await expect(page.getByLabel('Name')).toBeHidden();
    await page.keyboard.press('Escape');
    await expect(foldersDialog).toBeHidden();
  };
  await activateButtons(page, 'Folders', 'Edit Recetas');
  await activateWithKeyboard(page.getByRole('radio', { name: 'Red' }));
  await fillWithKeyboard(page.getByLabel('Name'), 'Cocina\n');
  await closeFolders();
  await fillWithKeyboard(page.getByRole('searchbox', { name: 'Search notes' }), 'PURE');
  await expect(getNoteRows(page)).toHaveText([/Puré.*Cocina/]);
  await activateButtons(page, 'Clear');
  await activateWithKeyboard(page.getByRole('radio', { name: 'Cocina, 1 note' }));
  await expect(getNoteRows(page)).toHaveText([/Puré/]);

  await activateButtons(page, 'Folders', 'Edit Cocina', 'Delete folder', 'Delete');
  await closeFolders();
  await expect(getNoteRows(page)).toHaveCount(2);
});

test('a note is written and formatted with the keyboard alone, and its longest title is never clipped', async ({
  page,
  user,
}) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user, '/notes');
  await activateButtons(page, 'Write a note');
  await expect(getBody(page)).toBeVisible();
  await typeScript(page, 'Compras\n- yerba\n{Escape}');
  await expect(page.getByRole('toolbar')).toBeFocused();
  await activateButtons(page, 'Bold');
  await expect(getBody(page)).toBeFocused();
  await typeScript(page, 'pan');
  await expect
    .poll(() => pullBodies(user))
    .toEqual(['<ul><li><p>yerba</p></li><li><p><strong>pan</strong></p></li></ul>']);

  await activateButtons(page, 'Close note');
  await activateWithKeyboard(getNoteRows(page));
  await expect(getBody(page)).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Close note')).toBeFocused();

  await page.setViewportSize({ width: 320, height: 568 });
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Mendoza y San Juan. '.repeat(10));
  await expect.poll(() => title.evaluate((input) => input.scrollHeight - input.clientHeight)).toBe(0);
  await expect(getBody(page).getByText('pan')).toBeInViewport();
});
