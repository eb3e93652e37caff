import { FONT_FAMILIES, MIN_TARGET_SIZE, SPACING, TEXT_VARIANTS, type Colors } from '../../../ui/theme/tokens';

const SYSTEM_FONTS = 'system-ui, -apple-system, Roboto, sans-serif';
const CHECKBOX_SIZE = 20;

/**
 * The style sheet of both editors. A WebView cannot read the app's fonts and uses the system's.
 * The padding is `!important` because on Android TenTap sets an inline `padding-bottom` of 0.
 */
export function createEditorCss(colors: Colors, fontScale: number): string {
  const { body, title, cardTitle } = TEXT_VARIANTS;
  const checkboxMargin = (MIN_TARGET_SIZE - CHECKBOX_SIZE) / 2;
  const taskItem = '.ProseMirror ul[data-type="taskList"] > li';
  return `
    .ProseMirror {
      box-sizing: border-box; padding: ${SPACING.xs}px ${SPACING.xl}px ${SPACING.xxl}px !important; outline: none;
      font: ${body.fontSize * fontScale}px/1.5 ${FONT_FAMILIES.regular}, ${SYSTEM_FONTS}; font-synthesis: style;
      letter-spacing: ${body.letterSpacing}px; overflow-wrap: anywhere;
      color: ${colors.textPrimary}; caret-color: ${colors.brandText};
    }
    .ProseMirror :is(p, ul, ol, blockquote) { margin: 0 0 ${SPACING.sm}px; }
    .ProseMirror li :is(p, ul, ol) { margin: 0; }
    .ProseMirror :is(ul, ol) { padding-left: 1.7em; }
    .ProseMirror :is(strong, h1, h2, h3, h4, h5, h6) { font-family: ${FONT_FAMILIES.bold}, ${SYSTEM_FONTS}; }
    .ProseMirror :is(h1, h2, h3, h4, h5, h6) {
      margin: ${SPACING.lg}px 0 ${SPACING.sm}px; font-size: inherit; line-height: 1.3;
    }
    .ProseMirror h1 { font-size: ${(title.fontSize + 2) * fontScale}px; }
    .ProseMirror h2 { font-size: ${cardTitle.fontSize * fontScale}px; }
    .ProseMirror > :first-child { margin-top: 0; }
    .ProseMirror a { color: ${colors.brandText}; }
    .ProseMirror blockquote {
      padding-left: ${SPACING.md}px; border-left: 3px solid ${colors.brandText}; color: ${colors.textSecondary};
    }
    .ProseMirror p.is-editor-empty:first-child::before {
      content: attr(data-placeholder); float: left; height: 0; pointer-events: none; color: ${colors.textTertiary};
    }
    .ProseMirror ul[data-type="taskList"] { padding: 0; list-style: none; }
    ${taskItem} { display: flex; align-items: flex-start; }
    ${taskItem} > div { flex: 1; min-width: 0; padding-top: max(0px, ${MIN_TARGET_SIZE / 2}px - 0.75em); }
    ${taskItem} > label {
      display: flex; flex: none; margin: 0 0 0 -${checkboxMargin}px; padding: ${checkboxMargin}px;
      cursor: pointer; user-select: none;
    }
    ${taskItem} > label > span { display: none; }
    ${taskItem} > label > input {
      appearance: none; display: grid; place-content: center; box-sizing: border-box; margin: 0; cursor: inherit;
      width: ${CHECKBOX_SIZE}px; height: ${CHECKBOX_SIZE}px; outline-offset: 2px;
      border: 1.5px solid ${colors.textSecondary}; border-radius: 5px; background: none;
    }
    ${taskItem} > label > input:checked { border-color: ${colors.brandText}; background: ${colors.brandText}; }
    ${taskItem} > label > input:checked::before {
      content: ""; width: 4px; height: 9px; transform: translateY(-1px) rotate(45deg);
      border: solid ${colors.background}; border-width: 0 2px 2px 0;
    }
    ${taskItem}[data-checked="true"] > div > p { color: ${colors.textTertiary}; text-decoration: line-through; }
  `;
}
